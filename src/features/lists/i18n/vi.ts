import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Danh mục công trường',
  summary: 'Tổ đội, công việc, nghề, bảng kiểm tra',
  recordsUnchanged: 'Thay đổi chỉ áp dụng từ nay. Hồ sơ cũ vẫn giữ nguyên tên.',
  membersUnchanged: 'Đổi tên hoặc xóa mục này không làm thay đổi hồ sơ của thành viên.',
  entryCount: '{{total}} mục',
  search: 'Tìm trong danh mục',
  emptyTitle: 'Chưa có tổ đội',
  emptyMessage: 'Thêm từng nhà thầu phụ để công nhân chọn tổ của mình.',
  name: 'Tên',
  nameHint: 'Hồ sơ dùng tên này, thường bằng tiếng Hàn.',
  translationLabel: '{{language}} (tùy chọn)',
  unnamed: 'Mục mới',
  addChild: 'Thêm mục',
  removeChild: 'Bỏ mục này',
  discardChanges: 'Bỏ các thay đổi',
  discardTitle: 'Bỏ các thay đổi?',
  discardMessage: 'Biểu mẫu sẽ trở về nội dung hiện có trong danh mục.',
  deleteTitle: 'Xóa “{{name}}”?',
  deleted: 'Đã xóa',
  validation: {
    duplicate: 'Tên này đã có trong danh mục',
    noChildren: 'Hãy thêm ít nhất một mục',
    tooManyItems: 'Danh mục này có tối đa {{max}} mục',
    lastEntry: 'Danh mục cần ít nhất một mục. Hãy thêm mục khác trước.',
  },
  kinds: {
    crews: {
      title: 'Tổ đội',
      add: 'Thêm tổ đội',
    },
    workTypes: {
      title: 'Loại công việc',
      add: 'Thêm loại công việc',
      children: 'Công việc chi tiết',
    },
    jobs: {
      title: 'Nghề',
      add: 'Thêm nhóm nghề',
      children: 'Nghề cụ thể',
    },
    machineTypes: {
      title: 'Bảng kiểm tra máy',
      add: 'Thêm loại máy',
      children: 'Hạng mục kiểm tra',
    },
  },
};
