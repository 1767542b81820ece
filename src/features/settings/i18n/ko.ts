import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '설정',
  profile: '내 정보',
  account: '계정',
  language: '언어 (Language)',
  unsentLost: '전송하지 못한 기록 {{unsentCount}}건은 현장에 전달되지 않습니다.',
  signOut: {
    label: '로그아웃',
    title: '로그아웃할까요?',
    message: '다시 로그인하려면 인터넷 연결과 문자 인증이 필요합니다.',
    unsent:
      '전송하지 못한 기록이 {{unsentCount}}건 있습니다. 다시 로그인할 때까지 이 휴대폰에 보관됩니다.',
  },
  otherPhones: {
    label: '다른 휴대폰 로그아웃',
    message: '휴대폰을 잃어버렸거나 바꿨을 때 사용하세요. 이 휴대폰은 로그인 상태로 남습니다.',
    done: '다른 휴대폰에서 로그아웃했습니다',
  },
  deletion: {
    label: '계정 삭제',
    title: '계정을 삭제할까요?',
    message:
      '모든 현장에서 휴대폰 번호, 내 정보, 이수증과 면허증이 삭제됩니다. 되돌릴 수 없습니다.',
    retained: '출퇴근, 서명 등 안전 기록은 작성 당시의 이름으로 남습니다.',
    confirm: '영구 삭제',
    done: '계정을 삭제했습니다',
  },
  sites: {
    title: '내 현장',
    summary: '전환, 참여, 나가기',
    current: '현재',
    join: '다른 현장 참여',
    leave: '{{site}} 나가기',
    leaveTitle: '이 현장에서 나갈까요?',
    leaveMessage: '기록은 현장에 남습니다. 다시 참여하려면 초대 코드가 필요합니다.',
    leaveConfirm: '나가기',
  },
};
