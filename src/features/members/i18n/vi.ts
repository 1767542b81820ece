import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Thành viên',
  roles: {
    admin: 'Quản lý',
    worker: 'Công nhân',
  },
  search: 'Tìm tên, tổ đội, số điện thoại',
  filters: {
    all: 'Tất cả',
    admins: 'Quản lý',
    noCertificate: 'Thiếu chứng chỉ',
    noPhone: 'Không có điện thoại',
    former: 'Đã rời',
  },
  status: {
    removed: 'Đã loại',
    left: 'Đã rời',
  },
  invite: 'Mời',
  phone: 'Số điện thoại',
  job: 'Nghề',
  notSet: 'Chưa có',
  noConsent: 'Chưa đồng ý',
  joinedAt: 'Ngày tham gia',
  removedAt: 'Ngày kết thúc',
  removedNotice: 'Đã bị loại khỏi công trường. Bản ghi vẫn được giữ.',
  leftNotice: 'Đã rời công trường, có thể quay lại bằng mã mời.',
  membershipEnded: 'Bạn không còn là thành viên của {{site}}',
  missingTitle: 'Không có hồ sơ',
  missingMessage: 'Người này đã xóa tài khoản. Hồ sơ an toàn vẫn được giữ.',
  manage: 'Quản lý thành viên',
  editTitle: 'Sửa thành viên',
  editHint: 'Bản ghi hiện có vẫn giữ tên cũ.',
  add: {
    title: 'Thêm tên',
    subtitle: 'Cho công nhân không dùng được điện thoại',
    nameTaken: 'Đã có thành viên trùng tên. Hãy chắc đây là người khác.',
    consentGiven: 'Đã đồng ý bằng văn bản',
    consentHint:
      'Cho công nhân xem nội dung bên dưới. Nếu không đồng ý, câu trả lời sức khỏe không được lưu.',
    submit: 'Thêm thành viên',
    done: 'Đã thêm {{name}}',
  },
  addPhone: {
    title: 'Thêm số điện thoại',
    hint: 'Công nhân đăng nhập bằng số này và giữ nguyên các bản ghi. Không cần mã mời.',
    warning:
      'Hãy kiểm tra lại số với công nhân. Người dùng số này sẽ xem được bản ghi của thành viên, và sau đó không thể đổi số.',
    done: 'Đã thêm số điện thoại',
  },
  actions: {
    promote: {
      label: 'Đặt làm quản lý',
      message: 'Người này sẽ xem được sức khỏe, bản ghi của mọi công nhân và quản lý thành viên.',
      done: 'Đã đặt làm quản lý',
    },
    demote: {
      label: 'Đặt làm công nhân',
      message: 'Người này chỉ xem được bản ghi của mình. Mã quản lý chưa dùng sẽ bị thu hồi.',
      done: 'Đã đặt làm công nhân',
    },
    recordConsent: {
      label: 'Ghi nhận đồng ý bằng văn bản',
      message: 'Xác nhận công nhân đã đồng ý bằng văn bản với nội dung sau.',
      done: 'Đã ghi nhận đồng ý',
    },
    withdrawConsent: {
      label: 'Ghi nhận rút lại đồng ý',
      message: 'Câu trả lời sức khỏe mới sẽ không được lưu. Bản ghi trước đây vẫn được giữ.',
      done: 'Đã ghi nhận rút lại',
    },
    signOut: {
      label: 'Đăng xuất máy bị mất',
      message:
        'Mọi điện thoại của họ sẽ bị đăng xuất. Ai giữ SIM vẫn đăng nhập lại được, nên hãy khóa cả SIM.',
      done: 'Đã đăng xuất',
    },
    reinstate: {
      label: 'Khôi phục',
      message: 'Người này sẽ vào lại công trường với vai trò trước đây.',
      done: 'Đã khôi phục thành viên',
    },
    remove: {
      label: 'Loại khỏi công trường',
      message:
        'Quyền truy cập kết thúc ngay, bản ghi vẫn được giữ. Chỉ quản lý mới khôi phục được.',
      done: 'Đã loại thành viên',
    },
  },
  errors: {
    last_administrator:
      'Công trường cần ít nhất một quản lý. Hãy đặt người khác làm quản lý trước.',
    member_removed: 'Người này không còn ở công trường.',
    member_not_reinstatable: 'Người này đã tự rời đi. Hãy gửi mã mời.',
    member_has_no_phone: 'Quản lý cần có điện thoại để đăng nhập.',
    member_has_phone: 'Công nhân này đã có số điện thoại và tự thao tác trên máy của mình.',
    phone_in_use:
      'Số này thuộc về người đã từng tham gia công trường. Hãy kiểm tra lại hoặc gửi mã mời cho họ.',
  },
};
