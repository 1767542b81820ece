import type { ItemNames } from './createEntry.js';

// Based on the Rules on Occupational Safety and Health Standards (annex 3) and KOSHA guides.

export const excavator: ItemNames[] = [
  [
    '조종사 면허·보험·안전교육 확인',
    'Operator licence, insurance and training',
    '操作证、保险及安全培训',
    'Giấy phép, bảo hiểm và huấn luyện',
  ],
  ['브레이크·클러치 작동', 'Brakes and clutch', '制动器和离合器', 'Phanh và ly hợp'],
  [
    '후사경·후방영상표시장치 작동',
    'Mirrors and rear camera',
    '后视镜和倒车影像',
    'Gương và camera lùi',
  ],
  [
    '퀵커플러 안전핀 체결',
    'Quick coupler safety pin engaged',
    '快换接头安全销',
    'Chốt an toàn khớp nối nhanh',
  ],
  ['좌석안전띠 상태·착용', 'Seat belt', '座椅安全带', 'Dây an toàn ghế'],
  [
    '전조등·경광등·후진 경고음',
    'Lights, beacon and reversing alarm',
    '前灯、警示灯和倒车警报',
    'Đèn, đèn cảnh báo và còi lùi',
  ],
  [
    '누유·누수·외관 손상 없음',
    'No leaks or visible damage',
    '无泄漏或外观损伤',
    'Không rò rỉ, không hư hỏng bên ngoài',
  ],
  [
    '지반 침하·갓길 붕괴 우려 없음',
    'Ground and road shoulder stable',
    '地面和路肩稳固',
    'Nền và lề đường ổn định',
  ],
  [
    '작업반경 출입통제 또는 유도자 배치',
    'Exclusion zone or spotter',
    '设警戒区或指挥员',
    'Có vùng cấm hoặc người hướng dẫn',
  ],
  [
    '인양 시 훅 해지장치·정격하중',
    'When lifting: hook latch and rated load',
    '吊装时：吊钩防脱装置和额定载荷',
    'Khi nâng: khóa móc và tải định mức',
  ],
];

export const towerCrane: ItemNames[] = [
  ['조종사 면허 확인', 'Operator licence', '操作证', 'Giấy phép vận hành'],
  [
    '권과방지장치·브레이크·클러치·운전장치 작동',
    'Over-hoist limiter, brakes, clutch, controls',
    '过卷限位器、制动器、离合器、操纵装置',
    'Giới hạn nâng, phanh, ly hợp, điều khiển',
  ],
  [
    '주행로·트롤리 레일 상태',
    'Runway and trolley rail',
    '行走轨道和小车轨道',
    'Đường chạy và ray xe con',
  ],
  [
    '와이어로프와 통과 부위 상태',
    'Wire rope and its path',
    '钢丝绳及其经过部位',
    'Cáp thép và đường đi của cáp',
  ],
  [
    '과부하방지장치·비상정지장치 작동',
    'Overload limiter and emergency stop',
    '超载限制器和急停装置',
    'Chống quá tải và dừng khẩn cấp',
  ],
  [
    '훅 해지장치·줄걸이 용구 상태',
    'Hook latch and rigging',
    '吊钩防脱装置和吊索具',
    'Khóa móc và dụng cụ treo buộc',
  ],
  [
    '마스트·지브·벽체 지지 상태',
    'Mast, jib and wall ties',
    '塔身、起重臂和附墙',
    'Thân tháp, cần và giằng tường',
  ],
  [
    '크레인별 신호수 배치',
    'One signaller per crane',
    '每台起重机配一名信号工',
    'Mỗi cẩu có một người ra tín hiệu',
  ],
  [
    '순간풍속 15 m/s 이하 (설치·수리·점검·해체 10 m/s)',
    'Gusts at most 15 m/s (10 m/s for erection, repair, inspection, dismantling)',
    '瞬时风速不超过 15 m/s（安装、维修、检查、拆卸为 10 m/s）',
    'Gió giật tối đa 15 m/s (10 m/s khi lắp, sửa, kiểm tra, tháo)',
  ],
  [
    '인양 경로 아래 출입통제',
    'Nobody under the load path',
    '吊运路线下方无人',
    'Không có người dưới đường tải',
  ],
];

