import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '알림',
  titleWithUnread: '알림, 읽지 않음 {{unreadCount}}건',
  new: '새 알림',
  denied: '알림이 꺼져 있습니다',
  turnOn: '켜기',
  emptyTitle: '알림이 없습니다',
  emptyMessage: '요청과 경고가 오면 여기에 표시됩니다.',
  urgentChannel: '긴급 알림',
  normalChannel: '현장 알림',
};
