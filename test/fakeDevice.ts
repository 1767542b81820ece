import { createId } from '../src/shared/utils/ids';
import { FakeApi } from './FakeApi';

/** Monday 07:12 in the site's zone. */
export const TEST_START_TIME = new Date('2027-01-11T07:12:00+09:00');

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: value => listeners.forEach(listener => listener(value)),
  };
}

function createFakeFileStore() {
  const names = new Set();
  return {
    names,
    importFile: async (_uri, name) => void names.add(name),
    writeBase64: async (name, base64) => names.add(name) && base64.length,
    hasFile: async name => names.has(name),
    deleteFile: async name => void names.delete(name),
    getUri: async name => `file:///documents/${name}`,
    createUploadPart: async file => file.name,
    downloadFile: jest.fn(async ({ name }) => `file:///downloads/${name}`),
    clearDownloads: jest.fn(async () => {}),
    /** Adds a photo to the store, and returns its `LocalFile`. */
    addPhoto() {
      const id = createId();
      names.add(`${id}.jpg`);
      return { id, name: `${id}.jpg`, mime: 'image/jpeg', size: 1000 };
    },
  };
}

function createFakeWakeLock() {
  const wakeLock = {
    isHeld: false,
    acquireLock() {
      wakeLock.isHeld = true;
      return () => void (wakeLock.isHeld = false);
    },
  };
  return wakeLock;
}

/** A `Device` of fakes. `api` and each `emit…` function are the test's controls. */
export function createFakeDevice(createDatabaseAdapter) {
  const clock = { time: TEST_START_TIME, now: () => clock.time };
  const api = new FakeApi(clock);
  const [network, push, presses, smsCodes] = [
    createEmitter(),
    createEmitter(),
    createEmitter(),
    createEmitter(),
  ];
  let token = null;
  return {
    api,
    apiBaseUrl: 'https://api.test',
    httpAdapter: api.adapter,
    clock,
    createDatabaseAdapter,
    tokenStore: {
      readToken: async () => token,
      saveToken: async value => void (token = value),
      deleteToken: async () => void (token = null),
    },
    networkStatus: { subscribe: network.subscribe, emitStatus: network.emit },
    pushGateway: {
      register: jest.fn(() => () => {}),
      onMessage: push.subscribe,
      emitMessage: push.emit,
    },
    notifier: {
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      onNotificationPress: presses.subscribe,
      emitPress: presses.emit,
    },
    smsCodeListener: { listenForCode: smsCodes.subscribe, emitCode: smsCodes.emit },
    camera: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
    },
    photoPicker: { pickPhotos: jest.fn(async () => []) },
    documentPicker: { pickPdf: jest.fn(async () => null) },
    fileStore: createFakeFileStore(),
    launcher: {
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    screenWakeLock: createFakeWakeLock(),
    // Read the current props from `mock.lastCall[0]`.
    QrScanner: jest.fn(() => null),
    DateTimePicker: jest.fn(() => null),
    getPreferredLanguages: () => ['en-US'],
  };
}
