import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  callEmergency: '拨打119',
  callAdministrator: '呼叫管理员',
  callPerson: '呼叫{{name}}',
  call: '呼叫',
  callFailed: '无法拨号，请手动拨打{{number}}。',
  noAdministrators: '本机还没有管理员的号码。请当面告知，或拨打119。',
};
