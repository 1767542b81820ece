import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Cài đặt',
  profile: 'Hồ sơ',
  account: 'Tài khoản',
  language: 'Ngôn ngữ (Language)',
  unsentLost: '{{unsentCount}} bản ghi chưa gửi sẽ không đến được công trường.',
  signOut: {
    label: 'Đăng xuất',
    title: 'Đăng xuất?',
    message: 'Cần có mạng và tin nhắn xác minh để đăng nhập lại.',
    unsent:
      'Có {{unsentCount}} bản ghi chưa gửi. Chúng được giữ trên máy này đến khi bạn đăng nhập lại.',
  },
  otherPhones: {
    label: 'Đăng xuất máy khác',
    message: 'Dùng khi bạn mất hoặc đổi điện thoại. Máy này vẫn đăng nhập.',
    done: 'Đã đăng xuất các máy khác',
  },
  deletion: {
    label: 'Xóa tài khoản',
    title: 'Xóa tài khoản của bạn?',
    message:
      'Số điện thoại, hồ sơ và chứng chỉ sẽ bị xóa khỏi mọi công trường. Không thể hoàn tác.',
    retained: 'Chấm công, chữ ký và các hồ sơ an toàn khác vẫn được giữ dưới tên lúc lập.',
    confirm: 'Xóa vĩnh viễn',
    done: 'Đã xóa tài khoản',
  },
  sites: {
    title: 'Công trường của tôi',
    summary: 'Chuyển, tham gia hoặc rời',
    current: 'Hiện tại',
    join: 'Vào công trường khác',
    leave: 'Rời {{site}}',
    leaveTitle: 'Rời công trường này?',
    leaveMessage: 'Bản ghi của bạn vẫn ở công trường. Cần mã mời để quay lại.',
    leaveConfirm: 'Rời đi',
  },
};
