import { callApiAs, createSession, createSite } from './support/api';
import { expect, test } from './support/phone';
import { attachPhotos } from './support/photos';

async function openFilledForm(openPhone, admin) {
  const phone = await openPhone(admin);
  await phone.pressButton('Findings');
  await phone.pressButton('New finding');
  await phone.getField('Hazard').fill('Floor opening has no cover');
  await phone.getField('Location').fill('Tower 102, 5F');
  return phone;
}

async function readFindings({ siteId, admin }) {
  return (await callApiAs(admin, 'GET', `/sync?siteId=${siteId}`)).records.finding ?? [];
}

test('acceptance 12: a 6th photo is refused with a limit message', async ({ openPhone }) => {
  const phone = await openFilledForm(openPhone, (await createSite()).admin);
  await attachPhotos(phone, 5);

  await phone.pressButton('Add a photo');

  await expect(phone.getText('You can add up to 5 photos.')).toBeVisible();
  await expect(phone.getText('5/5')).toBeVisible();
  await expect(phone.getButton('Choose from gallery')).toHaveCount(0);
});

test('a finding with five photos, made offline before a restart, arrives once and whole', async ({
  openPhone,
}) => {
  const site = await createSite();
  const phone = await openFilledForm(openPhone, site.admin);
  await phone.updateSettings({ isAirplaneMode: true });
  await attachPhotos(phone, 5);
  await phone.pressButton('Save finding');
  await expect(phone.getButton(/Floor opening.*Pending sync/)).toBeVisible();

  await phone.restartApp();
  await phone.pressButton('Findings');
  await expect(phone.getButton(/Floor opening.*Pending sync/)).toBeVisible();
  await phone.updateSettings({ isAirplaneMode: false });

  await expect(phone.getText('Pending sync')).toHaveCount(0);
  await expect(phone.getText('All 1')).toBeVisible();
  const findings = await readFindings(site);
  expect(findings).toMatchObject([
    { hazard: 'Floor opening has no cover', location: 'Tower 102, 5F' },
  ]);
  const headers = { Authorization: `Bearer ${(await createSession(site.admin.phone)).token}` };
  const photos = await Promise.all(
    findings[0].photoIds.map(async id => {
      const response = await fetch(`${process.env.API_URL}/files/${id}`, { headers });
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
      return Buffer.from(await response.arrayBuffer()).toString('base64');
    }),
  );
  expect(new Set(photos).size).toBe(5);
});

test('a draft is restored after the process dies while the camera is open', async ({
  openPhone,
}) => {
  const phone = await openFilledForm(openPhone, (await createSite()).admin);
  await attachPhotos(phone, 2);
  await phone.pressButton('Add a photo');
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.pressButton('Take a photo')]);

  await phone.restartApp();
  await phone.pressButton('Findings');
  await phone.pressButton('Continue draft');

  await expect(phone.getField('Hazard')).toHaveValue('Floor opening has no cover');
  await expect(phone.getButton('Photo 2', { exact: true }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    1920,
  );
});

test('an administrator resolves a finding with an after photo', async ({ openPhone }) => {
  const site = await createSite();
  const phone = await openFilledForm(openPhone, site.admin);
  await attachPhotos(phone);
  await phone.pressButton('Save finding');
  await phone.pressButton('Floor opening');

  await phone.pressButton('Resolve', { exact: true });
  await phone.getField('How it was fixed').fill('Cover bolted down');
  await attachPhotos(phone);
  await phone.pressButton('Mark as resolved');

  await expect
    .poll(() => readFindings(site))
    .toMatchObject([
      { status: 'resolved', resolution: 'Cover bolted down', afterPhotoIds: [expect.any(String)] },
    ]);
});

test('an administrator deletes their own finding', async ({ openPhone }) => {
  const phone = await openFilledForm(openPhone, (await createSite()).admin);
  await attachPhotos(phone);
  await phone.pressButton('Save finding');
  await phone.pressButton('Floor opening');

  await phone.pressButton('Delete');
  await expect(phone.getText('Delete this finding?')).toBeVisible();
  await phone.pressButton('Delete');

  await expect(phone.getText('No findings')).toBeVisible();
});

test('a double tap zooms a photo in the viewer', async ({ openPhone }) => {
  const phone = await openFilledForm(openPhone, (await createSite()).admin);
  await attachPhotos(phone);
  await phone.pressButton(/^Photo 1/);
  const photo = phone.page.getByRole('dialog').locator('img');
  const { x, y, width, height } = await photo.boundingBox();

  await phone.page.mouse.dblclick(x + width / 2, y + height / 2);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width * 2.5);
});
