import { screen, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { pickPhotos } from '../../../test/pickedFiles';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { openTable } from '../../shared/database/databases';

/** Opens Settings with one consent in the queue, which the server keeps failing. */
async function renderWithUnsentWrite() {
  const app = await renderApp({ member: { healthConsentAt: null } });
  app.api.setHandler('POST /profile/health-consent', () =>
    createProblemResponse(500, 'internal_error'),
  );
  await pressButton('Settings');
  await pressButton(/Profile/);
  await pressButton('I agree');
  await pressButton('Back');
  return {
    ...app,
    queuedWrites: await openTable(app.device, 'outbox', 'queued_writes', app.userId),
  };
}

it('counts unsent records in the sign-out warning', async () => {
  await renderWithUnsentWrite();

  await pressButton(/Sign out$/);

  expect(screen.getByText(/Unsent records: 1\./)).toBeOnTheScreen();
});

it('keeps unsent records at sign-out', async () => {
  const { queuedWrites } = await renderWithUnsentWrite();

  await pressButton(/Sign out$/);
  await pressButton('Sign out');

  await screen.findByText('Sign in');
  expect(queuedWrites.getEntries()).toHaveLength(1);
});

it('erases unsent records when the account is deleted', async () => {
  const { queuedWrites } = await renderWithUnsentWrite();

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  await screen.findByText('Your account is deleted');
  expect(queuedWrites.getEntries()).toEqual([]);
});

it("erases a draft's photos when the account is deleted", async () => {
  const { device } = await renderApp();
  await pressButton('Danger · Stop work');
  await pickPhotos(device);
  await waitFor(() => expect(device.fileStore.names.size).toBe(1));
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  await screen.findByText('Your account is deleted');
  expect(device.fileStore.names.size).toBe(0);
});

it('tells the last administrator why the account is not deleted', async () => {
  const { api } = await renderApp({ role: 'admin' });
  api.setHandler('DELETE /account', () => createProblemResponse(409, 'last_administrator'));
  await pressButton('Settings');

  await pressButton('Delete my account');
  await pressButton('Delete permanently');

  expect(await screen.findByText(/A site needs one administrator/)).toBeOnTheScreen();
});

it('lets a user with no site sign out', async () => {
  await renderApp({ role: 'noSite' });
  await pressButton('Settings');

  await pressButton(/Sign out$/);
  await pressButton('Sign out');

  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

it('sends a new language to the server', async () => {
  const { api } = await renderApp();
  await pressButton('Settings');

  await pressButton(/Language/);
  await pressButton('中文');

  await waitFor(() =>
    expect(api.getRequests('PATCH /account')).toMatchObject([{ body: { language: 'zh' } }]),
  );
});
