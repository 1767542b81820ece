import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  subtitle: 'Đã lưu trên điện thoại',
  unknownWrite: 'Bản ghi',
  waiting: 'Đang chờ gửi',
  uploadProgress: 'tệp {{uploadedCount}}/{{fileCount}}',
  disconnected: 'Chưa kết nối được máy chủ. Sẽ tự gửi khi có kết nối.',
  sendNow: 'Gửi ngay',
  correct: 'Sửa và gửi lại',
  correctHelp: 'Nội dung vẫn được giữ. Hãy sửa hoặc xóa.',
  resend: 'Gửi lại',
  resendHelp: 'Hãy gửi lại, hoặc báo quản lý rồi xóa.',
  dismissTitle: 'Xóa bản ghi này?',
  dismissMessage: 'Bản ghi và ảnh sẽ bị xóa khỏi điện thoại.',
  emptyTitle: 'Đã gửi hết',
  emptyMessage: 'Bản ghi tạo khi mất sóng sẽ chờ ở đây.',
};
