import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Cần xử lý',
  itemCount: '{{total}} việc · việc gấp xếp trước',
  categoryCount: '{{category}}:\u00a0{{total}}',
  showAll: 'Xem tất cả {{total}}',
  search: 'Tìm trong danh sách',
  emptyTitle: 'Không có việc cần xử lý',
  emptyMessage:
    'Yêu cầu dừng việc, vấn đề sức khỏe, chữ ký còn thiếu và các việc khác sẽ hiện ở đây.',
  categoryEmptyMessage: 'Mọi việc trong danh sách này đã được xử lý.',
  onSite: 'Có mặt',
  signaturePending: 'Chưa ký',
  notAttendee: 'Không có trong danh sách TBM',
  draftOnly: 'Chưa yêu cầu ký',
  categories: {
    stopWork: 'Yêu cầu dừng việc đang mở',
    healthFlag: 'Ốm, bị thương chưa xử lý',
    unsignedTbm: 'Có mặt, chưa ký TBM',
    failedMachine: 'Máy không đạt',
    invalidLicense: 'Thiếu giấy phép vận hành hợp lệ',
    noCertificate: 'Thiếu chứng chỉ đào tạo',
    refusedScan: 'Lần quét bị từ chối',
    noCheckOut: 'Chưa chấm ra',
    workWithoutTbm: 'Công việc chưa có TBM',
  },
};
