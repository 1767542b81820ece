export type PushMessage =
  /** The connection is open and authenticated; messages may have been missed before it. */
  | { type: 'ready' }
  | { type: 'invalidation' | 'alert'; siteId: string }
  | { type: 'accessChanged' }
  | { type: 'membershipEnded' };

export interface PushGateway {
  /** Receives the messages of the session `token` until the returned function is called. */
  register(token: string): () => void;
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface NotificationTarget {
  siteId: string;
  alertId: string;
}

export interface LocalNotification extends NotificationTarget {
  title: string;
  body: string;
  isUrgent: boolean;
  /** The name of the urgent or the normal Android channel, in the user's language. */
  channelName: string;
}

export interface Notifier {
  /** Shows the system prompt if it can still be shown, and resolves to whether alerts may show. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Also reports, once, the notification that launched the app. */
  onNotificationPress(handler: (target: NotificationTarget) => void): () => void;
  clearNotifications(): Promise<void>;
}
