import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Hồ sơ',
  name: 'Họ tên',
  nameHint: 'Ghi như trên giấy tờ. Tên sẽ vào hồ sơ an toàn.',
  upperJob: 'Nhóm nghề',
  lowerJob: 'Nghề cụ thể',
  crew: 'Tổ đội',
  banner: {
    title: 'Hãy nhập tên của bạn',
    admin: 'Công nhân sẽ thấy tên này và tên được ghi vào hồ sơ bạn lập.',
    worker: 'Quản lý cần biết ai đang ở công trường.',
  },
  consent: {
    title: 'Đồng ý về dữ liệu sức khỏe',
    audience: 'Chỉ quản lý công trường này xem được.',
    accept: 'Tôi đồng ý',
    decline: 'Tôi không đồng ý',
    given: 'Đã đồng ý',
    givenOn: 'Đã đồng ý ngày {{date}}',
    withdrawn: 'Đã rút lại',
    notGiven: 'Chưa đồng ý. Quản lý sẽ chấm công cho bạn.',
    review: 'Xem nội dung',
    withdraw: 'Rút lại đồng ý',
    withdrawTitle: 'Rút lại sự đồng ý?',
    withdrawMessage:
      'Câu trả lời sức khỏe mới sẽ không được lưu và quản lý sẽ chấm công cho bạn. Bản ghi trước đây vẫn được giữ.',
  },
  terms: {
    itemsLabel: 'Dữ liệu thu thập',
    items: 'Sức khỏe khi vào ca, bệnh hoặc chấn thương và ghi chú kèm theo.',
    purposeLabel: 'Mục đích',
    purpose: 'Xác nhận bạn đủ sức làm việc và hỗ trợ khi bạn ốm hoặc bị thương.',
    retentionLabel: 'Thời gian lưu',
    retention:
      'Trong thời gian công trường lưu hồ sơ an toàn, kể cả sau khi bạn rời đi hoặc xóa tài khoản.',
    refusalLabel: 'Nếu bạn từ chối',
    refusal: 'Bạn có thể từ chối hoặc rút lại sau. Khi đó quản lý sẽ chấm công cho bạn.',
  },
};
