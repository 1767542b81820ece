import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const NO_CONSENT = { healthConsentVersion: null, healthConsentAt: null };
const JOBS = [
  { name: '골조', translations: {}, children: [{ name: '철근', translations: {} }] },
  { name: '안전', translations: {}, children: [{ name: '신호수', translations: {} }] },
];

async function renderProfile(member = {}) {
  const app = await renderApp({
    member,
    prepare: ({ api }) => api.saveRecord('siteList', { kind: 'jobs', entries: JOBS }),
  });
  await pressButton('Settings');
  await pressButton(/Profile/);
  return app;
}

it('asks an administrator who has no name for one', async () => {
  await renderApp({ role: 'admin', member: { name: '' } });

  await pressButton(/Add your name/);

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

it('requires a new lower job after the upper job changes', async () => {
  const { api } = await renderProfile();
  await pressButton(/^Job category/);
  fireEvent(screen.getByLabelText('Job category'), 'valueChange', '안전');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
  expect(api.getRequests('PUT /profile')).toEqual([]);
});

it('keeps the typed name when the save fails offline', async () => {
  const { api } = await renderProfile();
  api.isOnline = false;
  fireEvent.changeText(screen.getByLabelText('Name'), '김민수');

  await pressButton('Save');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('김민수');
});

it('counts a consent that is queued offline', async () => {
  const { api } = await renderProfile(NO_CONSENT);
  api.isOnline = false;

  await pressButton('I agree');

  expect(await screen.findByText('Agreed on 11 Jan 2027')).toBeOnTheScreen();
});

it('sends nothing when consent is declined', async () => {
  const { api } = await renderProfile(NO_CONSENT);

  await pressButton('I do not agree');

  expect(screen.getByText(/Not given/)).toBeOnTheScreen();
  expect(api.getRequests('POST /profile/health-consent')).toEqual([]);
});

it('withdraws consent after a confirmation', async () => {
  const { api } = await renderProfile();

  await pressButton('Withdraw consent');
  await pressButton('Withdraw consent');

  await waitFor(() =>
    expect(api.getRequests('POST /profile/health-consent')).toMatchObject([
      { body: { healthConsentVersion: null } },
    ]),
  );
});
