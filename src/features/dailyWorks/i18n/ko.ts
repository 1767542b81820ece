import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '일일 작업',
  todayTitle: '오늘의 작업',
  manage: '관리',
  emptyTitle: '오늘 등록된 작업이 없습니다',
  emptyMessage: 'TBM 전에 작업을 등록하세요.',
  emptyPastTitle: '이 날짜에 등록된 작업이 없습니다',
  emptyPastMessage: '다른 날짜를 선택하세요.',
  backToToday: '오늘로 돌아가기',
  add: '작업 추가',
  editTitle: '작업 수정',
  repeat_one: '{{date}} 작업 불러오기',
  repeat_other: '{{date}} 작업 {{count}}건 불러오기',
  repeated_one: '작업 {{count}}건을 추가했습니다',
  repeated_other: '작업 {{count}}건을 추가했습니다',
  repeatedWithSkipped:
    '{{count}}건을 추가했습니다. {{skippedCount}}건은 유효한 계획서가 없어 제외했습니다',
  workType: '공종',
  detailType: '세부 공종',
  detailTypeHint: '공종을 먼저 선택하세요',
  location: '작업 위치',
  locationPlaceholder: '예: 102동 5층',
  workPlan: '작업계획서',
  noPlans: '오늘 유효한 작업계획서가 없습니다. 웹에서 작성하면 여기에 표시됩니다.',
  save: '작업 저장',
  delete: '작업 삭제',
  deleteTitle: '이 작업을 삭제할까요?',
  deleteMessage: '모든 사람의 작업 목록에서 사라집니다.',
  deleted: '작업을 삭제했습니다',
  deletedMessage: '작업 목록에서 빠졌습니다.',
  errors: {
    work_plan_unavailable: '이 작업계획서는 더 이상 유효하지 않습니다. 다른 계획서를 선택하세요.',
    work_has_tbm_log: 'TBM 회의록에 서명을 요청한 작업은 삭제할 수 없습니다.',
  },
};
