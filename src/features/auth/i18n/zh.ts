import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  language: '语言',
  phoneTitle: '登录',
  phone: '手机号码',
  phoneHelp: '我们会发送6位短信验证码，无需密码。',
  invalidPhone: '请输入以010开头的11位韩国手机号',
  sendCode: '获取验证码',
  sessionEnded: '您已退出登录。重新登录后将发送未发送的记录。',
  codeTitle: '输入验证码',
  code: '验证码',
  sentTo: '已发送至 {{phone}}',
  changePhone: '更改',
  codeHelp: '收到短信后会自动填入验证码。',
  incompleteCode: '请输入完整的6位数字',
  expiresIn: '剩余 {{time}}',
  expired: '验证码已过期',
  resend: '重新发送',
  resendInSeconds: '{{seconds}}秒后可重发',
  resendInMinutes: '{{minutes}}分钟后可重发',
  errors: {
    wrong_code: '验证码错误，请查看短信。',
    code_expired: '验证码已过期，请重新获取。',
    too_many_attempts: '错误次数过多，请重新获取验证码。',
    sms_unavailable: '暂时无法发送短信。请稍后重试，或请管理员为您签到。',
  },
};
