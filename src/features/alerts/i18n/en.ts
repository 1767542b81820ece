export const en = {
  title: 'Alerts',
  titleWithUnread: 'Alerts, {{unreadCount}} unread',
  new: 'New',
  denied: 'Notifications are off',
  turnOn: 'Turn on',
  emptyTitle: 'No alerts',
  emptyMessage: 'Requests and warnings for you appear here.',
  urgentChannel: 'Urgent alerts',
  normalChannel: 'Site alerts',
};
