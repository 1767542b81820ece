import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { SITE_ID } from '../../test/factories';
import { renderApp } from '../../test/renderApp';
import { openUserServices } from '../shared/session/userServices';

const CHECK_IN = '/attendance/check-in';

/** Queues a check-in that cannot be sent, then starts an app that throws while it mounts. */
async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp({
    async prepare({ device, api, userId }) {
      api.isOnline = false;
      const { queue } = await openUserServices(device, { userId, token: 'token' });
      queue.stop();
      await queue.enqueue(SITE_ID, CHECK_IN, {
        recordType: 'attendance',
        body: { siteId: SITE_ID, occurredAt: device.clock.now(), healthStatus: 'normal' },
      });
      device.pushGateway.register.mockImplementationOnce(() => {
        throw new Error('Native module failed');
      });
    },
  });
}

afterEach(() => jest.restoreAllMocks());

it('offers a restart after an error', async () => {
  await renderCrashedApp();

  expect(await screen.findByText('Musahi stopped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});

it('sends the queued write after the restart', async () => {
  const { api } = await renderCrashedApp();
  const restartButton = await screen.findByRole('button', { name: 'Restart' });
  api.isOnline = true;
  api.setHandler(`POST ${CHECK_IN}`, () => new Promise(() => {}));

  await userEvent.press(restartButton);

  await waitFor(() => expect(api.getRequests(`POST ${CHECK_IN}`)).toHaveLength(1));
  expect(screen.queryByText('Musahi stopped')).toBeNull();
});
