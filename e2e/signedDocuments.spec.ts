import { callApiAs } from './support/api';
import { expect, test } from './support/phone';
import { attachPhotos } from './support/photos';
import {
  checkInWorkers,
  confirmSignature,
  createSiteWithWork,
  requestTbmSignatures,
} from './support/signedDocuments';
import { deleteDocument, getSiteToday } from './support/webDocuments';

const WORKERS = [{ name: 'Kim Minsu' }, { name: 'Park Jiho' }, { name: 'Li Wei' }];

async function readRequests(site, signerRole = 'attendee') {
  const { items } = await callApiAs(
    site.admin,
    'GET',
    `/signature-requests?siteId=${site.siteId}&date=${getSiteToday()}`,
  );
  return items.filter(request => request.signerRole === signerRole);
}

async function openLog(phone) {
  await phone.pressButton('TBM and records');
  await phone.pressButton(/TBM log · 102동/);
}

async function chooseAttendees(phone, names) {
  for (const name of names) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
}

async function requestSignatures(phone) {
  await phone.pressButton('Request signatures');
  await phone.pressButton('Send request');
}

test('acceptance 7: a TBM log alerts its 3 attendees and locks when all have signed', async ({
  openPhone,
}) => {
  const site = await createSiteWithWork(WORKERS);
  const admin = await openPhone(site.admin);
  const workers = await Promise.all(site.workers.map(worker => openPhone(worker)));
  await admin.pressButton('TBM and records');
  await admin.pressButton('Start');
  await admin.pressButton('Attendees: Choose');
  await chooseAttendees(
    admin,
    WORKERS.map(worker => worker.name),
  );
  await admin.pressButton('Done');
  await admin.getField('Notes').fill('Strong wind after noon');

  await requestSignatures(admin);

  await expect(admin.getText('Signing', { exact: true })).toBeVisible();
  for (const worker of workers) {
    await expect
      .poll(() => worker.getNotifications())
      .toMatchObject([{ title: 'Your signature is requested' }]);
    await worker.pressButton('Sign: TBM log');
    await expect(worker.getText('Strong wind after noon')).toBeVisible();
    await confirmSignature(worker);
    await expect(worker.getText('Signed', { exact: true })).toBeVisible();
  }
  await expect(admin.getText('Locked', { exact: true })).toBeVisible();
  await expect(admin.getText('3 of 3 signed')).toBeVisible();
  await expect(admin.page.getByRole('textbox')).toHaveCount(0);
  await expect(admin.getButton('Add or remove attendees')).toHaveCount(0);
});

test('requests signatures from everyone on site in six taps and no typing', async ({
  openPhone,
}) => {
  const site = await createSiteWithWork(WORKERS);
  await checkInWorkers(site, site.workers.slice(0, 2));
  const admin = await openPhone(site.admin);

  for (const name of [
    'TBM and records',
    'New TBM log',
    'No TBM',
    'Everyone on site (2)',
    'Request signatures',
    'Send request',
  ]) {
    await admin.pressButton(name);
  }

  await expect(admin.getText('0 of 2 signed')).toBeVisible();
  expect((await readRequests(site)).map(request => request.userName).sort()).toEqual([
    'Kim Minsu',
    'Park Jiho',
  ]);
});

test('records the duration that is chosen in the request dialog', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await checkInWorkers(site, site.workers);
  const admin = await openPhone(site.admin);
  await admin.pressButton('TBM and records');
  await admin.pressButton('Start');
  await admin.pressButton('Everyone on site');
  await admin.pressButton('Request signatures');

  await admin.page.getByRole('dialog').getByRole('radio', { name: '10 min' }).click();
  await admin.pressButton('Send request');

  await expect(admin.getText('0 of 1 signed')).toBeVisible();
  const [{ docId }] = await readRequests(site);
  const { startsAt, endsAt } = await callApiAs(site.admin, 'GET', `/signed-documents/${docId}`);
  expect(Date.parse(endsAt) - Date.parse(startsAt)).toBe(10 * 60_000);
});

test('says that a log with no end time adds no training minutes', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const admin = await openPhone(site.admin);

  await openLog(admin);

  await expect(admin.getText('No end time, so this TBM adds no training minutes.')).toBeVisible();
});

test('reminds the attendees who have not signed', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const admin = await openPhone(site.admin);
  await openLog(admin);

  await admin.pressButton('Remind 1');
  await admin.pressButton('Send reminder');

  await expect(admin.getText('Reminder sent')).toBeVisible();
  expect(await readRequests(site)).toMatchObject([{ remindedAt: expect.any(String) }]);
});

test('sends a signature that was made offline after a restart and a reconnect', async ({
  openPhone,
}) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const worker = await openPhone(site.worker);
  await worker.updateSettings({ isAirplaneMode: true });
  await worker.pressButton('Sign: TBM log');
  await confirmSignature(worker);
  await expect(worker.getText('Pending sync')).toBeVisible();
  await worker.restartApp();
  await expect(worker.getText('Pending sync · 1')).toBeVisible();

  await worker.updateSettings({ isAirplaneMode: false });

  await expect.poll(() => readRequests(site)).toMatchObject([{ status: 'signed' }]);
});

