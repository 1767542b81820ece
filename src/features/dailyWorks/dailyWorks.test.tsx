import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { chooseDate } from '../../../test/chooseDate';
import { SITE_ID } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { createDailyWorkFields, createWorkPlanFields } from '../../../test/webDocuments';

const plan = createWorkPlanFields({ date: '2027-01-01', validUntil: '2027-01-31' });
const work = createDailyWorkFields(plan);

function renderWithWorks(...works) {
  return renderApp({
    role: 'admin',
    prepare({ api }) {
      api.saveRecord('webDocument', plan);
      works.forEach(fields => api.saveRecord('dailyWork', fields));
    },
  });
}

async function openEditor() {
  await pressButton('Manage');
  await pressButton(/^Rebar work/);
}

it('names the missing fields and sends nothing', async () => {
  const { api } = await renderWithWorks();
  await pressButton('Add a work');

  await pressButton('Save work');

  expect(await screen.findAllByText('Choose one')).toHaveLength(3);
  expect(api.getRequests('POST /daily-works')).toEqual([]);
});

it('repeats the previous work day in one tap and reports the skipped works', async () => {
  const { api } = await renderWithWorks(createDailyWorkFields(plan, { date: '2027-01-08' }));
  const items = [{ ...work, siteId: SITE_ID, version: 9 }];
  api.setHandler('POST /daily-works/repeat', () => ({
    status: 200,
    data: { items, skippedCount: 2 },
  }));

  await pressButton('Repeat the work of Fri 8 Jan');

  expect(await screen.findByText('Rebar work')).toBeOnTheScreen();
  expect(await screen.findByText(/2 left out/)).toBeOnTheScreen();
});

it('says that a plan deleted on the web is no longer available', async () => {
  const { api, pushInvalidation } = await renderWithWorks(work);
  await pressButton('Manage');

  api.deleteRecord('webDocument', plan.id);
  await pushInvalidation();

  expect(await screen.findByText('Document no longer available')).toBeOnTheScreen();
});

it('keeps the input when there is no connection', async () => {
  const { api } = await renderWithWorks(work);
  await openEditor();
  await userEvent.type(screen.getByLabelText('Location'), ', 5F');
  api.isOnline = false;

  await pressButton('Save work');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Tower 102, 5F');
});

it('saves the typed text on the latest version after a conflict', async () => {
  const { api } = await renderWithWorks(work);
  const route = `PUT /daily-works/${work.id}`;
  await openEditor();
  await userEvent.type(screen.getByLabelText('Location'), ', 5F');
  const { version } = api.saveRecord('dailyWork', { ...work, location: 'Tower 103' });
  api.setHandler(route, () => createProblemResponse(409, 'stale_version'));
  await pressButton('Save work');
  await screen.findByText(/Someone else changed this/);
  api.setHandler(route);

  await pressButton('Save work');

  await waitFor(() =>
    expect(api.getRequests(route)[1].body).toMatchObject({ version, location: 'Tower 102, 5F' }),
  );
});

it('explains why a work with a signed TBM log stays', async () => {
  const { api } = await renderWithWorks(work);
  api.setHandler(`DELETE /daily-works/${work.id}`, () =>
    createProblemResponse(409, 'work_has_tbm_log'),
  );
  await openEditor();
  await pressButton('Delete work');

  await pressButton('Delete');

  expect(await screen.findByText(/signatures were requested on its TBM log/)).toBeOnTheScreen();
});

it('says that the work in the editor was deleted once its deletion syncs', async () => {
  const { api, pushInvalidation } = await renderWithWorks(work);
  await openEditor();

  api.deleteRecord('dailyWork', work.id);
  await pushInvalidation();

  expect(await screen.findByText('Work deleted')).toBeOnTheScreen();
});

it('shows the year of a chosen date in another year', async () => {
  const { api, device } = await renderWithWorks();
  api.setHandler('GET /daily-works', () => ({ status: 200, data: { items: [] } }));
  await pressButton('Manage');

  await chooseDate(device, '2025-03-03');

  expect(await screen.findByText('3 Mar 2025')).toBeOnTheScreen();
});
