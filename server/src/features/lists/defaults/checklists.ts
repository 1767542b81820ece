import type { ItemNames } from './createEntry.js';

// Based on the Rules on Occupational Safety and Health Standards (annex 3) and KOSHA guides.

export const excavator: ItemNames[] = [
  ['조종사 면허·보험·안전교육 확인', 'Operator licence, insurance and training'],
  ['브레이크·클러치 작동', 'Brakes and clutch'],
  ['후사경·후방영상표시장치 작동', 'Mirrors and rear camera'],
  ['퀵커플러 안전핀 체결', 'Quick coupler safety pin engaged'],
  ['좌석안전띠 상태·착용', 'Seat belt'],
  ['전조등·경광등·후진 경고음', 'Lights, beacon and reversing alarm'],
  ['누유·누수·외관 손상 없음', 'No leaks or visible damage'],
  ['지반 침하·갓길 붕괴 우려 없음', 'Ground and road shoulder stable'],
  ['작업반경 출입통제 또는 유도자 배치', 'Exclusion zone or spotter'],
  ['인양 시 훅 해지장치·정격하중', 'When lifting: hook latch and rated load'],
];

export const towerCrane: ItemNames[] = [
  ['조종사 면허 확인', 'Operator licence'],
  ['권과방지장치·브레이크·클러치·운전장치 작동', 'Over-hoist limiter, brakes, clutch, controls'],
  ['주행로·트롤리 레일 상태', 'Runway and trolley rail'],
  ['와이어로프와 통과 부위 상태', 'Wire rope and its path'],
  ['과부하방지장치·비상정지장치 작동', 'Overload limiter and emergency stop'],
  ['훅 해지장치·줄걸이 용구 상태', 'Hook latch and rigging'],
  ['마스트·지브·벽체 지지 상태', 'Mast, jib and wall ties'],
  ['크레인별 신호수 배치', 'One signaller per crane'],
  [
    '순간풍속 15 m/s 이하 (설치·수리·점검·해체 10 m/s)',
    'Gusts at most 15 m/s (10 m/s for erection, repair, inspection, dismantling)',
  ],
  ['인양 경로 아래 출입통제', 'Nobody under the load path'],
];

export const mobileCrane: ItemNames[] = [
  ['조종 자격·안전검사 확인', 'Operator qualification and statutory inspection'],
  ['권과방지장치·경보장치 작동', 'Over-hoist limiter and alarms'],
  ['브레이크·클러치·조정장치 작동', 'Brakes, clutch and controls'],
  ['와이어로프와 통과 부위 상태', 'Wire rope and its path'],
  ['지반·아웃트리거 받침 상태', 'Ground and outrigger pads'],
  ['과부하방지장치·비상정지장치 작동', 'Overload limiter and emergency stop'],
  ['훅 해지장치·슬링·샤클 상태', 'Hook latch, slings and shackles'],
  ['정격하중 표시·지브 경사각 범위', 'Rated load displayed, jib angle in range'],
  ['신호방법 지정·인양구간 출입통제', 'Signals agreed, lift zone closed'],
];

export const forklift: ItemNames[] = [
  ['제동장치·조종장치 작동', 'Brakes and steering controls'],
  ['하역장치·유압장치 작동', 'Lifting gear and hydraulics'],
  ['바퀴 상태', 'Wheels'],
  ['전조등·후미등·방향지시기·경보장치 작동', 'Lights, indicators and horn'],
  ['후진경보기·경광등 또는 후방감지기', 'Reversing alarm and beacon, or rear sensor'],
  ['헤드가드·백레스트 상태', 'Overhead guard and load backrest'],
  ['좌석안전띠 상태·착용', 'Seat belt'],
  ['팔레트 손상·변형 없음', 'Pallets undamaged'],
];

export const aerialPlatform: ItemNames[] = [
  ['비상정지장치·비상하강 방지장치 작동', 'Emergency stop and descent prevention device'],
  ['과부하방지장치 작동 (와이어로프·체인식)', 'Overload device (rope or chain drive)'],
  ['아웃트리거·바퀴 상태', 'Outriggers or wheels'],
  ['작업면 기울기·요철 없음', 'Surface level and even'],
  ['활선작업용 장치 손상 없음', 'Live-line equipment undamaged'],
  ['과상승방지장치 또는 가드', 'Anti-crush device or guard'],
  ['작업대 안전난간 상태', 'Platform guardrails'],
  ['정격하중 표시·준수', 'Rated load displayed and observed'],
  ['탑승자 안전모·안전대 착용', 'Helmet and harness'],
  ['조작 스위치 명칭·방향 표시', 'Controls labelled'],
];

