import { createSite } from './support/api';
import { expect, test } from './support/phone';
import { fillStopWorkForm } from './support/stopWork';

const DESCRIPTION = 'Guardrail removed at the east edge';
const LOCATION = 'Tower 102, 5F';

async function openRequestFromInbox(admin) {
  await admin.pressButton('Stop-work 1');
  await admin.pressButton(DESCRIPTION);
}

function getLoadedPhotos(phone) {
  return phone.page.getByRole('button', { name: /^Photo \d/ }).locator('img');
}

test('acceptance 8: a request with 2 photos shows as sent, and resolving needs a response', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [worker, admin] = await Promise.all([openPhone(site.worker), openPhone(site.admin)]);

  await fillStopWorkForm(worker, DESCRIPTION, LOCATION);
  await worker.pressButton('Send request');

  await admin.pressButton('Stop-work 1');
  await expect(admin.getButton(DESCRIPTION)).toContainText('Sent');
  await admin.pressButton(DESCRIPTION);
  await expect(getLoadedPhotos(admin)).toHaveCount(2);

  await admin.pressButton('Acknowledge', { exact: true });
  await admin.pressButton('Resolve', { exact: true });
  await expect(admin.getText('Write a response first')).toBeVisible();
  await expect(worker.getText('An administrator has seen it')).toBeVisible();

  await admin.getField('Response').fill('Guardrail reinstalled');
  await admin.pressButton('Resolve', { exact: true });
  await expect(admin.getText('Resolve this request?')).toBeVisible();
  await admin.pressButton('Resolve', { exact: true });
  await expect(worker.getText('Read the response')).toBeVisible();
  await expect(worker.getText('Guardrail reinstalled')).toBeVisible();
});

test('the text of a request reaches the administrator while its photos are uploading', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [worker, admin] = await Promise.all([openPhone(site.worker), openPhone(site.admin)]);
  let releaseUploads;
  const uploadRelease = new Promise(resolve => (releaseUploads = resolve));
  await worker.page.route('**/files', route => uploadRelease.then(() => route.continue()));

  await fillStopWorkForm(worker, DESCRIPTION, LOCATION);
  await worker.pressButton('Send request');

  await openRequestFromInbox(admin);
  await expect(admin.page.getByText('On its way')).toHaveCount(2);
  releaseUploads();
  await expect(getLoadedPhotos(admin)).toHaveCount(2);
});

test('an offline request offers calls, survives a restart and arrives once', async ({
  openPhone,
}) => {
  const site = await createSite();
  const [worker, admin] = await Promise.all([openPhone(site.worker), openPhone(site.admin)]);
  await worker.updateSettings({ isAirplaneMode: true });

  await fillStopWorkForm(worker, DESCRIPTION, LOCATION);
  await worker.pressButton('Send request');
  await expect(worker.getText('Not delivered yet', { exact: true })).toBeVisible();
  await worker.pressButton('Call 119');
  await worker.pressButton('Call administrator');
  expect(await worker.getLaunches()).toEqual(['tel:119', `tel:${site.admin.phone}`]);

  await worker.restartApp();
  await expect(worker.getText(`Not delivered yet · ${LOCATION}`)).toBeVisible();
  await worker.updateSettings({ isAirplaneMode: false });

  await expect(worker.getText(`Sent · ${LOCATION}`)).toBeVisible();
  await openRequestFromInbox(admin);
  await expect(getLoadedPhotos(admin)).toHaveCount(2);
  expect(await admin.getNotifications()).toMatchObject([{ title: 'Stop-work request' }]);
});
