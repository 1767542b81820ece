import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  photos: 'Ảnh',
  photoNumber: 'Ảnh {{number}}',
  removeFile: 'Xóa {{name}}',
  addPhoto: 'Thêm ảnh',
  addDocument: 'Thêm ảnh hoặc PDF',
  replaceDocument: 'Đổi tệp',
  documentHint: 'Ảnh hoặc PDF tối đa 10 MB.',
  remaining: 'Bạn có thể thêm {{remainingCount}} ảnh nữa.',
  photoLimit: 'Chỉ được thêm tối đa {{maxCount}} ảnh.',
  photoRequired: 'Hãy thêm ít nhất một ảnh',
  pickFailed: 'Không thêm được tệp. Hãy chọn tệp khác hoặc giải phóng bộ nhớ.',
  copying: 'Đang thêm ảnh có sẵn…',
  copyIncomplete: 'Không tải được một số ảnh có sẵn.',
  cameraDenied: 'Quyền máy ảnh đang tắt.',
  turnOn: 'Bật',
  sources: {
    camera: {
      title: 'Chụp ảnh',
      subtitle: 'Mở máy ảnh',
    },
    gallery: {
      title: 'Chọn từ thư viện',
      subtitle: 'Ảnh trên điện thoại',
    },
    pdf: {
      title: 'Chọn tệp PDF',
      subtitle: 'Tệp trên điện thoại',
    },
  },
  states: {
    pending: 'Đang gửi',
    unavailable: 'Chưa tải',
    missing: 'Mất tệp',
    pdf: 'PDF',
  },
  previous: 'Ảnh trước',
  next: 'Ảnh sau',
  errors: {
    file_too_large: 'Tệp lớn hơn 10 MB. Hãy chọn tệp nhỏ hơn.',
    image_too_large: 'Độ phân giải quá cao. Hãy chọn ảnh nhỏ hơn.',
    unsupported_file_type: 'Không dùng được loại tệp này. Hãy chọn ảnh hoặc PDF.',
    file_empty: 'Tệp trống. Hãy chọn tệp khác.',
    file_damaged: 'Tệp bị hỏng hoặc không đầy đủ. Hãy chọn tệp khác.',
    file_not_found: 'Ảnh hoặc tệp chưa tới máy chủ. Hãy thêm lại.',
    file_pending: 'Ảnh chưa được gửi tới.',
    link_expired: 'Liên kết đã hết hạn. Hãy mở lại tệp.',
  },
};
