import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../test/FakeApi';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

/** Holds the response of `route` until the returned function is called. */
function deferResponse(api, route, response?) {
  let sendResponse;
  api.setHandler(
    route,
    (_request, respondByDefault) =>
      new Promise(resolve => (sendResponse = () => resolve(response ?? respondByDefault()))),
  );
  return async () => {
    await waitFor(() => expect(sendResponse).toBeDefined());
    await act(async () => sendResponse());
  };
}

it('closes no other screen when a save finishes after its form was closed', async () => {
  const { api } = await renderApp();
  const sendResponse = deferResponse(api, 'PUT /profile');
  await pressButton('Settings');
  await pressButton(/Profile/);
  await pressButton('Save');
  await pressButton('Back');

  await sendResponse();

  await screen.findByText('Saved');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('keeps Home when a form that replaces itself was closed first', async () => {
  const { api } = await renderApp();
  const sendResponse = deferResponse(
    api,
    'POST /stop-work-requests',
    createProblemResponse(500, 'internal_error'),
  );
  await pressButton('Danger · Stop work');
  await userEvent.paste(screen.getByLabelText('What is dangerous?'), 'Open shaft');
  await userEvent.paste(screen.getByLabelText('Where?'), 'Tower 102');
  await pressButton('Send request');
  await pressButton('Send without a photo');
  await pressButton('Back');

  await sendResponse();

  expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});
