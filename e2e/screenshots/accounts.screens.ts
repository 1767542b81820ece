import {
  createInviteCode,
  createNewUser,
  enterInviteCode,
  LONG_PROFILE,
  requestVerificationCode,
  VERIFICATION_CODE,
} from '../support/accounts';
import { createSite, seededUsers } from '../support/api';
import { holdRequests } from '../support/network';
import { captureScreens, expect } from '../support/phone';

captureScreens('sign-in, join and profile', async openPhone => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.saveScreenshot('sign-in-phone');
  await phone.pressButton(t('auth:language'));
  await phone.saveScreenshot('sign-in-language');
  await phone.pressButton(t('close'));
  await requestVerificationCode(phone, { phone: '02-123-4567' });
  await expect(phone.getText(t('auth:invalidPhone'))).toBeVisible();
  await phone.saveScreenshot('sign-in-invalid');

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
  await phone.pressButton(t('profile:consent.decline'));
  await phone.saveScreenshot('profile-consent-declined');
});

captureScreens('worker settings', async openPhone => {
  const phone = await openPhone(seededUsers.presentWorker);
  const { t } = phone;
  await phone.pressButton(t('home:settings'));
  await phone.saveScreenshot('settings-worker');
  await phone.pressButton(t('settings:profile'));
  await phone.saveScreenshot('profile');
  await phone.pressButton(t('profile:consent.withdraw'));
  await phone.saveScreenshot('profile-withdraw-consent');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('settings:signOut.label'), { exact: true });
  await phone.saveScreenshot('settings-sign-out');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('settings:deletion.label'));
  await phone.saveScreenshot('settings-delete-account');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('settings:sites.title'));
  await phone.saveScreenshot('sites');
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(t('settings:sites.leave', { site: '한강 2공구' }));
  await phone.pressButton(t('settings:sites.leaveConfirm'), { exact: true });
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('sites-leave-offline');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('settings:profile'));
  await phone.pressButton(t('save'), { exact: true });
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('profile-offline');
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
  await phone.pressButton(t('invites:revoke'));
  await phone.saveScreenshot('invites-revoke');
  await phone.pressButton(t('cancel'));
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(t('invites:create'));
  await phone.pressButton(t('invites:roles.worker'));
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('invites-offline');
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
  await phone.pressButton(t('members:add.submit'));
  await expect(phone.getText(t('validation.required'))).toBeVisible();
  await phone.saveScreenshot('member-add-invalid');
  await phone.pressButton(t('back'));
  await phone.getField(t('members:search')).fill('없는 이름');
  await phone.saveScreenshot('members-no-match');
  await phone.getField(t('members:search')).fill('최유나');
  await phone.pressButton('최유나');
  await expect(phone.page.locator('img:visible')).toHaveCount(2);
  await phone.saveScreenshot('member-detail');
  await phone.pressButton(t('edit'), { exact: true });
  await phone.saveScreenshot('member-edit');
  await phone.pressButton(t('back'));
  await phone.getButton(t('members:actions.remove.label')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('member-actions');
  await phone.pressButton(t('members:actions.remove.label'));
  await phone.saveScreenshot('member-remove');
});

captureScreens('settings screens before the first sync', async openPhone => {
  const phone = await openPhone(createNewUser());
  const { t } = phone;
  const failRequests = await holdRequests(phone, '**/api/sync?*');
  await enterInviteCode(phone, await createInviteCode(await createSite(), 'admin'));
  await expect(phone.page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await phone.pressButton(t('home:settings'));

  async function captureState(state) {
    const titleKeys = {
      profile: 'settings:profile',
      members: 'members:title',
      invites: 'invites:title',
      lists: 'lists:title',
    };
    for (const [name, titleKey] of Object.entries(titleKeys)) {
      await phone.pressButton(t(titleKey));
      await phone.saveScreenshot(`${name}-${state}`);
      await phone.pressButton(t('back'), { exact: true });
    }
  }

  await captureState('loading');
  await failRequests();
  await captureState('failed');
});

captureScreens('members with long names', async openPhone => {
  const phone = await openPhone(
    (await createSite([LONG_PROFILE, { name: '', phone: null }])).admin,
  );
  await phone.pressButton(phone.t('home:settings'));
  await phone.pressButton(phone.t('members:title'));
  await phone.saveScreenshot('members-long-names');
  await phone.pressButton(LONG_PROFILE.name);
  await phone.saveScreenshot('member-long-name');
  await phone.pressButton(phone.t('members:actions.remove.label'));
  await phone.pressButton(phone.t('members:actions.remove.label'));
  await phone.getText(phone.t('members:removedNotice')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('member-removed');
});
