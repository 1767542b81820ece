import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { saveBusySite } from '../../test/busySite';
import { SITE_ID } from '../../test/factories';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import { App } from './App';

function getStackAnimation() {
  return screen.UNSAFE_getAllByType('RNSScreen')[0].props.stackAnimation;
}

it('opens the record of the notification that launches the app, with no connection', async () => {
  let site;
  const { device, api } = await renderApp({
    role: 'admin',
    prepare: async app => void (site = await saveBusySite(app)),
  });
  screen.unmount();
  api.isOnline = false;
  device.notifier.onNotificationPress = jest
    .fn(() => () => {})
    .mockImplementationOnce(handler => {
      handler({ siteId: SITE_ID, alertId: site.alert.id });
      return () => {};
    });

  render(<App device={device} />);

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.getByText('The scaffold is swaying')).toBeOnTheScreen();
});

it('holds the wake lock only while the site code is open', async () => {
  const { device } = await renderApp({ role: 'admin', prepare: saveBusySite });
  await pressButton('Site code');
  expect(device.screenWakeLock.isHeld).toBe(true);

  await pressButton('Close');

  expect(device.screenWakeLock.isHeld).toBe(false);
});

it('turns screen transitions off when the system reduces motion', async () => {
  await renderApp();
  expect(getStackAnimation()).toBe('default');
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );

  act(() => listener(true));

  expect(getStackAnimation()).toBe('none');
});
