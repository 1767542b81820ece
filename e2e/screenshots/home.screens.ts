import { LONG_PROFILE } from '../support/accounts';
import { createSite, seededUsers } from '../support/api';
import { captureScreens, expect } from '../support/phone';

captureScreens('admin home and alerts', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.saveScreenshot('home-admin');
  await phone.page.mouse.move(160, 400);
  await phone.page.mouse.wheel(0, 5000);
  await expect(phone.getButton(phone.t('alerts:title'))).not.toBeInViewport();
  await phone.saveScreenshot('home-admin-tiles');
  await phone.pressButton(phone.t('alerts:title'));
  await phone.saveScreenshot('alerts');
});

captureScreens('worker home, online and offline', async openPhone => {
  const phone = await openPhone(seededUsers.absentWorker);
  await phone.saveScreenshot('home-worker');
  await phone.updateSettings({ isAirplaneMode: true });
  await expect(phone.getText(phone.t('offlineSince', { time: '' }).split('·')[0])).toBeVisible();
  await phone.saveScreenshot('home-worker-offline');
});

captureScreens('empty site', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.saveScreenshot('home-admin-empty');
  await phone.updateSettings({ areNotificationsDenied: true });
  await phone.pressButton(phone.t('alerts:title'));
  await expect(phone.getText(phone.t('alerts:denied'))).toBeVisible();
  await phone.saveScreenshot('alerts-empty-denied');
});

captureScreens('worker home with a long name', async openPhone => {
  const phone = await openPhone((await createSite([LONG_PROFILE])).worker);
  await phone.saveScreenshot('home-worker-long-name');
});
