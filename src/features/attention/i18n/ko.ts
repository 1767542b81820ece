import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '확인 필요',
  itemCount: '{{total}}건 · 급한 순서',
  categoryCount: '{{category}}\u00a0{{total}}건',
  showAll: '{{total}}건 모두 보기',
  search: '목록에서 검색',
  emptyTitle: '확인할 일이 없습니다',
  emptyMessage: '작업중지 요청, 건강 이상, 서명 누락 등이 생기면 여기에 표시됩니다.',
  categoryEmptyMessage: '이 목록의 항목을 모두 처리했습니다.',
  onSite: '현장에 있음',
  signaturePending: '서명 대기',
  notAttendee: 'TBM 명단에 없음',
  draftOnly: '서명 요청 전',
  categories: {
    stopWork: '미해결 작업중지 요청',
    healthFlag: '건강 이상·부상 미조치',
    unsignedTbm: '출근 후 TBM 미서명',
    failedMachine: '점검 불합격 장비',
    invalidLicense: '조종사 면허 없음·만료',
    noCertificate: '교육 이수증 없음',
    refusedScan: '확인할 스캔',
    noCheckOut: '퇴근 기록 없음',
    workWithoutTbm: 'TBM 없는 작업',
  },
};
