import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import NetInfo from '@react-native-community/netinfo';
import { createNativeDevice } from './createNativeDevice';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@nozbe/watermelondb/adapters/sqlite', () => jest.fn());
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('axios', () => ({ getAdapter: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'vi-VN' }, { languageTag: 'ko-KR' }],
}));
jest.mock('react-native-otp-verify', () => {
  throw new Error('react-native-otp-verify throws on import on iOS');
});
jest.mock('react-native-vision-camera', () => ({}));

it('removes a trailing slash from the API address', () => {
  const device = createNativeDevice('https://api.test/');

  expect(device.apiBaseUrl).toBe('https://api.test');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe('https://api.test/health');
});

it('passes the migrations to SQLite', () => {
  const options = { dbName: 'outbox', schema: { version: 1 }, migrations: { maxVersion: 1 } };

  createNativeDevice('https://api.test').createDatabaseAdapter(options);

  expect(SQLiteAdapter).toHaveBeenCalledWith({ ...options, jsi: false });
});

it("returns the phone's languages in order of preference", () => {
  expect(createNativeDevice('https://api.test').getPreferredLanguages()).toEqual([
    'vi-VN',
    'ko-KR',
  ]);
});
