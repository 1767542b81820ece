import { createNewUser } from './support/accounts';
import { createSite } from './support/api';
import { expect, test } from './support/phone';

async function openWorkerDetail(openPhone) {
  const site = await createSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  await admin.pressButton('Members');
  await admin.pressButton('Kim Minsu');
  return { admin, worker };
}

async function confirmAction(admin, label) {
  await admin.pressButton(label);
  await admin.page.getByRole('dialog').getByRole('button', { name: label }).click();
  await expect(admin.page.getByRole('dialog')).toBeHidden();
}

test("removal ends a worker's access at once, and reinstatement restores it", async ({
  openPhone,
}) => {
  const { admin, worker } = await openWorkerDetail(openPhone);

  await confirmAction(admin, 'Remove from site');
  await expect(worker.getText('You are no longer a member of Hangang Block 2')).toBeVisible();
  await expect(worker.page.getByRole('heading', { name: 'Join site' })).toBeVisible();
  await confirmAction(admin, 'Reinstate');

  await expect(worker.page.getByRole('heading', { name: 'Kim Minsu' })).toBeVisible();
  await worker.waitUntilLoaded();
});

test('a promoted worker sees every member', async ({ openPhone }) => {
  const { admin, worker } = await openWorkerDetail(openPhone);

  await confirmAction(admin, 'Make administrator');

  await worker.pressButton('Members');
  await expect(worker.getButton('Lee Sujin')).toBeVisible();
});

test('a lost phone is signed out at once', async ({ openPhone }) => {
  const { admin, worker } = await openWorkerDetail(openPhone);

  await confirmAction(admin, 'Sign out a lost phone');

  await expect(worker.getText('You were signed out')).toBeVisible();
});

test('an administrator adds a worker who has no phone, and corrects the name', async ({
  openPhone,
}) => {
  const admin = await openPhone((await createSite()).admin);
  await admin.pressButton('Members');

  await admin.pressButton('Add by name');
  await admin.getField('Name').fill('Oh Byungok');
  await admin.page.getByRole('radio', { name: 'Agreed in writing' }).click();
  await admin.pressButton('Add member');
  await admin.pressButton('Oh Byungok');
  await admin.pressButton('Edit', { exact: true });
  await admin.getField('Name').fill('Oh Byunguk');
  await admin.pressButton('Save');

  await expect(admin.page.getByRole('heading', { name: 'Oh Byunguk' })).toBeVisible();
  await expect(admin.getText('Agreed on')).toBeVisible();
});

test("a worker's details lead to their check-in by an administrator", async ({ openPhone }) => {
  const admin = await openPhone((await createSite()).admin);
  await admin.pressButton('Members');
  await admin.pressButton('Kim Minsu');

  await admin.pressButton('Attendance record');

  await expect(admin.getButton('Check in for the worker')).toBeVisible();
});

test('a worker who was added by name signs in with the number that an administrator adds', async ({
  openPhone,
}) => {
  const site = await createSite([{ name: 'Oh Byungok', phone: null }]);
  const admin = await openPhone(site.admin);
  const { phone } = createNewUser();
  await admin.pressButton('Members');
  await admin.pressButton('Oh Byungok');

  await admin.pressButton('Add phone number');
  await admin.getField('Mobile number').fill(phone);
  await admin.pressButton('Save');
  await expect(admin.getText('Phone number added')).toBeVisible();

  const worker = await openPhone({ phone });
  await expect(worker.page.getByRole('heading', { name: 'Oh Byungok' })).toBeVisible();
});