export const mobileCrane: ItemNames[] = [
  [
    '조종 자격·안전검사 확인',
    'Operator qualification and statutory inspection',
    '操作资格和法定检验',
    'Chứng chỉ vận hành và kiểm định',
  ],
  [
    '권과방지장치·경보장치 작동',
    'Over-hoist limiter and alarms',
    '过卷限位器和警报装置',
    'Giới hạn nâng và cảnh báo',
  ],
  [
    '브레이크·클러치·조정장치 작동',
    'Brakes, clutch and controls',
    '制动器、离合器和操纵装置',
    'Phanh, ly hợp và điều khiển',
  ],
  [
    '와이어로프와 통과 부위 상태',
    'Wire rope and its path',
    '钢丝绳及其经过部位',
    'Cáp thép và đường đi của cáp',
  ],
  [
    '지반·아웃트리거 받침 상태',
    'Ground and outrigger pads',
    '地面和支腿垫板',
    'Nền và tấm lót chân chống',
  ],
  [
    '과부하방지장치·비상정지장치 작동',
    'Overload limiter and emergency stop',
    '超载限制器和急停装置',
    'Chống quá tải và dừng khẩn cấp',
  ],
  [
    '훅 해지장치·슬링·샤클 상태',
    'Hook latch, slings and shackles',
    '吊钩防脱装置、吊索和卸扣',
    'Khóa móc, dây treo và ma ní',
  ],
  [
    '정격하중 표시·지브 경사각 범위',
    'Rated load displayed, jib angle in range',
    '标明额定载荷，臂架角度在范围内',
    'Có ghi tải định mức, góc cần trong giới hạn',
  ],
  [
    '신호방법 지정·인양구간 출입통제',
    'Signals agreed, lift zone closed',
    '已约定信号，吊装区已封闭',
    'Đã thống nhất tín hiệu, rào khu vực nâng',
  ],
];

export const forklift: ItemNames[] = [
  [
    '제동장치·조종장치 작동',
    'Brakes and steering controls',
    '制动和转向装置',
    'Phanh và hệ thống lái',
  ],
  [
    '하역장치·유압장치 작동',
    'Lifting gear and hydraulics',
    '起升装置和液压系统',
    'Cơ cấu nâng và thủy lực',
  ],
  ['바퀴 상태', 'Wheels', '车轮', 'Bánh xe'],
  [
    '전조등·후미등·방향지시기·경보장치 작동',
    'Lights, indicators and horn',
    '车灯、转向灯和喇叭',
    'Đèn, xi nhan và còi',
  ],
  [
    '후진경보기·경광등 또는 후방감지기',
    'Reversing alarm and beacon, or rear sensor',
    '倒车警报和警示灯，或后方传感器',
    'Còi lùi và đèn cảnh báo, hoặc cảm biến lùi',
  ],
  [
    '헤드가드·백레스트 상태',
    'Overhead guard and load backrest',
    '护顶架和挡货架',
    'Mái che và giá đỡ hàng',
  ],
  ['좌석안전띠 상태·착용', 'Seat belt', '座椅安全带', 'Dây an toàn ghế'],
  ['팔레트 손상·변형 없음', 'Pallets undamaged', '托盘无损坏', 'Pallet không hư hỏng'],
];

export const aerialPlatform: ItemNames[] = [
  [
    '비상정지장치·비상하강 방지장치 작동',
    'Emergency stop and descent prevention device',
    '急停和防坠落装置',
    'Dừng khẩn cấp và thiết bị chống tụt',
  ],
  [
    '과부하방지장치 작동 (와이어로프·체인식)',
    'Overload device (rope or chain drive)',
    '超载保护装置（钢丝绳或链条式）',
    'Chống quá tải (loại cáp hoặc xích)',
  ],
  ['아웃트리거·바퀴 상태', 'Outriggers or wheels', '支腿或车轮', 'Chân chống hoặc bánh xe'],
  ['작업면 기울기·요철 없음', 'Surface level and even', '作业面水平、平整', 'Mặt nền bằng phẳng'],
  [
    '활선작업용 장치 손상 없음',
    'Live-line equipment undamaged',
    '带电作业装置无损坏',
    'Thiết bị làm việc có điện không hư hỏng',
  ],
  [
    '과상승방지장치 또는 가드',
    'Anti-crush device or guard',
    '防挤压装置或护杆',
    'Thiết bị hoặc thanh chống kẹp',
  ],
  ['작업대 안전난간 상태', 'Platform guardrails', '平台护栏', 'Lan can sàn thao tác'],
  [
    '정격하중 표시·준수',
    'Rated load displayed and observed',
    '标明并遵守额定载荷',
    'Có ghi và tuân thủ tải định mức',
  ],
  ['탑승자 안전모·안전대 착용', 'Helmet and harness', '安全帽和安全带', 'Mũ và dây an toàn'],
  ['조작 스위치 명칭·방향 표시', 'Controls labelled', '操作开关有标识', 'Nút điều khiển có nhãn'],
];

