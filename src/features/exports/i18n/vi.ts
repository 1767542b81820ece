import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Xuất hồ sơ',
  summary: 'PDF hoặc Excel cho thanh tra',
  retention: 'Tệp được lưu trong 7 ngày',
  newExport: 'Tạo bản xuất',
  emptyTitle: 'Chưa có bản xuất nào',
  emptyMessage: 'Gộp hồ sơ một ngày hoặc một tháng vào một tệp cho thanh tra.',
  period: 'Thời gian (tối đa {{dayCount}} ngày)',
  presets: {
    today: 'Hôm nay',
    yesterday: 'Hôm qua',
    last7Days: '7 ngày qua',
    thisMonth: 'Tháng này',
    lastMonth: 'Tháng trước',
  },
  chooseDates: 'Chọn ngày',
  firstDate: 'Từ ngày',
  lastDate: 'Đến ngày',
  rangeErrors: {
    future: 'Chọn hôm nay hoặc ngày trước đó',
    reversed: 'Ngày bắt đầu sau ngày kết thúc',
    tooLong: 'Chọn tối đa {{dayCount}} ngày',
  },
  format: 'Tệp (bằng tiếng Hàn)',
  formats: {
    pdf: {
      title: 'Báo cáo PDF',
      contents: 'Công việc, TBM, tài liệu đã ký, kiểm tra máy, mối nguy và yêu cầu dừng việc',
    },
    xlsx: {
      title: 'Bảng tính Excel',
      contents: 'Chấm công, số phút TBM và huấn luyện của từng người trong nửa năm',
    },
  },
  healthNotes: 'Thông tin sức khỏe',
  exclude: 'Không kèm',
  include: 'Kèm theo',
  healthWarning:
    'Bệnh và chấn thương là thông tin nhạy cảm. Chỉ kèm khi cần. Lựa chọn của bạn được ghi lại.',
  create: 'Tạo tệp',
  statuses: {
    queued: 'Đang chờ',
    running: 'Đang tạo',
    ready: 'Đã xong',
    failed: 'Thất bại',
  },
  runningHelp: 'Bạn có thể rời màn hình này. Sẽ có thông báo khi xong.',
  failedHelp: 'Không tạo được tệp. Nếu vẫn lỗi, hãy chọn thời gian ngắn hơn.',
  keptUntil: 'Lưu đến {{date}}',
  open: 'Mở',
  deleteTitle: 'Xóa bản xuất này?',
  deleteMessage: 'Chỉ xóa tệp. Hồ sơ công trường vẫn được giữ.',
  alerts: {
    ready: 'Bản xuất đã sẵn sàng',
    failed: 'Xuất hồ sơ thất bại',
  },
  errors: {
    invalid_export_range: 'Chọn từ 1 đến 31 ngày, tính đến hôm nay.',
    too_many_exports: 'Đang có 5 bản xuất. Hãy chờ xong hoặc xóa bớt một bản.',
    export_not_ready: 'Tệp này chưa sẵn sàng.',
  },
};
