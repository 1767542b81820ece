import { LONG_PROFILE } from '../support/accounts';
import { callApiAs, createSite, seededUsers } from '../support/api';
import { captureScreens, expect } from '../support/phone';

captureScreens('needs attention', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.pressButton(phone.t('attention:title'));
  await phone.saveScreenshot('attention');
  await phone.getText(phone.t('attention:categories.noCheckOut')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('attention-scrolled');
  await phone.pressButton(new RegExp(phone.t('attention:showAll', { total: '\\d+' })));
  await phone.saveScreenshot('attention-category');
  await phone.getField(phone.t('attention:search')).fill('없는 이름');
  await expect(phone.getText(phone.t('noMatchesTitle'))).toBeVisible();
  await phone.saveScreenshot('attention-category-no-match');
});

captureScreens('needs attention, offline with a long name', async openPhone => {
  const phone = await openPhone((await createSite([LONG_PROFILE])).admin);
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(phone.t('attention:title'));
  await expect(phone.getText(phone.t('offlineSince', { time: '' }).split('·')[0])).toBeVisible();
  await phone.saveScreenshot('attention-offline-long-name');
});

captureScreens('nothing needs attention', async openPhone => {
  const { admin, worker } = await createSite();
  const phone = await openPhone(admin);
  await phone.pressButton(phone.t('attention:title'));
  await callApiAs(admin, 'POST', `/members/${worker.membershipId}/remove`);
  await expect(phone.getText(phone.t('attention:emptyTitle'))).toBeVisible();
  await phone.saveScreenshot('attention-empty');
});