export const dumpTruck: ItemNames[] = [
  [
    '1종 대형 운전면허 확인',
    'Class 1 large driving licence',
    '1类大型驾照',
    'Bằng lái xe lớn hạng 1',
  ],
  [
    '제동·조종장치·클러치 작동',
    'Brakes, steering and clutch',
    '制动、转向和离合器',
    'Phanh, lái và ly hợp',
  ],
  [
    '적재함 유압장치 작동·누유 없음',
    'Tipping hydraulics, no leaks',
    '举升液压正常，无泄漏',
    'Thủy lực ben tốt, không rò rỉ',
  ],
  ['타이어 공기압·손상', 'Tyre pressure and damage', '胎压和轮胎损伤', 'Áp suất và tình trạng lốp'],
  ['전조등·후미등 작동', 'Head and tail lights', '前灯和尾灯', 'Đèn trước và đèn sau'],
  [
    '후사경·후진경보·후방카메라 작동',
    'Mirrors, reversing alarm, rear camera',
    '后视镜、倒车警报、倒车影像',
    'Gương, còi lùi, camera lùi',
  ],
  ['적재함 덮개·발판 상태', 'Load cover and steps', '车厢盖和踏板', 'Nắp thùng và bậc lên xuống'],
  [
    '적재함 상승 경고음·하강방지장치',
    'Raised-body alarm and body prop',
    '车厢举升警报和防落支撑',
    'Còi báo nâng thùng và thanh chống thùng',
  ],
  ['안전띠·고임목', 'Seat belt and wheel chocks', '安全带和止轮器', 'Dây an toàn và chèn bánh'],
  [
    '운행로 지반 확인·유도자 배치',
    'Route stable, spotter assigned',
    '行驶路线稳固，已配指挥员',
    'Đường chạy ổn định, có người hướng dẫn',
  ],
];

export const concretePump: ItemNames[] = [
  ['브레이크·클러치 작동', 'Brakes and clutch', '制动器和离合器', 'Phanh và ly hợp'],
  ['아웃트리거 최대 인출', 'Outriggers fully extended', '支腿完全伸出', 'Chân chống duỗi hết'],
  [
    '지반 침하·지지부 손상 없음',
    'No settlement or damaged supports',
    '地面无沉降，支撑无损坏',
    'Không lún, bộ phận đỡ không hư hỏng',
  ],
  [
    '붐과 전선 이격거리 확보',
    'Boom clear of power lines',
    '臂架与电线保持安全距离',
    'Cần cách xa đường điện',
  ],
  [
    '배관 상태·호스 길이 적정',
    'Pipeline condition and hose length',
    '管道状态和软管长度',
    'Tình trạng ống và chiều dài ống mềm',
  ],
  [
    '호스 요동 대비 추락방지 조치',
    'Fall protection against hose whip',
    '针对软管甩动的防坠措施',
    'Chống ngã khi ống mềm văng',
  ],
  [
    '유압장치 작동·누유 없음',
    'Hydraulics, no leaks',
    '液压正常，无泄漏',
    'Thủy lực tốt, không rò rỉ',
  ],
  [
    '압력계·호퍼 교반장치 작동',
    'Pressure gauge and hopper agitator',
    '压力表和料斗搅拌器',
    'Đồng hồ áp suất và cánh khuấy phễu',
  ],
  [
    '전후 안전표지·출입통제',
    'Warning signs and exclusion zone',
    '警示标志和警戒区',
    'Biển cảnh báo và vùng cấm',
  ],
];

export const pileDriver: ItemNames[] = [
  ['천공기 조종사 면허 확인', 'Drilling rig licence', '钻机操作证', 'Giấy phép vận hành máy khoan'],
  [
    '본체 연결부 풀림·손상 없음',
    'Joints tight and undamaged',
    '连接部位无松动、无损坏',
    'Mối nối chặt, không hư hỏng',
  ],
  [
    '권상용 와이어로프·드럼·도르래 상태',
    'Hoist rope, drum and sheaves',
    '起升钢丝绳、卷筒和滑轮',
    'Cáp nâng, tang cuốn và ròng rọc',
  ],
  [
    '권상 브레이크·쐐기장치 작동',
    'Hoist brake and pawl',
    '起升制动器和棘爪',
    'Phanh tời và cóc hãm',
  ],
  ['권상기 설치 상태', 'Winch mounting', '卷扬机安装状态', 'Lắp đặt tời'],
  ['리더 버팀·고정 상태', 'Leader bracing', '导杆支撑固定', 'Giằng giữ cột dẫn hướng'],
  [
    '부속장치 마모·변형·부식 없음',
    'No wear, deformation or corrosion',
    '无磨损、变形或腐蚀',
    'Không mòn, biến dạng hay gỉ',
  ],
  [
    '깔판·받침목으로 침하 방지',
    'Mats against settlement',
    '铺设垫板防止沉降',
    'Có tấm lót chống lún',
  ],
  [
    '드럼에 와이어로프 2회 이상 여유',
    'At least 2 rope turns left on the drum',
    '卷筒上至少留 2 圈钢丝绳',
    'Còn ít nhất 2 vòng cáp trên tang',
  ],
  ['신호방법 지정', 'Signals agreed', '已约定信号', 'Đã thống nhất tín hiệu'],
];

