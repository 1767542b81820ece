import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Mã mời',
  roles: {
    worker: 'Cho công nhân',
    admin: 'Cho quản lý',
  },
  workerTerms: '7 ngày, không giới hạn số người',
  adminTerms: '24 giờ, một người',
  create: 'Tạo mã mới',
  createTitle: 'Mã này dành cho ai?',
  singleUse: 'Dùng một lần',
  useCount: '{{useCount}} người đã vào',
  validUntil: 'Hiệu lực đến {{time}}',
  share: 'Chia sẻ',
  shareText: 'Hãy tham gia {{site}} trên ứng dụng Musahi trước {{time}}.\nMã mời: {{code}}',
  revoke: 'Thu hồi',
  revokeTitle: 'Thu hồi mã {{code}}?',
  revokeMessage: 'Không ai có thể dùng mã này nữa. Người đã tham gia vẫn ở lại.',
  emptyTitle: 'Chưa có mã còn hiệu lực',
  emptyMessage: 'Tạo mã và chia sẻ. Mọi người nhập mã sau khi đăng nhập.',
  noCrews: 'Hãy thêm tổ đội trước để công nhân chọn khi tham gia.',
  bannerTitle: 'Mời công nhân',
  bannerMessage: 'Một mã dùng cho cả đội.',
  join: {
    title: 'Vào công trường',
    settings: 'Cài đặt',
    heading: 'Nhập mã mời',
    code: 'Mã mời',
    incomplete: 'Nhập đủ 6 chữ cái và chữ số',
    submit: 'Tham gia',
    joined: 'Đã tham gia {{site}}',
    helpTitle: 'Chưa có mã?',
    helpMessage: 'Hãy hỏi quản lý công trường mã 6 ký tự.',
  },
  errors: {
    unknown_invite: 'Mã không tồn tại. Hãy kiểm tra từng ký tự.',
    invite_expired: 'Mã đã hết hiệu lực. Hãy xin quản lý mã mới.',
    join_refused: 'Bạn đã bị loại khỏi công trường này. Hãy nhờ quản lý khôi phục.',
  },
};
