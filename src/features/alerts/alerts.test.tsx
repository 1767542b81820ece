import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

it('shows the empty state when there are no alerts', async () => {
  await renderApp();

  await pressButton('Alerts');

  expect(await screen.findByText('No alerts')).toBeOnTheScreen();
});

it('marks unread alerts as read when the list opens', async () => {
  const { api, pushInvalidation } = await renderApp();
  const { version } = api.saveRecord('alert', {
    kind: 'example',
    createdAt: '2027-01-10T22:00:00+00:00',
    readAt: null,
  });
  await pushInvalidation();

  await pressButton('Alerts, 1 unread');

  await waitFor(() =>
    expect(api.getRequests('POST /alerts/read')).toMatchObject([
      { body: { throughVersion: version } },
    ]),
  );
});

it('says that notifications are off when they are denied', async () => {
  await renderApp({
    prepare: ({ device }) => device.notifier.requestPermission.mockResolvedValue(false),
  });

  await pressButton('Alerts');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});