export const roller: ItemNames[] = [
  ['롤러 조종사 면허 확인', 'Roller licence', '压路机操作证', 'Giấy phép lái xe lu'],
  [
    '브레이크·클러치·조향 작동',
    'Brakes, clutch and steering',
    '制动、离合器和转向',
    'Phanh, ly hợp và lái',
  ],
  ['전조등·경보장치 작동', 'Lights and alarm', '车灯和警报装置', 'Đèn và còi'],
  [
    '후진 경고음·후방카메라 작동',
    'Reversing alarm and rear camera',
    '倒车警报和倒车影像',
    'Còi lùi và camera lùi',
  ],
  [
    '롤 표면·이물질 제거장치·살수장치',
    'Drum surface, scraper and sprinkler',
    '碾轮表面、刮板和洒水装置',
    'Mặt trống, thanh gạt và phun nước',
  ],
  ['누유·누수 없음', 'No leaks', '无泄漏', 'Không rò rỉ'],
  ['비상정지스위치 작동', 'Emergency stop', '急停开关', 'Nút dừng khẩn cấp'],
  [
    '갓길 붕괴·지반 침하 우려 없음',
    'Road shoulder and ground stable',
    '路肩和地面稳固',
    'Lề đường và nền ổn định',
  ],
  [
    '출입통제 또는 유도자 배치',
    'Exclusion zone or spotter',
    '设警戒区或指挥员',
    'Có vùng cấm hoặc người hướng dẫn',
  ],
];

export const loader: ItemNames[] = [
  ['로더 조종사 면허 확인', 'Loader licence', '装载机操作证', 'Giấy phép lái máy xúc lật'],
  [
    '브레이크·클러치·조향 작동',
    'Brakes, clutch and steering',
    '制动、离合器和转向',
    'Phanh, ly hợp và lái',
  ],
  [
    '버킷·핀 체결, 붐·암 균열 없음',
    'Bucket pins secure, no boom cracks',
    '铲斗销牢固，动臂无裂纹',
    'Chốt gầu chắc, cần không nứt',
  ],
  ['유압 실린더·배관 누유 없음', 'No hydraulic leaks', '液压无泄漏', 'Không rò dầu thủy lực'],
  ['타이어·무한궤도 상태', 'Tyres or tracks', '轮胎或履带', 'Lốp hoặc bánh xích'],
  [
    '전조등·후진 경고음·후방카메라',
    'Lights, reversing alarm, rear camera',
    '车灯、倒车警报、倒车影像',
    'Đèn, còi lùi, camera lùi',
  ],
  [
    '낙하물 보호구조 상태',
    'Falling-object protective structure',
    '落物保护结构',
    'Kết cấu chắn vật rơi',
  ],
  ['굴절부 고정장치 상태', 'Articulation lock', '铰接锁定装置', 'Khóa khớp nối'],
  [
    '지반 확인, 출입통제 또는 유도자 배치',
    'Ground, exclusion zone or spotter',
    '地面、警戒区或指挥员',
    'Nền, vùng cấm hoặc người hướng dẫn',
  ],
];

export const general: ItemNames[] = [
  ['조종 자격 확인', 'Operator qualification', '操作资格', 'Chứng chỉ vận hành'],
  ['브레이크·조종장치 작동', 'Brakes and controls', '制动和操纵装置', 'Phanh và điều khiển'],
  ['안전장치 작동', 'Safety devices', '安全装置', 'Thiết bị an toàn'],
  [
    '누유·누수·외관 손상 없음',
    'No leaks or visible damage',
    '无泄漏或外观损伤',
    'Không rò rỉ, không hư hỏng bên ngoài',
  ],
  ['지반 상태', 'Ground condition', '地面状况', 'Tình trạng nền'],
  ['작업구역 출입통제', 'Exclusion zone', '警戒区', 'Vùng cấm vào'],
];
