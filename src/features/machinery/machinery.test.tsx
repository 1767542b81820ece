import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { chooseDate } from '../../../test/chooseDate';
import { createMemberFields } from '../../../test/factories';
import { createProblemResponse } from '../../../test/FakeApi';
import { createPickedPhoto } from '../../../test/pickedFiles';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';

const SUBMIT_ROUTE = 'POST /machine-inspections';
const BRAKES = { name: '브레이크', translations: { en: 'Brakes' } };
const PASSED_ITEM = { label: '안전핀', translations: { en: 'Pin' }, result: 'pass', note: '' };
const FAILURE = { hasFailure: true, items: [{ ...PASSED_ITEM, result: 'fail', note: 'Missing' }] };

/** Opens the machinery list of a site with one earlier inspection of an excavator. */
async function openMachinery({ inspection = {}, operator = {} } = {}) {
  const member = createMemberFields({ name: 'Choi Yuna', ...operator });
  let record;
  const app = await renderApp({
    role: 'admin',
    prepare({ api, device }) {
      device.photoPicker.pickPhotos.mockResolvedValue([createPickedPhoto()]);
      api.saveRecord('member', member);
      const type = { name: '굴착기', translations: { en: 'Excavator' }, children: [BRAKES] };
      api.saveRecord('siteList', { kind: 'machineTypes', entries: [type] });
      record = api.saveRecord('machineInspection', {
        date: '2027-01-10',
        occurredAt: '2027-01-09T22:00:00+00:00',
        machineType: type.name,
        machineTypeTranslations: type.translations,
        regNo: '002가 4568',
        operatorUserId: member.userId,
        operatorName: member.name,
        items: [PASSED_ITEM],
        photoIds: [],
        hasFailure: false,
        ...inspection,
      });
    },
  });
  await pressButton(/Machinery/);
  return { ...app, record };
}

async function openChecklist(options?) {
  const app = await openMachinery(options);
  await pressButton('Add yesterday’s machine');
  await pressButton(/Draft/);
  return app;
}

async function fillChecklist(result = 'Pass') {
  await userEvent.press(screen.getByRole('radio', { name: result }));
  await pressButton('Add a photo');
  await pressButton(/Choose from gallery/);
  await screen.findByText('1/5');
}

async function submitChecklist() {
  await pressButton('Submit inspection');
  await pressButton('Submit');
}

it('shows the empty state when nothing is inspected today', async () => {
  await openMachinery();

  expect(screen.getByText('No machines inspected')).toBeOnTheScreen();
});

