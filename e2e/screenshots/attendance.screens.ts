import {
  createInviteCode,
  createNewUser,
  enterInviteCode,
  LONG_PROFILE,
} from '../support/accounts';
import { createSite, getQrPayload, seededUsers } from '../support/api';
import { checkInByApi, decodeSiteCode, openBoard, pressRadio } from '../support/attendance';
import { chooseOldDate } from '../support/dates';
import { holdRequests } from '../support/network';
import { captureScreens, expect } from '../support/phone';

function createControls(phone) {
  const t = (key, options?) => phone.t(`attendance:${key}`, options);
  return {
    t,
    press: key => phone.pressButton(t(key)),
    choose: key => pressRadio(phone, t(key)),
    goBack: () => phone.pressButton(phone.t('back'), { exact: true }),
    /** Waits for the text of `key`, then saves the screen. */
    async capture(name, key) {
      await expect(phone.getText(t(key))).toBeVisible();
      await phone.saveScreenshot(`attendance-${name}`);
    },
  };
}

captureScreens('check-in and check-out', async openPhone => {
  const { worker, siteId } = await createSite([{ name: '김민수' }]);
  const phone = await openPhone(worker);
  // A form then reaches its invalid field before the capture.
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  const { press, choose, capture, goBack } = createControls(phone);
  await press('actions.checkIn');
  await capture('check-in', 'health.question');
  await choose('health.positive');
  await press('declaration.scan');
  await capture('check-in-invalid', 'health.noteLabel');
  await choose('phrases.dizzy');
  await capture('check-in-abnormal', 'health.noteLabel');
  await phone.updateSettings({ isCameraDenied: true });
  await press('declaration.scan');
  await capture('camera-denied', 'scanner.deniedTitle');
  await goBack();
  await phone.updateSettings({ isCameraDenied: false });
  await press('declaration.scan');
  await capture('scanner', 'scanner.instruction');
  await phone.page.evaluate(() => window.phoneControls.cameraErrors.emit());
  await capture('camera-failed', 'scanner.failedTitle');
  await phone.pressButton(phone.t('retry'));
  await phone.scanQrCode('https://example.com');
  await capture('scanner-wrong-code', 'scanner.wrongCodeHelp');
  await phone.scanQrCode(await getQrPayload(siteId, 11));
  await capture('refused', 'result.invalidCodeHelp');
  await phone.pressButton(phone.t('close'));
  await capture('home-in-review', 'home.inReview');
  await press('actions.checkIn');
  await choose('health.negative');
  await phone.scanQrCode(await getQrPayload(siteId));
  await capture('checked-in', 'result.checkIn.message');
  await phone.pressButton(phone.t('done'));
  await capture('home-on-site', 'status.onSite');
  await phone.updateSettings({ isAirplaneMode: true });
  await press('actions.checkOut');
  await choose('injury.positive');
  await choose('bodyParts.leftHand');
  await capture('check-out-injured', 'injury.partLabel');
  await choose('phrases.cut');
  await press('declaration.scan');
  await phone.scanQrCode(await getQrPayload(siteId));
  await capture('checked-out-pending', 'result.administratorsNotAlerted');
  await phone.pressButton(phone.t('done'));
  await capture('home-left-pending', 'actions.checkInAgain');
  await press('report.title');
  await press('report.submit');
  await capture('report-invalid', 'report.question');
  await choose('report.illness');
  await choose('phrases.chestPain');
  await capture('report', 'report.question');
  await press('report.submit');
  await capture('report-pending', 'report.saved');
  await phone.pressButton(phone.t('done'));
  await press('home.myRecord');
  await capture('own-day-pending', 'day.recordTitle');
});

captureScreens('check-in without consent', async openPhone => {
  const { worker } = await createSite([{ name: '김민수', healthConsentAt: null }]);
  const phone = await openPhone(worker);
  const { press, capture } = createControls(phone);
  await press('actions.checkIn');
  await capture('consent', 'actions.checkIn');
  await phone.pressButton(phone.t('profile:consent.decline'));
  await capture('consent-declined', 'declaration.declinedTitle');
});

