import { createSite } from './support/api';
import { expect, test } from './support/phone';
import { createSiteWithWork, requestTbmSignatures } from './support/signedDocuments';

async function openExportForm(openPhone, site) {
  const phone = await openPhone(site.admin);
  await phone.pressButton('Export records');
  await phone.pressButton('New export');
  return phone;
}

async function downloadExport(phone) {
  await phone.pressButton('Open', { exact: true });
  await expect.poll(() => phone.getLaunches()).toHaveLength(1);
  return fetch((await phone.getLaunches())[0]);
}

test("an administrator exports today's records as a PDF", async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const phone = await openExportForm(openPhone, site);

  await phone.pressButton('Create file');

  await expect
    .poll(() => phone.getNotifications(), { timeout: 60_000 })
    .toMatchObject([{ title: 'Your export is ready' }]);
  expect(await (await downloadExport(phone)).text()).toMatch(/^%PDF-/);
});

test('an administrator exports a spreadsheet with health notes', async ({ openPhone }) => {
  const phone = await openExportForm(openPhone, await createSite());

  await phone.getText('Last month').click();
  await phone.getText('Excel spreadsheet').click();
  await phone.getText('Include', { exact: true }).click();
  await phone.pressButton('Create file');

  expect((await downloadExport(phone)).headers.get('Content-Type')).toContain('spreadsheetml');
  await expect(phone.getText('Health notes')).toBeVisible();
});

test('an administrator deletes an export', async ({ openPhone }) => {
  const phone = await openExportForm(openPhone, await createSite());
  await phone.pressButton('Create file');

  await phone.pressButton('Delete');
  await expect(phone.getText('Delete this export?')).toBeVisible();
  await phone.pressButton('Delete');

  await expect(phone.getText('No exports yet')).toBeVisible();
});

test('the export form says that it needs a connection in airplane mode', async ({ openPhone }) => {
  const phone = await openExportForm(openPhone, await createSite());
  await phone.updateSettings({ isAirplaneMode: true });

  await phone.pressButton('Create file');

  await expect(phone.getText('This needs a connection')).toBeVisible();
});
