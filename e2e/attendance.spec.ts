import { callApiAs, createSite, getQrPayload } from './support/api';
import { checkInByApi, decodeSiteCode, openBoard, pressRadio } from './support/attendance';
import { expect, test } from './support/phone';

async function listAttendance({ admin, siteId }) {
  return (await callApiAs(admin, 'GET', `/sync?siteId=${siteId}`)).records.attendance ?? [];
}

async function scanNormalCheckIn(worker, qrPayload) {
  await worker.pressButton('Check in');
  await pressRadio(worker, 'Normal');
  await worker.scanQrCode(qrPayload);
}

test('acceptance 4: abnormal health needs a note, and then flags the board', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  await admin.pressButton('Site code');
  const qrPayload = await decodeSiteCode(admin);
  await admin.pressButton('Close');
  await openBoard(admin);

  await worker.pressButton('Check in');
  await pressRadio(worker, 'Abnormal');
  await worker.pressButton('Scan site code');
  await expect(worker.getText('write at least 5 characters')).toBeVisible();
  await worker.getField('What is wrong?').fill('Dizzy since this morning');
  await worker.pressButton('Scan site code');
  await worker.scanQrCode(qrPayload);

  await expect(worker.getText('See an administrator before starting work')).toBeVisible();
  await expect(admin.getButton('Kim Minsu')).toContainText(/On site.*Abnormal health/);
});

test('acceptance 5: an injured check-out is stored and alerts the administrator', async ({
  openPhone,
}) => {
  const site = await createSite();
  await checkInByApi(site.worker);
  const [admin, worker] = await Promise.all([
    openPhone(site.admin),
    openPhone(site.worker, { language: 'vi' }),
  ]);

  await worker.pressButton(worker.t('attendance:actions.checkOut'));
  await pressRadio(worker, worker.t('attendance:injury.positive'));
  await pressRadio(worker, worker.t('attendance:bodyParts.leftHand'));
  await pressRadio(worker, worker.t('attendance:phrases.cut'));
  await worker.pressButton(worker.t('attendance:declaration.scan'));
  await worker.scanQrCode(await getQrPayload(site.siteId));

  await expect
    .poll(() => admin.getNotifications())
    .toMatchObject([{ body: 'Check on Kim Minsu now.' }]);
  expect(await listAttendance(site)).toMatchObject([
    { injured: true, injuryPart: 'leftHand', injuryNote: 'Tôi bị đứt da' },
  ]);
  await admin.pressNotification((await admin.getNotifications())[0]);
  await expect(admin.getText('Injured: Left hand · I was cut')).toBeVisible();
});

test('acceptance 6: an old code is invalid, and the administrator can accept the scan', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);

  await scanNormalCheckIn(worker, await getQrPayload(site.siteId, 11));

  await expect(worker.page.getByRole('heading', { name: 'Invalid site code' })).toBeVisible();
  await worker.pressButton('Close');
  await expect(worker.getText('In review')).toBeVisible();
  await expect(worker.getText('Not accepted · 1')).toBeHidden();
  await openBoard(admin);
  await admin.pressButton('Refused scans to review: 1');
  await admin.pressButton('Accept');
  await admin.page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(worker.getText('On site')).toBeVisible();
});

test('a second scan after an old code leaves nothing refused', async ({ openPhone }) => {
  const site = await createSite();
  const worker = await openPhone(site.worker);
  await scanNormalCheckIn(worker, await getQrPayload(site.siteId, 11));

  await worker.pressButton('Scan again');
  await worker.scanQrCode(await getQrPayload(site.siteId));
  await worker.pressButton('Done');

  await expect(worker.getText('On site')).toBeVisible();
  await expect(worker.getText(/not accepted/i)).toBeHidden();
});

