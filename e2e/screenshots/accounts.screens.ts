import {
  createInviteCode,
  createNewUser,
  enterInviteCode,
  requestVerificationCode,
  VERIFICATION_CODE,
} from '../support/accounts';
import { createSite, seededUsers } from '../support/api';
import { captureScreens, expect } from '../support/phone';

captureScreens('sign-in, join and profile', async openPhone => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.saveScreenshot('sign-in-phone');
  await phone.pressButton(t('auth:language'));
  await phone.saveScreenshot('sign-in-language');
  await phone.pressButton(t('close'));
  await phone.updateSettings({ isAirplaneMode: true });
  await requestVerificationCode(phone, createNewUser());
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('sign-in-offline');
  await phone.updateSettings({ isAirplaneMode: false });
  await phone.pressButton(t('retry'));
  await phone.getField(t('auth:code')).fill('4817');
  await phone.saveScreenshot('sign-in-code');
  await phone.getField(t('auth:code')).fill('481700');
  await expect(phone.getText(t('auth:errors.wrong_code'))).toBeVisible();
  await phone.saveScreenshot('sign-in-wrong-code');
  await phone.receiveSmsCode(VERIFICATION_CODE);
  await enterInviteCode(phone, 'WRK000');
  await expect(phone.getText(t('invites:errors.unknown_invite'))).toBeVisible();
  await phone.saveScreenshot('join-site-unknown-code');
  await enterInviteCode(phone, await createInviteCode(await createSite()));
  await expect(phone.getField(t('profile:name'))).toBeVisible();
  await phone.saveScreenshot('profile-new');
  await phone.getButton(t('profile:consent.decline')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('profile-consent');
  await phone.pressButton(t('save'), { exact: true });
  await expect(phone.getField(t('profile:name'))).toBeInViewport();
  await phone.saveScreenshot('profile-invalid');
});

captureScreens('worker settings', async openPhone => {
  const phone = await openPhone(seededUsers.presentWorker);
  const { t } = phone;
  await phone.pressButton(t('home:settings'));
  await phone.saveScreenshot('settings-worker');
  await phone.pressButton(t('settings:deletion.label'));
  await phone.saveScreenshot('settings-delete-account');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('settings:sites.title'));
  await phone.saveScreenshot('sites');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('settings:profile'));
  await phone.saveScreenshot('profile');
});

captureScreens('new site and invites', async openPhone => {
  const phone = await openPhone(createNewUser());
  const { t } = phone;
  await phone.saveScreenshot('join-site');
  await enterInviteCode(phone, await createInviteCode(await createSite([]), 'admin'));
  await expect(phone.getButton(t('profile:banner.title'))).toBeVisible();
  await phone.saveScreenshot('home-admin-new-site');
  await phone.pressButton(t('invites:bannerTitle'));
  await phone.saveScreenshot('invites-empty');
  await phone.pressButton(t('invites:create'));
  await phone.saveScreenshot('invites-new');
  await phone.pressButton(t('invites:roles.admin'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.pressButton(t('invites:create'));
  await phone.pressButton(t('invites:roles.worker'));
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await phone.saveScreenshot('invites');
});

captureScreens('members', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  const { t } = phone;
  await phone.pressButton(t('home:settings'));
  await phone.saveScreenshot('settings-admin');
  await phone.pressButton(t('members:title'));
  await phone.saveScreenshot('members');
  await phone.pressButton(t('members:add.title'));
  await phone.saveScreenshot('member-add');
  await phone.pressButton(t('back'));
  await phone.getField(t('members:search')).fill('최유나');
  await phone.pressButton('최유나');
  await phone.saveScreenshot('member-detail');
  await phone.getButton(t('members:actions.remove.label')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('member-actions');
  await phone.pressButton(t('members:actions.remove.label'));
  await phone.saveScreenshot('member-remove');
});
