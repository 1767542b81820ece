import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  title: '通知',
  titleWithUnread: '通知，{{unreadCount}}条未读',
  new: '新',
  denied: '通知已关闭',
  turnOn: '开启',
  emptyTitle: '暂无通知',
  emptyMessage: '发给您的请求和警告会显示在这里。',
  urgentChannel: '紧急通知',
  normalChannel: '工地通知',
};
