import { act, screen, waitFor } from '@testing-library/react-native';
import { SITE_ID } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';

function saveAlert(api, fields = {}) {
  return api.saveRecord('alert', {
    kind: 'abnormalHealth',
    recordId: 'flag',
    parameters: { workerName: 'Park Jiho', userId: 'worker', date: '2027-01-11' },
    createdAt: '2027-01-10T22:00:00+00:00',
    readAt: null,
    ...fields,
  });
}

function getNotifiedAlertIds(device) {
  return device.notifier.showNotification.mock.calls.map(([notification]) => notification.alertId);
}

it('shows one notification per new alert', async () => {
  const { api, device, pushInvalidation } = await renderApp({ role: 'admin' });
  const first = saveAlert(api);
  await pushInvalidation();
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });

  const second = saveAlert(api);
  await pushInvalidation();

  await waitFor(() => expect(getNotifiedAlertIds(device)).toEqual([first.id, second.id]));
});

it('shows no notification for the alerts of a first sync', async () => {
  const { device } = await renderApp({ role: 'admin', prepare: ({ api }) => saveAlert(api) });

  await screen.findByRole('button', { name: 'Alerts, 1 unread' });

  expect(getNotifiedAlertIds(device)).toEqual([]);
});

it("opens an alert's record when its notification is tapped", async () => {
  const { api, device, pushInvalidation } = await renderApp({ role: 'admin' });
  const alert = saveAlert(api);
  await pushInvalidation();
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });

  await act(async () => device.notifier.emitPress({ siteId: SITE_ID, alertId: alert.id }));

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
