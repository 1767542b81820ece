import { LONG_PROFILE } from '../support/accounts';
import { createSite, seededUsers } from '../support/api';
import { checkInByApi } from '../support/attendance';
import { holdRequests } from '../support/network';
import { captureScreens, expect } from '../support/phone';
import { createOccupiedSite, endRollCall, startRollCall } from '../support/rollCall';

captureScreens('roll call, from the start to the end', async openPhone => {
  const site = await createOccupiedSite();
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);
  const { t } = admin;
  await admin.pressButton(t('rollCall:title'));
  await admin.saveScreenshot('roll-call-history-empty');
  await admin.pressButton(t('rollCall:start.real.button'));
  await admin.saveScreenshot('roll-call-start-dialog');
  await admin.pressButton(t('cancel'));
  await admin.pressButton(t('back'));

  await admin.updateSettings({ isAirplaneMode: true });
  await startRollCall(admin, 'real');
  await expect(admin.getText(t('pendingSync'))).toBeVisible();
  await admin.saveScreenshot('roll-call-board-offline');
  await admin.updateSettings({ isAirplaneMode: false });

  await expect(worker.getButton(t('rollCall:answer.safe'))).toBeVisible();
  await worker.saveScreenshot('roll-call-answer');
  await worker.pressButton(t('rollCall:answer.safe'));
  await expect(worker.getText(t('rollCall:answer.safeTitle'))).toBeVisible();
  await worker.saveScreenshot('roll-call-answer-safe');
  await worker.updateSettings({ isAirplaneMode: true });
  await worker.pressButton(t('rollCall:answer.needsHelp'));
  await expect(worker.getText(t('rollCall:answer.undeliveredTitle'))).toBeVisible();
  await worker.saveScreenshot('roll-call-answer-offline');
  await worker.updateSettings({ isAirplaneMode: false });
  await expect(worker.getText(t('rollCall:answer.helpTitle'))).toBeVisible();
  await worker.saveScreenshot('roll-call-answer-help');
  await worker.pressButton(t('back'));
  await worker.saveScreenshot('roll-call-worker-home');

  await admin.pressButton(t('rollCall:board.markSafe', { name: 'Park Jiho' }));
  await expect(admin.getText(`${t('rollCall:group.needsHelp')} · 1`)).toBeVisible();
  await admin.saveScreenshot('roll-call-board');
  await admin.pressButton(t('rollCall:board.markSafe', { name: 'Kim Minsu' }));
  await admin.saveScreenshot('roll-call-clear-help-dialog');
  await admin.pressButton(t('cancel'));
  await admin.page.getByRole('radio', { name: t('rollCall:group.unknown') }).click();
  await admin.saveScreenshot('roll-call-board-unknown');
  await admin.getField(t('rollCall:board.search')).fill('없는 이름');
  await admin.saveScreenshot('roll-call-board-search');
  await admin.pressButton(t('rollCall:end.button'));
  await admin.saveScreenshot('roll-call-end-dialog');
  await admin.pressButton(t('cancel'));
  await admin.pressButton(t('back'));
  await admin.pressButton(t('back'));
  await admin.getButton(t('home:settings')).scrollIntoViewIfNeeded();
  await admin.saveScreenshot('roll-call-admin-home');
});

captureScreens('roll call history', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.pressButton(phone.t('rollCall:title'));
  await phone.saveScreenshot('roll-call-history');
  await phone.pressButton(phone.t('rollCall:kind.drill'));
  await phone.saveScreenshot('roll-call-result');
});

captureScreens('drill with a long name', async openPhone => {
  const site = await createSite([LONG_PROFILE]);
  await checkInByApi(site.worker);
  const [admin, worker] = await Promise.all([openPhone(site.admin), openPhone(site.worker)]);

  await startRollCall(admin, 'drill');
  await admin.saveScreenshot('roll-call-drill-board');
  await expect(worker.getButton(worker.t('rollCall:answer.safe'))).toBeVisible();
  await worker.saveScreenshot('roll-call-drill-answer');
  await endRollCall(admin);
  await expect(worker.getText(worker.t('rollCall:answer.endedTitle'))).toBeVisible();
  await worker.saveScreenshot('roll-call-answer-ended');
});

captureScreens('roll call from before the snapshot', async openPhone => {
  const phone = await openPhone();
  const { page, t } = phone;
  await page.route('**/api/sync?*', async route => {
    const json = await (await route.fetch()).json();
    delete json.records.rollCallEntry;
    for (const rollCall of json.records.rollCall ?? []) {
      Object.assign(rollCall, {
        startedAt: '2020-01-06T05:00:00Z',
        endedAt: '2020-01-06T05:08:00Z',
      });
    }
    await route.fulfill({ json });
  });
  const failRequests = await holdRequests(phone, '**/api/roll-calls/*/entries');
  await page.goto(`${process.env.PREVIEW_URL}/phone.html?phone=${seededUsers.admin.phone}`);
  await phone.pressButton(t('rollCall:title'));

  await phone.pressButton(t('rollCall:kind.drill'));
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await phone.saveScreenshot('roll-call-board-loading');

  await failRequests();
  await expect(phone.getText(t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot('roll-call-board-failed');
});
