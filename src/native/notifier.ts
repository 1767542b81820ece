import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationTarget, Notifier } from '../shared/device/alerts';
import { colors } from '../shared/theme';

/** Android fixes a channel's settings at its creation; a later call changes only its name. */
const NORMAL_CHANNEL = { id: 'normal', importance: AndroidImportance.DEFAULT };
const URGENT_CHANNEL = {
  id: 'urgent',
  importance: AndroidImportance.HIGH,
  vibrationPattern: [100, 800, 200, 800, 200, 800],
};

async function showNotification(notification: LocalNotification): Promise<void> {
  const { siteId, alertId, title, body, isUrgent, channelName } = notification;
  const channel = isUrgent ? URGENT_CHANNEL : NORMAL_CHANNEL;
  const channelId = await notifee.createChannel({
    ...channel,
    name: channelName,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: alertId,
    title: escapeText(title),
    body: escapeText(body),
    data: { siteId, alertId },
    android: {
      // Android 7 has no channels and reads these from the notification.
      importance: channel.importance,
      sound: 'default',
      channelId,
      smallIcon: 'ic_notification',
      color: isUrgent ? colors.danger : colors.action,
      pressAction: { id: 'default' },
      style: body ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) } : undefined,
    },
    ios: { sound: 'default' },
  });
}

/** notifee parses Android's title and body as HTML, and they can hold text that a user typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Registers notifee's handlers, so call it when the bundle loads. */
export function createNotifier(): Notifier {
  const handlers = new Set<(target: NotificationTarget) => void>();
  /** A press that launches the app arrives before any screen has subscribed. */
  let pendingTarget: NotificationTarget | undefined;
  /** Android reports a launching press twice: as an event, and as the initial notification. */
  let lastPressedAlertId: string | undefined;

  function reportPress(notification?: Notification): void {
    const { siteId, alertId } = notification?.data ?? {};
    if (
      typeof siteId === 'string' &&
      typeof alertId === 'string' &&
      alertId !== lastPressedAlertId
    ) {
      lastPressedAlertId = alertId;
      pendingTarget = handlers.size === 0 ? { siteId, alertId } : undefined;
      handlers.forEach(handler => handler({ siteId, alertId }));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
  }

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    showNotification,
    onNotificationPress(handler) {
      const target = pendingTarget;
      pendingTarget = undefined;
      handlers.add(handler);
      if (target) {
        handler(target);
      }
      return () => handlers.delete(handler);
    },
    clearNotifications: () => notifee.cancelAllNotifications(),
  };
}