test('acceptance 9: an offline check-in is pending, survives a restart and uploads once', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  await openBoard(admin);
  await worker.updateSettings({ isAirplaneMode: true });

  await scanNormalCheckIn(worker, await getQrPayload(site.siteId));
  await expect(worker.getText('Pending sync')).toBeVisible();
  await worker.restartApp();
  await expect(worker.getText('Pending sync · 1')).toBeVisible();
  expect(await listAttendance(site)).toEqual([]);
  await worker.updateSettings({ isAirplaneMode: false });

  await expect(admin.getButton('Kim Minsu')).toContainText('On site');
  await expect(worker.getText('Pending sync')).toBeHidden();
  expect(await listAttendance(site)).toHaveLength(1);
});

test('the site code rotates with no connection, hours after a restart', async ({ openPhone }) => {
  const site = await createSite();
  const admin = await openPhone(site.admin);
  await admin.pressButton('Site code');
  await decodeSiteCode(admin);
  await admin.updateSettings({ isAirplaneMode: true });
  const { items } = await callApiAs(site.admin, 'GET', `/qr-payloads?siteId=${site.siteId}`);
  const laterCode = items[20 * 12];

  await admin.page.clock.setFixedTime(Date.parse(laterCode.validFrom) + 60_000);
  await admin.restartApp();
  await admin.pressButton('Site code');

  expect(await decodeSiteCode(admin)).toBe(laterCode.payload);
});

test('an administrator checks a worker in and out, and corrects the record', async ({
  openPhone,
}) => {
  const site = await createSite();
  const admin = await openPhone(site.admin);
  await openBoard(admin);
  await admin.pressButton('Kim Minsu');

  for (const [action, answer] of [
    ['Check in for the worker', 'Normal'],
    ['Check out for the worker', 'No'],
  ]) {
    await admin.pressButton(action);
    await pressRadio(admin, answer);
    await pressRadio(admin, 'No usable phone');
    await admin.pressButton('Save record');
  }
  await admin.pressButton('Correct');
  await admin.pressButton('Remove the check-out');
  await admin.getField('Reason').fill('Wrong worker');
  await admin.pressButton('Save record');

  await expect(admin.getText('Checked in by Lee Sujin')).toBeVisible();
  await expect(admin.getText(/Reason: Wrong worker\s+Before: .*Out .*Not injured/)).toBeVisible();
  expect(await listAttendance(site)).toMatchObject([
    { healthStatus: 'normal', checkOutAt: null, injured: null },
  ]);
});

test('a worker reports an illness offline, and sees the follow-up', async ({ openPhone }) => {
  const site = await createSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  await worker.updateSettings({ isAirplaneMode: true });
  await worker.pressButton('Report illness or injury');
  await pressRadio(worker, 'Unwell');
  await pressRadio(worker, 'I have a fever');
  await worker.pressButton('Tell the administrators');
  await expect(worker.getText('have not been alerted yet')).toBeVisible();
  await worker.updateSettings({ isAirplaneMode: false });
  await expect(worker.getText('The administrators have been alerted.')).toBeVisible();

  await admin.pressButton('Unwell or hurt 1');
  await admin.pressButton('Kim Minsu');
  await admin.pressButton('Record follow-up');
  await admin.getField('What was done?').fill('Sent to the clinic');
  await admin.pressButton('Save follow-up');

  await worker.pressButton('Done');
  await worker.pressButton('My attendance');
  await expect(worker.getText('Sent to the clinic')).toBeVisible();
});

test('a worker consents and checks in while offline', async ({ openPhone }) => {
  const site = await createSite([
    { name: 'Kim Minsu', healthConsentAt: null, healthConsentVersion: null },
  ]);
  const worker = await openPhone(site.worker);
  await worker.updateSettings({ isAirplaneMode: true });

  await worker.pressButton('Check in');
  await worker.pressButton('I agree');
  await pressRadio(worker, 'Normal');
  await worker.scanQrCode(await getQrPayload(site.siteId));
  await expect(worker.getText('Pending sync')).toBeVisible();
  await worker.updateSettings({ isAirplaneMode: false });

  await expect.poll(() => listAttendance(site)).toMatchObject([{ healthStatus: 'normal' }]);
});
