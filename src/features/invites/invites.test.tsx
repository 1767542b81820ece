import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

async function openInvites(prepare) {
  await renderApp({ role: 'admin', prepare });
  await pressButton('Settings');
  await pressButton('Invite codes');
}

it('asks for crews on a site that has none', async () => {
  await openInvites(({ api }) => api.saveRecord('siteList', { kind: 'crews', entries: [] }));

  expect(screen.getByText(/Add your crews first/)).toBeOnTheScreen();
});

it('does not ask for crews before the first sync', async () => {
  await openInvites(({ api }) => (api.isOnline = false));

  expect(screen.queryByText(/Add your crews first/)).toBeNull();
});
