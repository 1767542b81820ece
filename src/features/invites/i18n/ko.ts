import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '초대 코드',
  roles: {
    worker: '근로자용',
    admin: '관리자용',
  },
  workerTerms: '7일간, 인원 제한 없음',
  adminTerms: '24시간, 1명만',
  create: '새 코드 만들기',
  createTitle: '누구를 초대할까요?',
  singleUse: '1회용',
  useCount: '{{useCount}}명 참여',
  validUntil: '{{time}}까지 유효',
  share: '공유',
  shareText: '무사히 앱에서 {{site}} 현장에 참여하세요. ({{time}}까지)\n초대 코드: {{code}}',
  revoke: '사용 중지',
  revokeTitle: '{{code}} 코드를 중지할까요?',
  revokeMessage: '이 코드로는 더 이상 참여할 수 없습니다. 이미 참여한 사람은 그대로 남습니다.',
  emptyTitle: '사용 중인 코드가 없습니다',
  emptyMessage: '코드를 만들어 공유하세요. 로그인한 뒤 입력하면 현장에 참여합니다.',
  noCrews: '협력업체를 먼저 추가하면 근로자가 참여할 때 선택할 수 있습니다.',
  bannerTitle: '근로자를 초대하세요',
  bannerMessage: '코드 하나로 모두 참여할 수 있습니다.',
  join: {
    title: '현장 참여',
    settings: '설정',
    heading: '초대 코드 입력',
    code: '초대 코드',
    incomplete: '영문과 숫자 6자리를 모두 입력해 주세요',
    submit: '참여하기',
    joined: '{{site}} 현장에 참여했습니다',
    helpTitle: '코드가 없나요?',
    helpMessage: '현장 관리자에게 6자리 코드를 요청하세요.',
  },
  errors: {
    unknown_invite: '없는 코드입니다. 한 글자씩 확인해 주세요.',
    invite_expired: '더 이상 쓸 수 없는 코드입니다. 관리자에게 새 코드를 받으세요.',
    join_refused: '이 현장에서 제외되었습니다. 관리자에게 복귀를 요청하세요.',
  },
};
