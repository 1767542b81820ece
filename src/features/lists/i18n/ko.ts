import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '선택 항목 관리',
  summary: '협력업체, 공종, 직종, 점검표',
  recordsUnchanged: '변경 내용은 앞으로만 적용됩니다. 기존 기록은 그대로 남습니다.',
  membersUnchanged: '이름을 바꾸거나 삭제해도 구성원 정보에는 이전 이름이 남습니다.',
  entryCount: '{{total}}개 등록됨',
  search: '목록 검색',
  emptyTitle: '등록된 협력업체가 없습니다',
  emptyMessage: '협력업체를 추가하면 근로자가 소속을 고를 수 있습니다.',
  name: '이름',
  nameHint: '기록에는 이 이름이 남습니다.',
  translationLabel: '{{language}} (선택)',
  unnamed: '새 항목',
  addChild: '항목 추가',
  removeChild: '이 항목 빼기',
  discardChanges: '변경 내용 버리기',
  discardTitle: '변경 내용을 버릴까요?',
  discardMessage: '현재 목록에 저장된 내용으로 돌아갑니다.',
  deleteTitle: '‘{{name}}’ 항목을 삭제할까요?',
  deleted: '삭제했습니다',
  validation: {
    duplicate: '이미 목록에 있는 이름입니다',
    noChildren: '항목을 하나 이상 추가하세요',
    tooManyItems: '최대 {{max}}개까지 등록할 수 있습니다',
    lastEntry: '목록에는 항목이 하나 이상 있어야 합니다. 다른 항목을 먼저 추가하세요.',
  },
  kinds: {
    crews: {
      title: '협력업체',
      add: '협력업체 추가',
    },
    workTypes: {
      title: '공종',
      add: '공종 추가',
      children: '세부 공종',
    },
    jobs: {
      title: '직종',
      add: '직종 대분류 추가',
      children: '세부 직종',
    },
    machineTypes: {
      title: '장비 점검표',
      add: '장비 종류 추가',
      children: '점검 항목',
    },
  },
};
