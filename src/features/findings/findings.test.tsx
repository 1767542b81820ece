import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProblemResponse } from '../../../test/FakeApi';
import { createPickedPhoto, pickPhotos } from '../../../test/pickedFiles';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const FINDING = {
  date: '2027-01-11',
  createdAt: '2027-01-10T22:00:00+00:00',
  authorName: 'Han Seojun',
  hazard: 'Missing guardrail',
  location: 'Tower 101',
  measure: '',
  status: 'open',
  photoIds: ['photo-1'],
  afterPhotoIds: [],
};

async function openFindings(findings = []) {
  const app = await renderApp({
    role: 'admin',
    prepare: ({ api }) =>
      findings.forEach(fields => api.saveRecord('finding', { ...FINDING, ...fields })),
  });
  app.api.setHandler('POST /findings', ({ body }) => {
    const finding = { ...FINDING, ...body, version: 100 };
    const resolved = { ...finding, status: 'resolved', version: 101 };
    app.api.setHandler(`POST /findings/${body.id}/resolve`, () => ({
      status: 200,
      data: resolved,
    }));
    return { status: 201, data: finding };
  });
  await pressButton(/Findings/);
  return app;
}

async function fillFinding(device, photos?) {
  await pressButton('New finding');
  fireEvent.changeText(screen.getByLabelText('Hazard'), 'Open shaft');
  fireEvent.changeText(screen.getByLabelText('Location'), 'Tower 102');
  await pickPhotos(device, photos);
}

function restoreConnection({ api, device }) {
  api.isOnline = true;
  return act(async () => device.networkStatus.emitStatus(true));
}

it('names every missing field of an empty form', async () => {
  await openFindings();
  await pressButton('New finding');

  await pressButton('Save finding');

  expect(screen.getAllByText('Fill this in')).toHaveLength(2);
  expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
});

it('requires a measure for a finding saved as resolved', async () => {
  const { device } = await openFindings();
  await fillFinding(device);
  await userEvent.press(screen.getByRole('radio', { name: 'Resolved' }));

  await pressButton('Save finding');

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

it('filters the list by status', async () => {
  await openFindings([{}, { hazard: 'Wet cable', status: 'resolved' }]);

  await userEvent.press(screen.getByRole('radio', { name: 'Resolved 1' }));

  expect(screen.getByText('Wet cable')).toBeOnTheScreen();
  expect(screen.queryByText('Missing guardrail')).toBeNull();
});

it('reads an older date from the server', async () => {
  const { api, device } = await openFindings();
  const items = [{ ...api.saveRecord('finding', FINDING), date: '2026-11-02' }];
  api.setHandler('GET /findings', () => ({ status: 200, data: { items } }));
  await pressButton('Choose a date');

  await act(async () => device.DateTimePicker.mock.lastCall[0].onConfirm('2026-11-02'));

  expect(await screen.findByText('Missing guardrail')).toBeOnTheScreen();
});

it("offers no deletion of another administrator's finding", async () => {
  await openFindings([{ authorId: 'another-user' }]);

  await pressButton(/Missing guardrail/);

  expect(screen.getByRole('button', { name: 'Resolve' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

it('loads a pending photo by itself when it arrives', async () => {
  const { api, device, pushInvalidation } = await openFindings();
  device.fileStore.downloadFile.mockRejectedValue(new Error('Status 404'));
  api.setHandler('GET /files/photo-1/type', () => createProblemResponse(404, 'file_pending'));
  api.saveRecord('finding', FINDING);
  await pushInvalidation();
  await screen.findByText('On its way');

  device.fileStore.downloadFile.mockResolvedValue('file:///downloads/photo-1.jpg');

  await waitFor(() => expect(screen.queryByText('On its way')).toBeNull());
});

it('sends an edit after an interrupted upload as a new write, and the first one unchanged', async () => {
  const app = await openFindings();
  app.api.setHandler('POST /files', () => Promise.reject(new Error('Connection reset')));
  await fillFinding(app.device);
  await pressButton('Save finding');
  await pressButton(/Open shaft/);
  await pressButton('Resolve');
  fireEvent.changeText(screen.getByLabelText('How it was fixed'), 'Covered');
  await pressButton('Mark as resolved');

  app.api.setHandler('POST /files');
  await restoreConnection(app);

  const getWrites = () =>
    app.api.requests.filter(({ route }) => route.startsWith('POST /findings'));
  await waitFor(() =>
    expect(getWrites()).toMatchObject([
      { body: { status: 'open', measure: '' } },
      { body: { resolution: 'Covered' } },
    ]),
  );
});

it('resends a finding without the photo that went missing', async () => {
  const app = await openFindings();
  app.api.isOnline = false;
  await fillFinding(app.device, [createPickedPhoto(), createPickedPhoto()]);
  await pressButton('Save finding');
  await screen.findByText('Finding saved');
  const [missingName, keptName] = app.device.fileStore.names;
  app.device.fileStore.names.delete(missingName);
  await restoreConnection(app);
  await screen.findByText('Not accepted');
  await pressButton(/Open shaft/);
  await pressButton(/no longer on this phone/);

  await pressButton('Correct and resend');
  await pressButton('Remove Photo 1');
  await pressButton('Save finding');

  const photoIds = [keptName.replace('.jpg', '')];
  await waitFor(() =>
    expect(app.api.getRequests('POST /findings')).toMatchObject([
      { body: { hazard: 'Open shaft', photoIds } },
    ]),
  );
});

it('omits a cached finding that was resolved over 7 days ago from the recent list', async () => {
  await openFindings([
    { date: '2026-12-01', status: 'resolved', resolvedAt: '2026-12-02T00:00:00+00:00' },
  ]);

  expect(screen.getByText('No findings')).toBeOnTheScreen();
});

it('refuses a resolution when another administrator has resolved the finding', async () => {
  const { api, pushInvalidation } = await openFindings([{ id: 'finding-1' }]);
  await pressButton(/Missing guardrail/);
  await pressButton('Resolve');
  fireEvent.changeText(screen.getByLabelText('How it was fixed'), 'Rail installed');
  api.saveRecord('finding', { ...FINDING, id: 'finding-1', status: 'resolved' });
  await pushInvalidation();

  await pressButton('Mark as resolved');

  expect(screen.getByText('This finding is already resolved.')).toBeOnTheScreen();
  expect(api.getRequests('POST /findings/finding-1/resolve')).toEqual([]);
});

it('shows the year of a chosen date in another year', async () => {
  const { device } = await openFindings();
  await pressButton('Choose a date');

  await act(async () => device.DateTimePicker.mock.lastCall[0].onConfirm('2025-03-03'));

  expect(await screen.findByText('No hazard was recorded on this date.')).toBeOnTheScreen();
  expect(screen.getByText('3 Mar 2025')).toBeOnTheScreen();
});
