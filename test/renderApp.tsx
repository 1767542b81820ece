import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../src/app/App';
import { saveCredentials } from '../src/shared/session/preferences';
import { createId } from '../src/shared/utils/ids';
import { createMemberFields, createSignInResult, SITE_ID } from './factories';
import { createFakeDevice } from './fakeDevice';

function createMemoryAdapter(options) {
  return new LokiJSAdapter({
    ...options,
    dbName: createId(),
    useWebWorker: false,
    useIncrementalIndexedDB: false,
    extraLokiOptions: { autosave: false },
  });
}

/**
 * Renders the whole app on a fake device, and waits for the first sync. `role` is `worker`,
 * `admin`, `noSite` or `signedOut`. `member` overrides the user's own membership, and
 * `prepare({ device, api, userId })` runs before the app starts.
 */
export async function renderApp({ role = 'worker', member = {}, prepare = () => {} } = {}) {
  const device = createFakeDevice(createMemoryAdapter);
  const { api } = device;
  const hasSite = role === 'worker' || role === 'admin';
  const { token, ...account } = createSignInResult(hasSite ? role : null);
  const userId = account.user.id;
  api.account = account;
  if (role !== 'signedOut') {
    await saveCredentials(device, { token, ...account });
  }
  if (hasSite) {
    api.saveRecord(
      'member',
      createMemberFields({ userId, role, name: account.user.name, ...member }),
    );
  }
  await prepare({ device, api, userId });

  render(<App device={device} />);
  await screen.findAllByRole('button');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

  return {
    device,
    api,
    userId,
    /** Makes the app pull what the test has saved to `api`. */
    pushInvalidation: () =>
      act(async () => device.pushGateway.emitMessage({ type: 'invalidation', siteId: SITE_ID })),
  };
}
