/** One kind of work on the busy site, with the content of its plan and its risk assessment. */
export interface WorkPackage {
  planId: string;
  title: string;
  work: { workType: string; detailType: string; location: string };
  /** The work is registered on each date in this range. With `lastDaysAgo` 0 it is ongoing. */
  firstDaysAgo: number;
  lastDaysAgo: number;
  overview: string;
  steps: string[];
  trainingPoints: string[];
  risks: [level: number, hazard: string, control: string][];
}

export const WORK_PACKAGES: WorkPackage[] = [
  {
    planId: '5b0f6c1e-7a52-4d38-9e41-0c2a8d7f1001',
    title: '102동 5층 철근 조립',
    work: { workType: '철근공사', detailType: '철근', location: '102동 5층' },
    firstDaysAgo: 6,
    lastDaysAgo: 0,
    overview:
      '102동 5층 벽체와 슬래브 철근을 조립한다. 철근공 10명, 신호수 2명, 타워크레인 2호기를 투입한다.',
    steps: [
      '가공 철근 반입과 검수',
      '타워크레인으로 5층 양중',
      '벽체 철근 조립',
      '슬래브 철근 배근',
      '검측과 자재 정리',
    ],
    trainingPoints: [
      '슬래브 단부에서는 안전대를 먼저 걸고 작업합니다.',
      '철근 다발이 올라오는 동안 인양 구역 밖에서 기다립니다.',
      '아침에는 데크에 서리가 있으니 통로 발판으로만 다닙니다.',
    ],
    risks: [
      [5, '슬래브 단부에서 떨어짐', '단부 안전난간을 확인하고 안전대를 걸고 작업한다.'],
      [3, '인양 중 철근 다발이 떨어짐', '두 줄 걸이로 묶고 인양 구역 출입을 막는다.'],
      [4, '세워 둔 벽체 철근이 넘어짐', '2m 간격으로 버팀대를 대고 결속을 마친 뒤 자리를 옮긴다.'],
      [3, '돌출 철근에 찔림', '이음 철근 끝에 보호캡을 씌운다.'],
      [3, '절곡기에 손가락이 끼임', '풋 스위치 덮개를 확인하고 지정된 작업자만 조작한다.'],
      [2, '배근 위를 걷다가 발이 빠짐', '폭 40cm 이상의 통로 발판을 깐다.'],
      [2, '철근을 나르다 허리를 다침', '긴 철근은 두 사람이 함께 나른다.'],
      [1, '결속선이 튀어 눈을 다침', '보안경을 쓰고 결속선 끝을 안쪽으로 접는다.'],
    ],
  },
  {
    planId: '5b0f6c1e-7a52-4d38-9e41-0c2a8d7f1002',
    title: '101동 7층 갱폼 인양',
    work: { workType: '거푸집·동바리공사', detailType: '갱폼', location: '101동 7층' },
    firstDaysAgo: 4,
    lastDaysAgo: 0,
    overview:
      '101동 외벽 갱폼 14조를 6층에서 7층으로 올린다. 형틀목공 6명과 신호수 1명을 투입한다.',
    steps: [
      '하부 출입 통제',
      '인양 고리에 줄걸이',
      '고정 볼트 해체',
      '인양과 7층 고정',
      '볼트 체결 확인 후 줄걸이 해체',
    ],
    trainingPoints: [
      '크레인에 매달기 전에는 고정 볼트를 풀지 않습니다.',
      '인양 중인 갱폼에는 아무도 타지 않습니다.',
      '바람이 강하면 신호수의 지시에 따라 작업을 멈춥니다.',
    ],
    risks: [
      [
        5,
        '볼트를 먼저 풀어 갱폼과 함께 떨어짐',
        '줄걸이를 마친 것을 관리감독자가 확인한 뒤 볼트를 푼다.',
      ],
      [4, '갱폼 사이 틈으로 떨어짐', '인양 직후 연결 발판과 난간을 다시 설치한다.'],
      [4, '돌풍에 흔들린 갱폼에 부딪힘', '유도 로프 두 줄을 쓰고 강풍에는 작업을 멈춘다.'],
      [3, '발판 위 공구와 볼트가 떨어짐', '인양 전에 발판을 비우고 하부 출입을 막는다.'],
      [2, '박리제에 미끄러짐', '발판에 묻은 박리제를 바로 닦는다.'],
    ],
  },
  {
    planId: '5b0f6c1e-7a52-4d38-9e41-0c2a8d7f1003',
    title: '지하주차장 B구역 터파기',
    work: { workType: '토공·굴착공사', detailType: '굴착', location: '지하주차장 B구역' },
    firstDaysAgo: 7,
    lastDaysAgo: 0,
    overview:
      'B구역을 지표 아래 6m까지 굴착한다. 굴착기 2대와 덤프트럭 4대, 유도자 2명을 투입한다.',
    steps: ['매설물 위치 표시', '흙막이 계측값 확인', '단계별 굴착', '토사 상차와 반출'],
    trainingPoints: [
      '굴착기에 다가갈 때는 운전원과 눈을 맞춘 뒤 움직입니다.',
      '흙막이에서 물이 새거나 금이 보이면 바로 대피하고 알립니다.',
    ],
    risks: [
      [5, '굴착면이 무너져 묻힘', '계획 깊이를 넘겨 파지 않고 작업 전에 균열과 용수를 살핀다.'],
      [4, '선회하는 굴착기에 부딪힘', '작업 반경에 울타리를 치고 유도자를 둔다.'],
      [3, '후진하는 덤프트럭에 깔림', '차량 통로와 보행 통로를 나눈다.'],
      [2, '흙먼지를 들이마심', '물을 뿌리고 방진 마스크를 쓴다.'],
    ],
  },
  {
    planId: '5b0f6c1e-7a52-4d38-9e41-0c2a8d7f1004',
    title: '101동 6층 콘크리트 타설',
    work: { workType: '콘크리트타설공사', detailType: '콘크리트', location: '101동 6층' },
    firstDaysAgo: 6,
    lastDaysAgo: 5,
    overview: '101동 6층 벽체와 슬래브에 콘크리트 240㎥를 타설하고 열풍기로 보온 양생한다.',
    steps: ['동바리 점검', '펌프카 설치', '벽체와 슬래브 타설', '보온 양생'],
    trainingPoints: [
      '타설 중에는 아래층에 들어가지 않습니다.',
      '양생 구역에는 가스 농도를 잰 뒤 두 사람이 함께 들어갑니다.',
    ],
    risks: [
      [5, '타설 중 동바리가 무너짐', '한곳에 몰아 붓지 않고 감시자가 변형을 살핀다.'],
      [5, '양생 구역에서 일산화탄소에 중독됨', '환기하고 농도를 측정한 뒤 출입한다.'],
      [3, '요동치는 호스에 맞음', '호스 끝을 로프로 잡고 압송 전에 신호한다.'],
    ],
  },
];
