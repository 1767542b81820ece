import { screen, userEvent } from '@testing-library/react-native';
import { chooseDate } from '../../../test/chooseDate';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const EXPORT = {
  id: 'export-1',
  format: 'xlsx',
  firstDate: '2026-12-01',
  lastDate: '2026-12-31',
  includesHealthNotes: true,
  requesterName: 'Han Seojun',
  createdAt: '2027-01-10T22:00:00+00:00',
  expiresAt: '2027-01-17T22:00:00+00:00',
  status: 'queued',
  progressPercentage: 0,
  byteCount: null,
};

async function openExports(fields?) {
  const app = await renderApp({
    role: 'admin',
    prepare: ({ api }) => fields && api.saveRecord('recordExport', { ...EXPORT, ...fields }),
  });
  const requests = [];
  app.api.setHandler('POST /exports', ({ body }) => {
    requests.push(body);
    return { status: 201, data: { ...EXPORT, ...body, version: 100 } };
  });
  await pressButton(/Export records/);
  return { ...app, requests };
}

it('shows the progress that the feed delivers', async () => {
  const { api, pushInvalidation } = await openExports({});

  api.saveRecord('recordExport', { ...EXPORT, status: 'running', progressPercentage: 42 });
  await pushInvalidation();

  expect(await screen.findByText('Creating 42%')).toBeOnTheScreen();
});

it('leaves out health notes unless they are chosen', async () => {
  const { requests } = await openExports();
  await pressButton('New export');

  await pressButton('Create file');

  await screen.findByText('Waiting');
  expect(requests).toMatchObject([{ format: 'pdf', includesHealthNotes: false }]);
});

it('retries a failed export with the same options', async () => {
  const { api, requests } = await openExports({ status: 'failed' });
  api.setHandler('DELETE /exports/export-1', () => ({ status: 204 }));

  await pressButton('Try again');

  await screen.findByText('Waiting');
  expect(requests).toMatchObject([
    { format: 'xlsx', firstDate: '2026-12-01', lastDate: '2026-12-31', includesHealthNotes: true },
  ]);
});

it.each([
  [/First day/, '2026-12-11', 'Choose at most 31 days'],
  [/First day/, '2027-01-12', 'The first day is after the last day'],
  [/Last day/, '2027-01-12', 'Choose today or an earlier day'],
])('refuses %s on %s', async (label, date, message) => {
  const { device, requests } = await openExports();
  await pressButton('New export');
  await userEvent.press(screen.getByText('Choose dates'));
  await chooseDate(device, date, label);

  await pressButton('Create file');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
