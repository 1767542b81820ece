import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Công việc hằng ngày',
  todayTitle: 'Công việc hôm nay',
  manage: 'Quản lý',
  emptyTitle: 'Hôm nay chưa đăng ký công việc',
  emptyMessage: 'Hãy đăng ký công việc trước buổi TBM.',
  emptyPastTitle: 'Ngày này không có công việc',
  emptyPastMessage: 'Hãy chọn ngày khác.',
  backToToday: 'Về hôm nay',
  add: 'Thêm công việc',
  editTitle: 'Sửa công việc',
  repeat: 'Lặp lại {{date}} ({{workCount}})',
  repeated: 'Đã thêm {{addedCount}} công việc',
  repeatedWithSkipped: 'Đã thêm {{addedCount}}. Bỏ qua {{skippedCount}} vì kế hoạch hết hiệu lực',
  workType: 'Loại công việc',
  detailType: 'Công việc chi tiết',
  detailTypeHint: 'Hãy chọn loại công việc trước',
  location: 'Vị trí',
  locationPlaceholder: 'Ví dụ: Tòa 102, tầng 5',
  workPlan: 'Kế hoạch thi công',
  noPlans: 'Hôm nay không có kế hoạch còn hiệu lực. Hãy soạn trên web, kế hoạch sẽ hiện ở đây.',
  save: 'Lưu công việc',
  delete: 'Xóa công việc',
  deleteTitle: 'Xóa công việc này?',
  deleteMessage: 'Công việc sẽ bị xóa khỏi danh sách của mọi người.',
  deleted: 'Đã xóa công việc',
  errors: {
    work_plan_unavailable: 'Kế hoạch này không còn hiệu lực. Hãy chọn kế hoạch khác.',
    work_has_tbm_log: 'Không thể xóa vì biên bản TBM của công việc này đã yêu cầu ký.',
  },
};
