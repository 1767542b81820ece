import type { LocalNotification, NotificationTarget } from '../../src/shared/device/alerts';
import { Store } from '../../src/shared/utils/store';

export interface PhoneSettings {
  isAirplaneMode: boolean;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
}

const SETTINGS_KEY = 'phoneSettings';
const defaultSettings: PhoneSettings = {
  isAirplaneMode: false,
  isCameraDenied: false,
  areNotificationsDenied: false,
};
const settings = new Store<PhoneSettings>({
  ...defaultSettings,
  ...JSON.parse(sessionStorage.getItem(SETTINGS_KEY) ?? '{}'),
});

class Signal<Value> {
  readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }
}

/** The state of the simulated phone, which the panel and the end-to-end tests read and change. */
export const phoneControls = {
  settings,
  updateSettings(changes: Partial<PhoneSettings>): void {
    settings.setValue({ ...settings.getValue(), ...changes });
    sessionStorage.setItem(SETTINGS_KEY, JSON.stringify(settings.getValue()));
  },
  notifications: new Store<LocalNotification[]>([]),
  /** URLs opened and texts shared. */
  launches: new Store<string[]>([]),
  /** The site of the last sync request. */
  siteId: '',
  qrScans: new Signal<string>(),
  cameraErrors: new Signal<void>(),
  smsCodes: new Signal<string>(),
  notificationPresses: new Signal<NotificationTarget>(),
};

export type PhoneControls = typeof phoneControls;

declare global {
  interface Window {
    phoneControls?: PhoneControls;
  }
}