export const dumpTruck: ItemNames[] = [
  ['1종 대형 운전면허 확인', 'Class 1 large driving licence'],
  ['제동·조종장치·클러치 작동', 'Brakes, steering and clutch'],
  ['적재함 유압장치 작동·누유 없음', 'Tipping hydraulics, no leaks'],
  ['타이어 공기압·손상', 'Tyre pressure and damage'],
  ['전조등·후미등 작동', 'Head and tail lights'],
  ['후사경·후진경보·후방카메라 작동', 'Mirrors, reversing alarm, rear camera'],
  ['적재함 덮개·발판 상태', 'Load cover and steps'],
  ['적재함 상승 경고음·하강방지장치', 'Raised-body alarm and body prop'],
  ['안전띠·고임목', 'Seat belt and wheel chocks'],
  ['운행로 지반 확인·유도자 배치', 'Route stable, spotter assigned'],
];

export const concretePump: ItemNames[] = [
  ['브레이크·클러치 작동', 'Brakes and clutch'],
  ['아웃트리거 최대 인출', 'Outriggers fully extended'],
  ['지반 침하·지지부 손상 없음', 'No settlement or damaged supports'],
  ['붐과 전선 이격거리 확보', 'Boom clear of power lines'],
  ['배관 상태·호스 길이 적정', 'Pipeline condition and hose length'],
  ['호스 요동 대비 추락방지 조치', 'Fall protection against hose whip'],
  ['유압장치 작동·누유 없음', 'Hydraulics, no leaks'],
  ['압력계·호퍼 교반장치 작동', 'Pressure gauge and hopper agitator'],
  ['전후 안전표지·출입통제', 'Warning signs and exclusion zone'],
];

export const pileDriver: ItemNames[] = [
  ['천공기 조종사 면허 확인', 'Drilling rig licence'],
  ['본체 연결부 풀림·손상 없음', 'Joints tight and undamaged'],
  ['권상용 와이어로프·드럼·도르래 상태', 'Hoist rope, drum and sheaves'],
  ['권상 브레이크·쐐기장치 작동', 'Hoist brake and pawl'],
  ['권상기 설치 상태', 'Winch mounting'],
  ['리더 버팀·고정 상태', 'Leader bracing'],
  ['부속장치 마모·변형·부식 없음', 'No wear, deformation or corrosion'],
  ['깔판·받침목으로 침하 방지', 'Mats against settlement'],
  ['드럼에 와이어로프 2회 이상 여유', 'At least 2 rope turns left on the drum'],
  ['신호방법 지정', 'Signals agreed'],
];

export const roller: ItemNames[] = [
  ['롤러 조종사 면허 확인', 'Roller licence'],
  ['브레이크·클러치·조향 작동', 'Brakes, clutch and steering'],
  ['전조등·경보장치 작동', 'Lights and alarm'],
  ['후진 경고음·후방카메라 작동', 'Reversing alarm and rear camera'],
  ['롤 표면·이물질 제거장치·살수장치', 'Drum surface, scraper and sprinkler'],
  ['누유·누수 없음', 'No leaks'],
  ['비상정지스위치 작동', 'Emergency stop'],
  ['갓길 붕괴·지반 침하 우려 없음', 'Road shoulder and ground stable'],
  ['출입통제 또는 유도자 배치', 'Exclusion zone or spotter'],
];

export const loader: ItemNames[] = [
  ['로더 조종사 면허 확인', 'Loader licence'],
  ['브레이크·클러치·조향 작동', 'Brakes, clutch and steering'],
  ['버킷·핀 체결, 붐·암 균열 없음', 'Bucket pins secure, no boom cracks'],
  ['유압 실린더·배관 누유 없음', 'No hydraulic leaks'],
  ['타이어·무한궤도 상태', 'Tyres or tracks'],
  ['전조등·후진 경고음·후방카메라', 'Lights, reversing alarm, rear camera'],
  ['낙하물 보호구조 상태', 'Falling-object protective structure'],
  ['굴절부 고정장치 상태', 'Articulation lock'],
  ['지반 확인, 출입통제 또는 유도자 배치', 'Ground, exclusion zone or spotter'],
];

export const general: ItemNames[] = [
  ['조종 자격 확인', 'Operator qualification'],
  ['브레이크·조종장치 작동', 'Brakes and controls'],
  ['안전장치 작동', 'Safety devices'],
  ['누유·누수·외관 손상 없음', 'No leaks or visible damage'],
  ['지반 상태', 'Ground condition'],
  ['작업구역 출입통제', 'Exclusion zone'],
];
