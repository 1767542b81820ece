import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SITE_ID } from '../../../test/factories';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const MEMBERSHIP = { siteId: SITE_ID, siteName: 'Hangang Block 2', role: 'worker' };

it('opens Profile when a background refresh sees the new membership first', async () => {
  const { api, device } = await renderApp({ role: 'noSite' });
  let sendResponse;
  api.setHandler('POST /memberships', () => {
    api.account = { ...api.account, memberships: [MEMBERSHIP] };
    return new Promise(
      resolve => (sendResponse = () => resolve({ status: 201, data: MEMBERSHIP })),
    );
  });
  fireEvent.changeText(screen.getByLabelText('Invite code'), 'WRK234');
  await pressButton('Join');
  await waitFor(() => expect(sendResponse).toBeDefined());
  await act(async () => {
    device.networkStatus.emitStatus(false);
    device.networkStatus.emitStatus(true);
  });
  await screen.findByRole('button', { name: 'Danger · Stop work' });

  await act(async () => sendResponse());

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});
