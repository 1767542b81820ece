import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Thông báo',
  titleWithUnread: 'Thông báo, {{unreadCount}} chưa đọc',
  new: 'Mới',
  denied: 'Thông báo đang tắt',
  turnOn: 'Bật',
  emptyTitle: 'Không có thông báo',
  emptyMessage: 'Yêu cầu và cảnh báo cho bạn sẽ hiện ở đây.',
  urgentChannel: 'Thông báo khẩn',
  normalChannel: 'Thông báo công trường',
};
