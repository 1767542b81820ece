import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  language: '언어',
  phoneTitle: '로그인',
  phone: '휴대폰 번호',
  phoneHelp: '비밀번호 없이 문자 인증번호로 로그인합니다.',
  invalidPhone: '010으로 시작하는 11자리 번호를 입력해 주세요',
  sendCode: '인증번호 받기',
  sessionEnded: '로그아웃되었습니다. 다시 로그인하면 남은 기록이 전송됩니다.',
  codeTitle: '인증번호 입력',
  code: '인증번호',
  sentTo: '{{phone}} 번호로 발송',
  changePhone: '변경',
  codeHelp: '문자가 도착하면 인증번호가 자동으로 입력됩니다.',
  incompleteCode: '6자리를 모두 입력해 주세요',
  expiresIn: '남은 시간 {{time}}',
  expired: '시간 만료',
  resend: '다시 받기',
  resendInSeconds: '{{seconds}}초 후 다시 받기',
  resendInMinutes: '{{minutes}}분 후 다시 받기',
  errors: {
    wrong_code: '인증번호가 맞지 않습니다. 문자를 확인해 주세요.',
    code_expired: '인증번호가 만료되었습니다. 다시 받아 주세요.',
    too_many_attempts: '여러 번 틀렸습니다. 인증번호를 다시 받아 주세요.',
    sms_unavailable:
      '지금은 문자를 보낼 수 없습니다. 잠시 후 다시 시도하거나 관리자에게 출근 처리를 요청하세요.',
  },
};
