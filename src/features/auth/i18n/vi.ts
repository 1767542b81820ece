import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  language: 'Ngôn ngữ',
  phoneTitle: 'Đăng nhập',
  phone: 'Số điện thoại',
  phoneHelp: 'Chúng tôi gửi mã 6 số qua tin nhắn. Không cần mật khẩu.',
  invalidPhone: 'Nhập số di động Hàn Quốc: 010 và 8 chữ số',
  sendCode: 'Gửi mã',
  sessionEnded: 'Bạn đã bị đăng xuất. Đăng nhập lại để gửi các bản ghi còn lại.',
  codeTitle: 'Nhập mã xác minh',
  code: 'Mã xác minh',
  sentTo: 'Đã gửi đến {{phone}}',
  changePhone: 'Đổi số',
  codeHelp: 'Mã sẽ tự điền khi tin nhắn đến.',
  incompleteCode: 'Nhập đủ 6 chữ số',
  expiresIn: 'Còn {{time}}',
  expired: 'Mã đã hết hạn',
  resend: 'Gửi lại',
  resendInSeconds: 'Gửi lại sau {{seconds}} giây',
  resendInMinutes: 'Gửi lại sau {{minutes}} phút',
  errors: {
    wrong_code: 'Mã không đúng. Hãy kiểm tra tin nhắn.',
    code_expired: 'Mã đã hết hạn. Hãy lấy mã mới.',
    too_many_attempts: 'Nhập sai quá nhiều lần. Hãy lấy mã mới.',
    sms_unavailable:
      'Hiện không gửi được tin nhắn. Hãy thử lại sau hoặc nhờ quản lý chấm công giúp.',
  },
};
