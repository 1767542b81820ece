import { createSite } from './support/api';
import {
  attachPdf,
  fillLicense,
  openCredentialForm,
  openMember,
  openProfile,
} from './support/credentials';
import { expect, test } from './support/phone';
import { PDF_FILE } from './support/photos';

async function saveExpiredLicense(phone) {
  await openProfile(phone);
  await openCredentialForm(phone, 'license');
  await fillLicense(phone, '2020-12-31');
  await phone.pressButton('Save');
  await expect(phone.getButton('Edit Operator licence')).toBeVisible();
}

test('acceptance 10: a past licence expiry shows a badge on the profile and the board', async ({
  openPhone,
}) => {
  const { admin, worker } = await createSite();
  const workerPhone = await openPhone(worker);

  await saveExpiredLicense(workerPhone);

  await expect(workerPhone.getText('Licence expired 31 Dec 2020')).toBeVisible();
  const adminPhone = await openPhone(admin);
  await adminPhone.pressButton(/Attendance$/);
  await expect(adminPhone.getButton(/Kim Minsu.*Licence expired/)).toBeVisible();
});

test("an administrator opens a worker's licence photo", async ({ openPhone }) => {
  const { admin, worker } = await createSite();
  await saveExpiredLicense(await openPhone(worker));
  const phone = await openPhone(admin);
  await openMember(phone, 'Kim Minsu');
  await expect(phone.getButton('Operator licence').locator('img')).toBeVisible();

  await phone.pressButton('Operator licence');

  await expect(phone.page.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1920,
  );
});

test("an administrator opens a worker's PDF certificate through a link", async ({ openPhone }) => {
  const { admin, worker } = await createSite();
  const workerPhone = await openPhone(worker);
  await openProfile(workerPhone);
  await openCredentialForm(workerPhone, 'certificate');
  await attachPdf(workerPhone);
  await workerPhone.pressButton('Save');
  await expect(workerPhone.getText('On file')).toBeVisible();
  const phone = await openPhone(admin);
  await openMember(phone, 'Kim Minsu');

  await phone.pressButton('Safety education certificate');

  await expect.poll(() => phone.getLaunches()).toHaveLength(1);
  const [url] = await phone.getLaunches();
  const response = await fetch(new URL(url, process.env.PREVIEW_URL));
  expect(Buffer.from(await response.arrayBuffer())).toEqual(PDF_FILE.buffer);
});

test('a worker deletes their licence', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).worker);
  await saveExpiredLicense(phone);
  await phone.pressButton('Edit Operator licence');

  await phone.pressButton('Delete');
  await expect(phone.getText('Delete this document?')).toBeVisible();
  await phone.pressButton('Delete');

  await expect(phone.getButton('Add Operator licence')).toBeVisible();
});

test('Worker home asks for the certificate until one is saved', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).worker);

  await phone.pressButton('Add your education certificate');
  await attachPdf(phone);
  await phone.pressButton('Save');

  await expect(phone.getButton('Check in')).toBeVisible();
  await expect(phone.getButton('Add your education certificate')).toBeHidden();
});

test('an administrator adds the licence of a worker with no phone', async ({ openPhone }) => {
  const { admin } = await createSite([{ name: 'Kim Minsu', phone: null }]);
  const phone = await openPhone(admin);
  await openMember(phone, 'Kim Minsu');

  await openCredentialForm(phone, 'license');
  await fillLicense(phone, '2099-12-31');
  await phone.pressButton('Save');

  await expect(phone.getText('Valid through 31 Dec 2099')).toBeVisible();
});