captureScreens('board, site code and review', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  const { t, press, capture, goBack } = createControls(phone);
  await openBoard(phone);
  await capture('board', 'board.allCrews');
  await press('siteCode.title');
  await decodeSiteCode(phone);
  await capture('site-code', 'siteCode.instruction');
  await phone.pressButton(phone.t('close'));
  await phone.pressButton(t('review.count', { total: 1 }));
  await capture('review', 'review.accept');
  await press('review.accept');
  await capture('review-confirmation', 'review.acceptTitle');
  await phone.pressButton(phone.t('cancel'));
  await goBack();
  await phone.pressButton('Nguyễn Văn An');
  await capture('day-injured', 'day.recordTitle');
  await press('followUp.title');
  await capture('follow-up', 'followUp.label');
  await press('followUp.submit');
  await capture('follow-up-invalid', 'followUp.label');
  await goBack();
  await phone.pressButton(t('entry.correct'), { exact: true });
  await capture('correction', 'entry.checkInTime');
  await goBack();
  await goBack();
  await phone.getField(t('board.search')).fill('서재필');
  await phone.pressButton('서재필');
  await capture('day-manual-entry', 'history.title');
  await goBack();
  await phone.getField(t('board.search')).fill('김민수');
  await phone.pressButton('김민수');
  await capture('day-empty', 'day.noRecordTitle');
  await press('entry.checkIn');
  await press('entry.submit');
  await capture('manual-check-in-invalid', 'entry.checkInTime');
  await goBack();
  await goBack();
  await phone.getField(t('board.search')).fill('없는 이름');
  await capture('board-no-match', 'board.clearFilters');
});

captureScreens('board and site code of a new site', async openPhone => {
  const phone = await openPhone(createNewUser());
  const { press, capture } = createControls(phone);
  const failCodeRequests = await holdRequests(phone, '**/api/qr-payloads?*');
  await enterInviteCode(phone, await createInviteCode(await createSite([]), 'admin'));

  await openBoard(phone);
  // The toast that welcomes a new member names the site, and would cover the empty state.
  await expect(phone.page.getByText(/Hangang Block 2/).filter({ visible: true })).toHaveCount(0);
  await capture('board-empty', 'board.emptyTitle');
  await press('siteCode.title');
  await capture('site-code-loading', 'siteCode.instruction');
  await failCodeRequests();
  await capture('site-code-failed', 'siteCode.unavailableTitle');
  await phone.pressButton(phone.t('close'));

  const failBoardRequests = await holdRequests(phone, '**/api/attendance?*');
  await chooseOldDate(phone);
  await capture('board-loading', 'board.all');
  await failBoardRequests();
  await expect(phone.getText(phone.t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot('attendance-board-failed');
});

captureScreens('repeated scans of a worker with a long name', async openPhone => {
  const { admin, worker, siteId } = await createSite([LONG_PROFILE]);
  const expiredPayload = await getQrPayload(siteId, 11);
  for (let scanCount = 0; scanCount < 3; scanCount += 1) {
    await expect(checkInByApi(worker, expiredPayload)).rejects.toThrow('invalid_site_code');
  }
  const phone = await openPhone(admin);
  const { t, press, capture, goBack } = createControls(phone);

  await openBoard(phone);
  await capture('board-long-name', 'status.inReview');
  await phone.pressButton(t('review.count', { total: 3 }));
  await capture('review-repeats', 'review.accept');
  await press('review.accept');
  await press('review.accept');
  await capture('review-empty', 'review.emptyTitle');
  await goBack();

  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(LONG_PROFILE.name);
  await capture('day-offline', 'day.recordTitle');
});

captureScreens('own attendance on an old date', async openPhone => {
  const phone = await openPhone((await createSite()).worker);
  const { press, capture } = createControls(phone);
  await press('home.myRecord');
  await capture('own-day-empty', 'day.noRecordTitle');

  const failRequests = await holdRequests(phone, '**/api/attendance?*');
  await chooseOldDate(phone);
  await expect(phone.page.getByRole('progressbar', { name: phone.t('loading') })).toBeVisible();
  await phone.saveScreenshot('attendance-own-day-loading');
  await failRequests();
  await expect(phone.getText(phone.t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot('attendance-own-day-failed');
});