it("gives yesterday's machine the current checklist, unanswered", async () => {
  await openChecklist();

  expect(screen.getByText('1. Brakes')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

it("reuses a machine's last checklist when its type is no longer listed", async () => {
  await openChecklist({ inspection: { machineType: '삭제된 종류' } });

  expect(screen.getByText('1. Pin')).toBeOnTheScreen();
});

it('names the last work day when it was not yesterday', async () => {
  await openMachinery({ inspection: { date: '2027-01-08' } });

  expect(screen.getByRole('button', { name: 'Add the machine of Fri 8 Jan' })).toBeOnTheScreen();
});

it('shows "Do not use" on a later day', async () => {
  await openMachinery({ inspection: FAILURE });

  expect(screen.getByText('Do not use')).toBeOnTheScreen();
});

it('submits a failed machine that is added again as its reinspection', async () => {
  const { api, record } = await openChecklist({ inspection: FAILURE });
  await fillChecklist();

  await submitChecklist();

  await waitFor(() => expect(api.createdRecords).toMatchObject([{ reinspectionOfId: record.id }]));
});

it('requires a note for a failed item', async () => {
  await openChecklist();
  await fillChecklist('Fail');

  await pressButton('Submit inspection');

  expect(screen.getByText('Write what is wrong')).toBeOnTheScreen();
});

it('requires a photo', async () => {
  await openChecklist();
  await userEvent.press(screen.getByRole('radio', { name: 'N/A' }));

  await pressButton('Submit inspection');

  expect(screen.getByText('Add at least one photo')).toBeOnTheScreen();
});

it.each([
  [null, 'No operator licence'],
  ['2026-12-31', 'Licence expired 31 Dec 2026'],
])('warns of an operator whose licence expiry is %s', async (licenseExpiry, expectedText) => {
  await openChecklist({ operator: { licenseExpiry } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('blocks a submit while the operator is no longer a member', async () => {
  await openChecklist({ operator: { removedAt: '2027-01-10T09:00:00+00:00' } });
  await fillChecklist();

  await pressButton('Submit inspection');

  expect(screen.getByText(/This operator has left the site/)).toBeOnTheScreen();
  expect(screen.queryByText('Submit this inspection?')).toBeNull();
});

it('deletes a draft with its photos', async () => {
  const { device } = await openChecklist();
  await fillChecklist();

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText('No machines inspected')).toBeOnTheScreen();
  expect(device.fileStore.names.size).toBe(0);
});

it('resends a refused inspection from its checklist, with the same answers', async () => {
  const { api } = await openChecklist();
  api.setHandler(SUBMIT_ROUTE, () => createProblemResponse(400, 'invalid_reinspection'));
  await fillChecklist();
  await submitChecklist();
  await pressButton(/Not accepted · 1/);
  api.setHandler(SUBMIT_ROUTE);

  await pressButton('Correct and resend');
  await submitChecklist();

  await waitFor(() => expect(api.createdRecords).toHaveLength(1));
  const [refused, corrected] = api.getRequests(SUBMIT_ROUTE);
  expect(corrected.body).toEqual(refused.body);
});

it('reads a date before the cached week from the server', async () => {
  const { api, device, record } = await openMachinery();
  const oldRecord = { ...record, id: 'old', date: '2026-12-01', regNo: '004다 7781' };
  api.setHandler('GET /machine-inspections', () => ({ status: 200, data: { items: [oldRecord] } }));

  await chooseDate(device, '2026-12-01');

  expect(await screen.findByText(/004다 7781/)).toBeOnTheScreen();
});

it('shows why the server refused an inspection on its detail screen', async () => {
  const { api } = await openChecklist();
  api.setHandler(SUBMIT_ROUTE, () => createProblemResponse(400, 'invalid_reinspection'));
  await fillChecklist();
  await submitChecklist();
  await screen.findByText('Not accepted');

  await pressButton(/Excavator/);

  expect(screen.getByText(/The failed inspection that this repeats/)).toBeOnTheScreen();
});

it('says that an inspection is not available when the server does not have it', async () => {
  const { api } = await openMachinery({ inspection: { ...FAILURE, reinspectionOfId: 'absent' } });
  api.setHandler('GET /machine-inspections/absent', () => createProblemResponse(404, 'not_found'));
  await pressButton(/Do not use/);

  await pressButton('View the failed inspection');

  expect(await screen.findByText('Inspection not available')).toBeOnTheScreen();
});

describe('a finding from a failed item', () => {
  async function openFailure() {
    const app = await openMachinery({ inspection: { ...FAILURE, photoIds: ['inspection-photo'] } });
    await pressButton(/Do not use/);
    return app;
  }

  it("is saved with a copy of the inspection's photo", async () => {
    const { api } = await openFailure();
    await pressButton('Record as a finding');
    await screen.findByText('1/5');

    await pressButton('Save finding');

    await waitFor(() => expect(api.createdRecords).toHaveLength(1));
    expect(api.createdRecords[0].photoIds).toEqual([expect.not.stringMatching('inspection-photo')]);
  });

  it('keeps one copy of the photo when its form is opened again', async () => {
    const { device } = await openFailure();
    await pressButton('Record as a finding');
    await screen.findByText('1/5');
    await pressButton('Back');

    await pressButton('Record as a finding');

    expect(screen.getByText('1/5')).toBeOnTheScreen();
    expect(device.fileStore.names.size).toBe(1);
  });

  it('says that the photo could not be loaded when its download fails', async () => {
    const { device } = await openFailure();
    device.fileStore.downloadFile.mockRejectedValue(new Error('No connection'));

    await pressButton('Record as a finding');

    expect(await screen.findByText('Some earlier photos could not be loaded.')).toBeOnTheScreen();
  });

  it('takes the photo of a queued inspection with no download', async () => {
    const { api, device } = await openChecklist();
    api.isOnline = false;
    device.fileStore.downloadFile.mockRejectedValue(new Error('No connection'));
    await fillChecklist('Fail');
    await userEvent.type(screen.getByLabelText('Note for item 1'), 'Worn');
    await submitChecklist();

    await pressButton('Record as a finding');

    expect(await screen.findByText('1/5')).toBeOnTheScreen();
  });
});

it('shows the year of a chosen date in another year', async () => {
  const { api, device } = await openMachinery();
  api.setHandler('GET /machine-inspections', () => ({ status: 200, data: { items: [] } }));

  await chooseDate(device, '2025-03-03');

  expect(await screen.findByText('3 Mar 2025')).toBeOnTheScreen();
});

it("shows the operator's whole name among an inspection's details", async () => {
  await openMachinery({ inspection: FAILURE });

  await pressButton(/Do not use/);

  expect(screen.getByText('Choi Yuna')).toBeOnTheScreen();
});
