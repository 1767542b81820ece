import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import axios from 'axios';
import { getLocales } from 'react-native-localize';
import { createSocketPushGateway } from '../shared/api/socketPushGateway';
import type { Device } from '../shared/device/device';
import { camera } from './camera';
import { DateTimePicker } from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { launcher } from './launcher';
import { createNetworkStatus } from './networkStatus';
import { createNotifier } from './notifier';
import { photoPicker } from './photoPicker';
import { QrScanner } from './QrScanner';
import { screenWakeLock } from './screenWakeLock';
import { smsCodeListener } from './smsCodeListener';
import { tokenStore } from './tokenStore';

/** Call once, when the bundle loads: it registers the notification handlers. */
export function createNativeDevice(apiUrl: string): Device {
  const apiBaseUrl = apiUrl.replace(/\/+$/, '');
  return {
    apiBaseUrl,
    httpAdapter: axios.getAdapter('xhr'),
    clock: { now: () => new Date() },
    tokenStore,
    networkStatus: createNetworkStatus(apiBaseUrl),
    pushGateway: createSocketPushGateway(apiBaseUrl),
    notifier: createNotifier(),
    smsCodeListener,
    camera,
    photoPicker,
    documentPicker,
    fileStore,
    launcher,
    screenWakeLock,
    QrScanner,
    DateTimePicker,
    // The JSI mode needs native code that the Android project does not link.
    createDatabaseAdapter: options => new SQLiteAdapter({ ...options, jsi: false }),
    getPreferredLanguages: () => getLocales().map(locale => locale.languageTag),
  };
}
