import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { vi } from './i18n/vi';

const CREATE_ROUTE = 'POST /stop-work-requests';

function createRequestFields(fields = {}) {
  const createdAt = '2027-01-10T22:10:00+00:00';
  return {
    date: '2027-01-11',
    requesterName: 'Park Jiho',
    description: 'Guardrail removed',
    location: 'Tower 102, 5F',
    photoIds: [],
    status: 'sent',
    responses: [],
    createdAt,
    receivedAt: createdAt,
    ...fields,
  };
}

async function fillForm() {
  await pressButton('Danger · Stop work');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Fall risk' }));
  await userEvent.paste(screen.getByLabelText('Where?'), 'Tower 102');
}

async function sendWithoutPhoto() {
  await fillForm();
  await pressButton('Send request');
  await pressButton('Send without a photo');
}

describe('a worker', () => {
  it('is told which fields are empty', async () => {
    const { api } = await renderApp();
    await pressButton('Danger · Stop work');

    await pressButton('Send request');

    expect(screen.getAllByText('Fill this in')).toHaveLength(2);
    expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
  });

  it('sends a request with no photo after a confirmation', async () => {
    const { api } = await renderApp();
    api.setHandler(CREATE_ROUTE, ({ body }) => ({
      status: 201,
      data: api.saveRecord('stopWorkRequest', createRequestFields(body)),
    }));

    await sendWithoutPhoto();

    expect(await screen.findByText(/^Wait in a safe place/)).toBeOnTheScreen();
    expect(api.getRequests(CREATE_ROUTE)).toMatchObject([
      { body: { description: 'Fall risk', location: 'Tower 102', photoIds: [] } },
    ]);
  });

  it('sees a refused request as not delivered', async () => {
    const { api } = await renderApp();
    api.setHandler(CREATE_ROUTE, () => createProblemResponse(400, 'invalid_input'));

    await sendWithoutPhoto();

    expect(await screen.findByText('Not delivered yet')).toBeOnTheScreen();
    expect(screen.getByText('Not accepted')).toBeOnTheScreen();
  });

  it('finds the draft after leaving the form', async () => {
    await renderApp();
    await fillForm();
    await pressButton('Back');

    await pressButton('Danger · Stop work');

    expect(screen.getByLabelText('Where?')).toHaveDisplayValue('Tower 102');
  });

  it('chooses which of several administrators to call', async () => {
    const { device } = await renderApp({
      prepare({ api }) {
        api.saveRecord('administrator', { name: 'Lee Sujin', phone: '+821000000001' });
        api.saveRecord('administrator', { name: 'Jang Hyunwoo', phone: '+821000000002' });
      },
    });
    await pressButton('Danger · Stop work');

    await pressButton('Call administrator');
    await pressButton(/Lee Sujin/);

    expect(device.launcher.openUrl).toHaveBeenCalledWith('tel:+821000000001');
  });

  it('sees the number when the phone cannot start a call', async () => {
    const { device } = await renderApp();
    device.launcher.openUrl.mockRejectedValue(new Error('No Activity found'));
    await pressButton('Danger · Stop work');

    await pressButton('Call 119');

    expect(await screen.findByText('Could not start the call. Dial 119.')).toBeOnTheScreen();
  });
});

describe('an administrator', () => {
  function renderWithRequest(fields?) {
    return renderApp({
      role: 'admin',
      prepare: ({ api }) => api.saveRecord('stopWorkRequest', createRequestFields(fields)),
    });
  }

  it('sees "No requests" in an empty inbox', async () => {
    await renderApp({ role: 'admin' });

    await pressButton('Stop-work 0');

    expect(await screen.findByText('No requests')).toBeOnTheScreen();
  });

  it('sees on home how long a request has waited', async () => {
    await renderWithRequest();

    expect(screen.getByText('Tower 102, 5F · waiting 2 min')).toBeOnTheScreen();
  });

  it('reads a one-tap phrase in their own language, and typed text as written', async () => {
    await renderWithRequest({ description: `${vi.phrases.fall}, tầng 5` });

    await pressButton(/Tower 102, 5F/);

    expect(screen.getByText('Fall risk, tầng 5')).toBeOnTheScreen();
  });

  it('does not count a resolved request on home', async () => {
    await renderWithRequest({ status: 'resolved' });

    expect(screen.getByRole('button', { name: 'Stop-work 0' })).toBeOnTheScreen();
  });

  it('keeps the response when sending it fails', async () => {
    const { api } = await renderWithRequest({ status: 'acknowledged' });
    await userEvent.press(screen.getByText('Tower 102, 5F · Acknowledged'));
    await userEvent.paste(screen.getByLabelText('Response'), 'On my way');
    api.isOnline = false;

    await pressButton('Send response');

    await waitFor(() => expect(screen.getByText(/^This needs a connection/)).toBeOnTheScreen());
    expect(screen.getByLabelText('Response')).toHaveDisplayValue('On my way');
  });
});

describe('a cached request that was resolved over 7 days ago', () => {
  function saveOldRequest({ api }) {
    const fields = { status: 'resolved', resolvedAt: '2026-12-02T00:00:00+00:00' };
    api.saveRecord('stopWorkRequest', createRequestFields(fields));
  }

  it("is omitted from an administrator's recent list", async () => {
    await renderApp({ role: 'admin', prepare: saveOldRequest });

    await pressButton(/Open stop-work/);

    expect(screen.getByText('No requests')).toBeOnTheScreen();
  });

  it("stays in its requester's list", async () => {
    await renderApp({ prepare: saveOldRequest });

    await pressButton('My stop-work requests');

    expect(screen.getByText('Guardrail removed')).toBeOnTheScreen();
  });
});
