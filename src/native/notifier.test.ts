import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
// Makes notifee's validators check the Android options on the default test platform.
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
}));

const target = { siteId: 'site', alertId: 'alert' };
const alert = { ...target, title: 'Title', body: 'Body', isUrgent: false, channelName: 'Alerts' };

function emitEvent(registration, type) {
  return registration.mock.lastCall[0]({ type, detail: { notification: { data: target } } });
}

function subscribeToPresses(notifier) {
  const handler = jest.fn();
  return { handler, unsubscribe: notifier.onNotificationPress(handler) };
}

beforeEach(() => {
  Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createChannel.mockImplementation(async channel => validateAndroidChannel(channel).id);
  notifee.displayNotification.mockImplementation(async value => validateNotification(value).id);
});

it.each([
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('maps the authorization status %i to %s', async (authorizationStatus, expected) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus });

  expect(await createNotifier().requestPermission()).toBe(expected);
});

it.each([
  ['urgent', true, AndroidImportance.HIGH],
  ['normal', false, AndroidImportance.DEFAULT],
])('shows an alert on the %s channel', async (channelId, isUrgent, importance) => {
  await createNotifier().showNotification({ ...alert, isUrgent });

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: channelId, importance });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'alert',
    data: target,
    android: { channelId, pressAction: { id: 'default' } },
  });
});

it('shows an alert that has no body', async () => {
  await expect(createNotifier().showNotification({ ...alert, body: '' })).resolves.toBeUndefined();
});

it.each([
  ['android', '&lt;B1> &amp; 2F'],
  ['ios', '<B1> & 2F'],
])('shows markup characters as text on %s', async (platform, expectedBody) => {
  Platform.OS = platform;

  await createNotifier().showNotification({ ...alert, body: '<B1> & 2F' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async name => {
  const { handler } = subscribeToPresses(createNotifier());

  await emitEvent(notifee[name], EventType.PRESS);

  expect(handler.mock.calls).toEqual([[target]]);
});

it('ignores a dismissal', async () => {
  const { handler } = subscribeToPresses(createNotifier());

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

it('reports the notification that launched the Android app', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: target } });

  const { handler } = subscribeToPresses(createNotifier());

  await waitFor(() => expect(handler.mock.calls).toEqual([[target]]));
});

it('reports a launching press once when Android also sends it as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data: target } });
  const { handler } = subscribeToPresses(createNotifier());
  await waitFor(() => expect(handler).toHaveBeenCalled());

  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  expect(handler).toHaveBeenCalledTimes(1);
});

it('reports an earlier press to the first subscriber only', async () => {
  const notifier = createNotifier();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const first = subscribeToPresses(notifier);
  first.unsubscribe();
  const second = subscribeToPresses(notifier);

  expect(first.handler.mock.calls).toEqual([[target]]);
  expect(second.handler).not.toHaveBeenCalled();
});