test('shows a signature request on home when notifications are denied', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  const worker = await openPhone(site.worker);
  await worker.updateSettings({ areNotificationsDenied: true });

  await requestTbmSignatures(site);

  await expect(worker.getButton('Sign: TBM log')).toBeVisible();
  expect(await worker.getNotifications()).toEqual([]);
});

test("records the witness when attendees sign in turn on an administrator's phone", async ({
  openPhone,
}) => {
  const site = await createSiteWithWork([
    { name: 'Kim Minsu', phone: null },
    { name: 'Li Wei', phone: null },
  ]);
  await requestTbmSignatures(site);
  const admin = await openPhone(site.admin);
  await openLog(admin);
  await admin.pressButton('Sign on this phone');

  for (const name of ['Kim Minsu', 'Li Wei']) {
    await admin.pressButton(name);
    await expect(admin.getText('Witness: Lee Sujin')).toBeVisible();
    await confirmSignature(admin);
    await admin.pressButton('Next attendee');
  }

  await expect(admin.getText('Give the phone back to the administrator.')).toBeVisible();
  const witnessed = { signature: { witnessName: 'Lee Sujin' } };
  await expect.poll(() => readRequests(site)).toMatchObject([witnessed, witnessed]);
});

test('marks a signature late after a manual lock', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  await openLog(admin);
  await admin.pressButton('Submit and lock');
  await admin.pressButton('Lock', { exact: true });
  await expect(admin.getText('Pending · late')).toBeVisible();

  await worker.pressButton('Sign: TBM log');
  await confirmSignature(worker);

  await expect(admin.getText(/\d\d:\d\d · late/)).toBeVisible();
});

test('replaces an attendee during signing', async ({ openPhone }) => {
  const site = await createSiteWithWork(WORKERS);
  await requestTbmSignatures({ ...site, workers: site.workers.slice(0, 2) });
  const admin = await openPhone(site.admin);
  await openLog(admin);
  await admin.pressButton('Add or remove attendees');

  await chooseAttendees(admin, ['Park Jiho', 'Li Wei']);
  await admin.pressButton('Save');

  await expect(admin.getButton(/Li Wei.*Pending/)).toBeVisible();
  await expect(admin.getButton('Park Jiho')).toHaveCount(0);
});

test('shows an appended closing meeting and a deleted source in the log', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  await deleteDocument(site, site.assessment);
  const admin = await openPhone(site.admin);
  await openLog(admin);

  await admin.pressButton('Add a note');
  await admin.page.getByRole('radio', { name: 'Closing meeting' }).click();
  await admin.getField('Did the key control work?').fill('Guardrail held all day');
  await admin.pressButton('Save');

  await expect(admin.getText(/Closing meeting · /)).toBeVisible();
  await expect(admin.getText('Document no longer available')).toBeVisible();
  await expect(admin.getText('Fall from the slab edge')).toBeVisible();
});

test('creates an education record with a photo, after a cancelled confirmation', async ({
  openPhone,
}) => {
  const site = await createSiteWithWork();
  const admin = await openPhone(site.admin);
  await admin.pressButton('TBM and records');
  await admin.pressButton('Other');
  await admin.pressButton('Safety education');
  await admin.getField('Title').fill('Winter safety');
  await admin.getField('Location').fill('Training room');
  await admin.getField('Content').fill('Cold stress');
  await admin.pressButton('Start: Choose');
  await admin.pressButton('Done');
  await admin.page.getByRole('radio', { name: '60 min' }).click();
  await attachPhotos(admin);
  await admin.pressButton('Attendees: Choose');
  await chooseAttendees(admin, ['Kim Minsu']);
  await admin.pressButton('Done');
  await admin.pressButton('Request signatures');
  await admin.pressButton('Cancel');
  await admin.getField('Title').fill('Winter safety, part 2');

  await requestSignatures(admin);

  await expect(admin.getText('0 of 1 signed')).toBeVisible();
  await expect(admin.getButton('Photo 1')).toBeVisible();
  expect(await readRequests(site)).toMatchObject([
    { docKind: 'education', docTitle: 'Winter safety, part 2' },
  ]);
});

test('requests signatures on a risk assessment from the viewer', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await checkInWorkers(site, site.workers);
  const admin = await openPhone(site.admin);
  await admin.pressButton(/^\W*\d+ Documents/);
  await admin.pressButton('Tower 102 rebar assessment');

  await admin.pressButton('Request signatures');
  await admin.pressButton('Everyone on site');
  await requestSignatures(admin);

  await expect.poll(() => readRequests(site)).toMatchObject([{ docKind: 'riskAssessment' }]);
});

test("deletes one's own draft", async ({ openPhone }) => {
  const site = await createSiteWithWork();
  const admin = await openPhone(site.admin);
  await admin.pressButton('TBM and records');
  await admin.pressButton('Start');

  await admin.pressButton('Delete draft');
  await admin.pressButton('Delete', { exact: true });

  await expect(admin.getText('No records on this date')).toBeVisible();
});
