import { createSite, getQrPayload } from '../support/api';
import { pressRadio } from '../support/attendance';
import { holdRequests } from '../support/network';
import { captureScreens, expect } from '../support/phone';

const EXPIRED_CODE_AGE_MINUTES = 11;

captureScreens('queue: pending, refused and empty', async openPhone => {
  const site = await createSite();
  const phone = await openPhone(site.worker);
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(phone.t('attendance:actions.checkIn'));
  await pressRadio(phone, phone.t('attendance:health.negative'));
  await phone.scanQrCode(await getQrPayload(site.siteId, EXPIRED_CODE_AGE_MINUTES));
  await phone.pressButton(phone.t('done'));
  await phone.pressButton(phone.t('pendingSync'));
  await phone.saveScreenshot('queue-pending');

  await phone.updateSettings({ isAirplaneMode: false });
  await expect(phone.getButton(phone.t('delete'))).toBeVisible();
  await phone.saveScreenshot('queue-refused');

  await phone.pressButton(phone.t('delete'));
  await phone.saveScreenshot('queue-dismiss');
  await phone.pressButton(phone.t('delete'));
  await expect(phone.getText(phone.t('queue:emptyTitle'))).toBeVisible();
  await phone.saveScreenshot('queue-empty');
});

captureScreens('first sync: loading and failed', async openPhone => {
  const [firstSite, secondSite] = [await createSite(), await createSite()];
  const phone = await openPhone(firstSite.admin);
  const failRequests = await holdRequests(phone, '**/api/sync?*');
  await phone.page.goto(
    `${process.env.PREVIEW_URL}/phone.html?phone=${encodeURIComponent(secondSite.admin.phone)}`,
  );
  await expect(phone.page.getByRole('progressbar', { name: phone.t('loading') })).toBeVisible();
  await phone.saveScreenshot('home-loading');

  await failRequests();
  await expect(phone.getText(phone.t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot('home-failed');
});

captureScreens('splash screen', async openPhone => {
  const phone = await openPhone();
  // Storage that never opens holds the app on its splash screen.
  await phone.page.addInitScript(() => (indexedDB.open = () => ({})));
  await phone.page.reload();
  await expect(phone.getText(phone.t('tagline'))).toBeVisible();
  await phone.saveScreenshot('splash');
});
