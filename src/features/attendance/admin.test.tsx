import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createAttendanceFields,
  createHealthFlagFields,
  createInstant,
} from '../../../test/attendanceFactories';
import { createMemberFields } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { pressButton } from '../../../test/pressButton';
import { pressRadio } from '../../../test/pressRadio';
import { renderApp } from '../../../test/renderApp';
import * as avatarModule from '../../shared/components/Avatar';
import { createId } from '../../shared/utils/ids';

const worker = createMemberFields({ name: 'Nguyễn Văn An', crew: 'Daehan' });
const { userId } = worker;

async function openBoard(saveRecords = () => {}, workerFields = {}) {
  const app = await renderApp({
    role: 'admin',
    prepare({ api }) {
      api.saveRecord('member', { ...worker, ...workerFields });
      api.saveRecord('member', createMemberFields({ name: 'Li Wei', crew: 'Seoil' }));
      saveRecords(api);
    },
  });
  await pressButton(/Attendance/);
  return app;
}

it('finds a name that is typed without diacritics', async () => {
  await openBoard();

  await userEvent.paste(screen.getByLabelText('Search name or crew'), 'nguyen van');

  expect(screen.getByText('Nguyễn Văn An')).toBeOnTheScreen();
  expect(screen.queryByText('Li Wei')).toBeNull();
});

it('renders one row again for one check-in', async () => {
  const avatarSpy = jest.spyOn(avatarModule, 'Avatar');
  const { api, pushInvalidation } = await openBoard();
  avatarSpy.mockClear();

  api.saveRecord('attendance', createAttendanceFields({ userId }));
  await pushInvalidation();
  await screen.findByText('On site');

  expect(avatarSpy.mock.calls.map(([props]) => props.name)).toEqual(['Nguyễn Văn An']);
});

it('filters the board by crew', async () => {
  await openBoard();

  await pressRadio('Seoil');

  expect(screen.getByText('Li Wei')).toBeOnTheScreen();
  expect(screen.queryByText('Nguyễn Văn An')).toBeNull();
});

it("shows a one-tap phrase in the administrator's language", async () => {
  await openBoard(api =>
    api.saveRecord(
      'healthFlag',
      createHealthFlagFields({ userId, note: 'Tôi bị chóng mặt', phraseKey: 'dizzy' }),
    ),
  );

  await pressButton(/Nguyễn Văn An/);

  expect(screen.getByText('I feel dizzy')).toBeOnTheScreen();
});

it('shows both times of a scan that synced late', async () => {
  const fields = { userId, isCheckInSyncedLate: true, checkInReceivedAt: createInstant('07:10') };
  await openBoard(api => api.saveRecord('attendance', createAttendanceFields(fields)));

  await pressButton(/Nguyễn Văn An/);

  expect(screen.getByText('Synced late: scanned 06:50, received 07:10')).toBeOnTheScreen();
});

it('asks no health question about a worker without consent', async () => {
  await openBoard(undefined, { healthConsentAt: null });
  await pressButton(/Nguyễn Văn An/);

  await pressButton('Check in for the worker');

  expect(screen.getByText(/has not consented/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Normal' })).toBeNull();
});

it('keeps the reason of a stale correction, and saves again on top of the newer record', async () => {
  const record = createAttendanceFields({ userId });
  const route = `PUT /attendance/${record.id}`;
  const { api } = await openBoard(fakeApi => fakeApi.saveRecord('attendance', record));
  await pressButton(/Nguyễn Văn An/);
  await pressButton('Correct');
  await userEvent.paste(screen.getByLabelText('Reason'), 'Gate log');
  const newer = api.saveRecord(
    'attendance',
    createAttendanceFields({ id: record.id, userId, checkOutAt: createInstant('07:05') }),
  );
  api.setHandler(route, () => createProblemResponse(409, 'stale_version'));
  await pressButton('Save record');
  await screen.findByText(/Someone else changed this/);

  await pressButton('Save record');

  await waitFor(() =>
    expect(api.getRequests(route)[1]?.body).toMatchObject({
      reason: 'Gate log',
      version: newer.version,
      checkOutAt: newer.checkOutAt,
    }),
  );
});

it("selects the site code by the server's clock, from the cache, with no connection", async () => {
  const items = ['07:10', '07:15'].map(time => ({ payload: time, validFrom: createInstant(time) }));
  const { api } = await renderApp({
    role: 'admin',
    prepare({ api: fakeApi, device }) {
      device.clock = { now: () => new Date(createInstant('11:13')) };
      fakeApi.setHandler('GET /qr-payloads', () => ({ status: 200, data: { items } }));
    },
  });
  await waitFor(() => expect(api.getRequests('GET /qr-payloads')).not.toEqual([]));
  api.isOnline = false;

  await pressButton('Site code');

  expect(await screen.findByText('New code in 3:00')).toBeOnTheScreen();
});

it("shows a worker's number when the phone cannot start a call", async () => {
  const { device } = await openBoard();
  device.launcher.openUrl.mockRejectedValue(new Error('No Activity found'));
  await pressButton(/Nguyễn Văn An/);

  await pressButton('Call');

  expect(await screen.findByText(/Dial 010-1234-5679/)).toBeOnTheScreen();
});

it('finds a worker by the translated name of their crew', async () => {
  const entries = [{ name: '대한건설', translations: { en: 'Daehan' }, children: [] }];
  await openBoard(api => api.saveRecord('siteList', { kind: 'crews', entries }), {
    crew: '대한건설',
  });

  await userEvent.paste(screen.getByLabelText('Search name or crew'), 'daehan');

  expect(screen.getByText('Nguyễn Văn An')).toBeOnTheScreen();
  expect(screen.queryByText('Li Wei')).toBeNull();
});

it('keeps the selected crew filter visible after its last member changes crew', async () => {
  const id = createId();
  const { api, pushInvalidation } = await openBoard(undefined, { id });
  await pressRadio('Daehan');

  api.saveRecord('member', { ...worker, id, crew: 'Seoil' });
  await pushInvalidation();

  await screen.findByText('No matches');
  expect(screen.getByRole('radio', { name: 'Daehan' })).toBeChecked();
});

it('names the author of an entry who has no name', async () => {
  const history = [{ action: 'manualCheckIn', actorName: '', changedAt: createInstant('06:50') }];
  await openBoard(api => api.saveRecord('attendance', createAttendanceFields({ userId, history })));

  await pressButton(/Nguyễn Văn An/);

  expect(screen.getByText('Checked in by Unnamed member')).toBeOnTheScreen();
});

it('shows the year of a date in another year', async () => {
  const { device } = await openBoard();
  await pressButton('Choose a date');

  await act(async () => device.DateTimePicker.mock.lastCall[0].onConfirm('2026-12-30'));

  expect(await screen.findByText('30 Dec 2026')).toBeOnTheScreen();
});
