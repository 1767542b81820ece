import { screen, userEvent } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createId } from '../../shared/utils/ids';

const CREATE_ROUTE = 'POST /stop-work-requests';

async function queueStopWorkRequest() {
  await pressButton('Danger · Stop work');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Fall risk' }));
  await userEvent.paste(screen.getByLabelText('Where?'), 'Tower 102');
  await pressButton('Send request');
  await pressButton('Send without a photo');
}

async function openRefusedWrite() {
  const { api } = await renderApp();
  api.setHandler(CREATE_ROUTE, () => createProblemResponse(403, 'forbidden'));
  await queueStopWorkRequest();
  await pressButton(/Not accepted · 1/);
}

it('sends a pending write on "Send now"', async () => {
  const { api } = await renderApp();
  api.isOnline = false;
  await queueStopWorkRequest();
  await pressButton(/Pending sync · 1/);
  await screen.findByText('Waiting to send');
  api.setHandler(CREATE_ROUTE, ({ body }) => ({
    status: 201,
    data: api.saveRecord('stopWorkRequest', {
      ...body,
      status: 'sent',
      responses: [],
      createdAt: body.occurredAt,
      receivedAt: body.occurredAt,
    }),
  }));

  api.isOnline = true;
  await pressButton('Send now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('says why "Send now" sends nothing with no connection', async () => {
  const { api } = await renderApp();
  api.isOnline = false;
  await queueStopWorkRequest();
  await pressButton(/Pending sync · 1/);

  await pressButton('Send now');

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
});

it('says why a write was refused', async () => {
  await openRefusedWrite();

  expect(await screen.findByText('Your role cannot do this.')).toBeOnTheScreen();
});

it('deletes a refused write after a confirmation', async () => {
  await openRefusedWrite();
  await pressButton('Delete');
  await screen.findByText('Delete this record?');

  await pressButton('Delete');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

it('names the site of a write that belongs to another site', async () => {
  const otherSite = { siteId: createId(), siteName: 'Pangyo Depot', role: 'worker' };
  const { api } = await renderApp({ prepare: app => app.api.account.memberships.push(otherSite) });
  api.setHandler(CREATE_ROUTE, () => createProblemResponse(403, 'forbidden'));
  await queueStopWorkRequest();
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/My sites/);
  await pressButton(/Pangyo Depot/);

  await pressButton(/Not accepted · 1/);

  expect(await screen.findByText(/· Hangang Block 2/)).toBeOnTheScreen();
});
