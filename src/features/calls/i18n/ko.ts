import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  callEmergency: '119에 전화',
  callAdministrator: '관리자에게 전화',
  callPerson: '{{name}} 님에게 전화',
  call: '전화',
  callFailed: '전화를 걸 수 없습니다. {{number}}번으로 직접 거세요.',
  noAdministrators: '이 휴대폰에 관리자 번호가 아직 없습니다. 직접 알리거나 119에 전화하세요.',
};
