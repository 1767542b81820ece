import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Chứng chỉ và giấy phép',
  certificate: 'Chứng chỉ huấn luyện an toàn',
  certificateHelp: 'Thẻ được cấp sau khóa an toàn vệ sinh lao động cơ bản.',
  certificateReminder: 'Hãy thêm chứng chỉ đào tạo',
  license: 'Giấy phép vận hành máy',
  licenseHelp: 'Chỉ cần nếu bạn vận hành máy xây dựng.',
  document: 'Ảnh hoặc PDF',
  documentRequired: 'Hãy thêm ảnh hoặc PDF',
  licenseNo: 'Số giấy phép',
  licenseExpiry: 'Ngày hết hạn',
  expiryRequired: 'Hãy chọn ngày',
  expiryOutOfRange: 'Hãy chọn năm từ 2000 đến 2199',
  privacy: 'Chỉ bạn và quản lý công trường xem được.',
  validThrough: 'Có hiệu lực đến {{date}}',
  add: 'Thêm {{name}}',
  edit: 'Sửa {{name}}',
  onFile: 'Đã có',
  notAdded: 'Chưa có',
  notices: {
    missing: 'Chưa có giấy phép vận hành',
    expired: 'Giấy phép đã hết hạn {{date}}',
    expiresSoon: 'Giấy phép sắp hết hạn · {{date}}',
  },
  deleteTitle: 'Xóa giấy tờ này?',
  deleteMessage: 'Giấy tờ sẽ bị xóa và quản lý không xem được nữa.',
  deleted: 'Đã xóa',
};
