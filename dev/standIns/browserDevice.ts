import axios, { type AxiosAdapter } from 'axios';
import { createSocketPushGateway } from '../../src/shared/api/socketPushGateway';
import type { Notifier, PushGateway } from '../../src/shared/device/alerts';
import type { Device, Launcher } from '../../src/shared/device/device';
import { API_BASE_URL } from '../devApi';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserDatabaseAdapter } from './browserDatabase';
import { browserFileStore } from './browserFileStore';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { BrowserQrScanner } from './BrowserQrScanner';
import { phoneControls } from './phoneControls';

const TOKEN_KEY = 'token';
const { settings, notifications, launches } = phoneControls;

const httpAdapter: AxiosAdapter = config => {
  phoneControls.siteId = config.params?.siteId ?? phoneControls.siteId;
  return settings.getValue().isAirplaneMode
    ? Promise.reject(new Error('Airplane mode'))
    : axios.getAdapter('xhr')(config);
};

/** The real socket, whose messages are dropped in airplane mode. */
function createPushGateway(): PushGateway {
  const gateway = createSocketPushGateway(API_BASE_URL);
  return {
    register: gateway.register,
    onMessage: handler =>
      gateway.onMessage(message => !settings.getValue().isAirplaneMode && handler(message)),
  };
}

const notifier: Notifier = {
  requestPermission: async () => !settings.getValue().areNotificationsDenied,
  async showNotification(notification) {
    if (!settings.getValue().areNotificationsDenied) {
      notifications.setValue([...notifications.getValue(), notification]);
    }
  },
  onNotificationPress: phoneControls.notificationPresses.subscribe,
  clearNotifications: async () => notifications.setValue([]),
};

const launcher: Launcher = {
  openUrl: async url => launches.setValue([...launches.getValue(), url]),
  shareText: async text => launches.setValue([...launches.getValue(), text]),
  openAppSettings: async () => launches.setValue([...launches.getValue(), 'App settings']),
};

/** State is kept per tab, so two tabs are two phones. */
export function createBrowserDevice(): Device {
  const isCameraPermitted = async (): Promise<boolean> => !settings.getValue().isCameraDenied;
  return {
    apiBaseUrl: API_BASE_URL,
    httpAdapter,
    clock: { now: () => new Date() },
    tokenStore: {
      readToken: async () => sessionStorage.getItem(TOKEN_KEY),
      saveToken: async token => sessionStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => sessionStorage.removeItem(TOKEN_KEY),
    },
    networkStatus: {
      subscribe(listener) {
        const reportStatus = (): void => listener(!settings.getValue().isAirplaneMode);
        reportStatus();
        return settings.subscribe(reportStatus);
      },
    },
    pushGateway: createPushGateway(),
    notifier,
    launcher,
    // The preview leaves the computer's display settings alone.
    screenWakeLock: { acquireLock: () => () => undefined },
    smsCodeListener: { listenForCode: phoneControls.smsCodes.subscribe },
    camera: { hasPermission: isCameraPermitted, requestPermission: isCameraPermitted },
    photoPicker: browserPhotoPicker,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    QrScanner: BrowserQrScanner,
    DateTimePicker: BrowserDateTimePicker,
    createDatabaseAdapter: createBrowserDatabaseAdapter,
    getPreferredLanguages: () => [...navigator.languages],
  };
}
