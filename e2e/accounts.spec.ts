import {
  createInviteCode,
  createNewUser,
  enterInviteCode,
  requestVerificationCode,
  VERIFICATION_CODE,
} from './support/accounts';
import { callApiAs, createSite } from './support/api';
import { expect, test } from './support/phone';

test('acceptance 1: a new phone number with a valid code lands on Join site', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await requestVerificationCode(phone, createNewUser());

  await phone.getField('Verification code').pressSequentially(VERIFICATION_CODE);

  await expect(phone.page.getByRole('heading', { name: 'Join site' })).toBeVisible();
});

test("a member's code fills in from the SMS and opens their home", async ({ openPhone }) => {
  const { worker } = await createSite();
  const phone = await openPhone();
  await requestVerificationCode(phone, worker);
  await expect(phone.getText('Enter the code')).toBeVisible();

  await phone.receiveSmsCode(VERIFICATION_CODE);

  await expect(phone.page.getByRole('heading', { name: 'Kim Minsu' })).toBeVisible();
});

test('a worker joins with a shared code and completes the profile', async ({ openPhone }) => {
  const admin = await openPhone((await createSite([])).admin);
  await admin.pressButton('Invite your workers');
  await admin.pressButton('New code');
  await admin.pressButton('For workers');
  await admin.pressButton('Share');
  const [sharedText] = await admin.getLaunches();

  const worker = await openPhone(createNewUser());
  await enterInviteCode(worker, sharedText);
  await worker.getField('Name').fill('Choi Yuna');
  await worker.getField('Job category').selectOption('골조');
  await worker.getField('Job').selectOption('철근');
  await worker.pressButton('I agree');
  await worker.pressButton('Save');

  await expect(worker.page.getByRole('heading', { name: 'Choi Yuna' })).toBeVisible();
  await expect(admin.getText('1 joined')).toBeVisible();
  await admin.pressButton('Back');
  await admin.pressButton('Members');
  await admin.pressButton('Choi Yuna');
  await expect(admin.getText('Agreed on')).toBeVisible();
});

test('a revoked code is refused', async ({ openPhone }) => {
  const site = await createSite([]);
  const code = await createInviteCode(site);
  const admin = await openPhone(site.admin);
  await admin.pressButton('Invite your workers');
  await admin.pressButton(`Revoke ${code}`);
  await admin.pressButton('Revoke', { exact: true });
  await expect(admin.getText('No active codes')).toBeVisible();

  const worker = await openPhone(createNewUser());
  await enterInviteCode(worker, code);

  await expect(worker.getText('This code is no longer valid')).toBeVisible();
});

test('a new administrator is asked for a name on Admin home', async ({ openPhone }) => {
  const phone = await openPhone(createNewUser());
  await enterInviteCode(phone, await createInviteCode(await createSite(), 'admin'));

  await phone.pressButton('Add your name');
  await phone.getField('Name').fill('Jang Hyunwoo');
  await phone.pressButton('Save');

  await expect(phone.page.getByRole('heading', { name: 'Hangang Block 2' })).toBeVisible();
  await expect(phone.getButton('Add your name')).toBeHidden();
});

test('a worker joins a second site as administrator and switches back', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).worker);
  await phone.pressButton('Settings');
  await phone.pressButton('My sites');
  await phone.pressButton('Join another site');
  await enterInviteCode(phone, await createInviteCode(await createSite(), 'admin'));
  await expect(phone.getButton('Members')).toBeVisible();

  await phone.pressButton('Settings');
  await phone.pressButton('My sites');
  await phone.pressButton('Worker');

  await expect(phone.page.getByRole('heading', { name: 'Kim Minsu' })).toBeVisible();
});

test('a worker who leaves their only site lands on Join site', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).worker);
  await phone.pressButton('Settings');
  await phone.pressButton('My sites');

  await phone.pressButton('Leave Hangang Block 2');
  await phone.pressButton('Leave', { exact: true });

  await expect(phone.page.getByRole('heading', { name: 'Join site' })).toBeVisible();
});

test('a worker deletes their account', async ({ openPhone }) => {
  const { worker } = await createSite();
  const phone = await openPhone(worker);
  await phone.pressButton('Settings');

  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete permanently');

  await expect(phone.getText('Your account is deleted')).toBeVisible();
  await expect(phone.getText('You were signed out')).toBeHidden();
  expect((await callApiAs(worker, 'GET', '/account')).memberships).toEqual([]);
});
