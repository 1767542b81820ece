import type { MemberFields } from '../factories.js';

const NAMES = [
  '김민수',
  '박지호',
  'Nguyễn Văn An',
  '최유나',
  '李伟',
  '한서준',
  '정하나',
  '강동철',
  '윤상훈',
  '임경자',
  '오병욱',
  '王秀英',
  '서재필',
  '신영호',
  'Trần Thị Mai',
  '권태식',
  '황보성',
  '안정근',
  '송미경',
  'Иван Петров',
  '류광수',
  '전용만',
  '张强',
  '홍순자',
  '고창석',
  '문기태',
  'Lê Minh Quân',
  '양희철',
  '손종국',
  '배성우',
  '조남길',
  '백승환',
  '金哲洙',
  '허진영',
  '유재만',
  '남궁현',
  'Phạm Đức Huy',
  '심우석',
  '노정희',
  '하동수',
];

const TRADES = [
  { upperJob: '골조', lowerJob: '철근', crew: '대한건설' },
  { upperJob: '골조', lowerJob: '비계', crew: '대한건설' },
  { upperJob: '골조', lowerJob: '형틀목공', crew: '서일산업' },
  { upperJob: '건설기계', lowerJob: '굴착기 운전', crew: '한울중기' },
  { upperJob: '골조', lowerJob: '철근', crew: '대한건설' },
  { upperJob: '안전', lowerJob: '신호수', crew: '한울중기' },
  { upperJob: '일반', lowerJob: '보통인부', crew: '서일산업' },
  { upperJob: '전기·통신', lowerJob: '내선전기', crew: '동방전기' },
];

/** Returns workers whose phone numbers end in `firstNumber`, `firstNumber + 1`, and so on. */
export function createWorkerFields(workerCount: number, firstNumber: number): MemberFields[] {
  return NAMES.slice(0, workerCount).map((name, index) => ({
    name,
    phone: `+82100000${firstNumber + index}`,
    ...TRADES[index % TRADES.length],
  }));
}
