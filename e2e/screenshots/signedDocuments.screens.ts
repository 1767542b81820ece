import { callApiAs, createSite, seededUsers } from '../support/api';
import { captureOlderDate } from '../support/loadStates';
import { holdRequests } from '../support/network';
import { captureScreens, expect } from '../support/phone';
import {
  checkInWorkers,
  confirmSignature,
  createSiteWithWork,
  drawSignature,
  requestTbmSignatures,
} from '../support/signedDocuments';

captureScreens('TBM list and log', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  const { t } = phone;
  await phone.pressButton(t('signedDocuments:title'));
  await phone.saveScreenshot('tbm-list');
  await phone.pressButton(t('signedDocuments:statuses.signing'));
  await phone.saveScreenshot('tbm-log');
  await phone.getText(t('signedDocuments:details')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('tbm-log-scrolled');
  await phone.pressButton(t('signedDocuments:changeAttendees'));
  await phone.saveScreenshot('tbm-attendee-picker');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signedDocuments:allAttendees', { attendeeCount: 12 }));
  await phone.saveScreenshot('tbm-attendees');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signedDocuments:submitAndLock'));
  await phone.saveScreenshot('tbm-lock');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('signedDocuments:handOver'));
  await phone.saveScreenshot('tbm-hand-over');
  await phone.pressButton(t('signatures:pending'));
  await phone.saveScreenshot('signature-witnessed');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signedDocuments:statuses.locked'));
  await phone.saveScreenshot('tbm-log-locked');
  await phone.pressButton('이수진');
  await expect(phone.page.locator('img').last()).toBeAttached();
  await phone.saveScreenshot('signature-stored');
});

captureScreens('TBM editor and meeting form', async openPhone => {
  const site = await createSiteWithWork();
  await checkInWorkers(site, site.workers);
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.pressButton(t('signedDocuments:title'));
  await phone.saveScreenshot('tbm-list-empty');
  await phone.pressButton(t('signedDocuments:startTbm'));
  await expect(phone.getButton(t('signedDocuments:requestSignatures'))).toBeVisible();
  await phone.saveScreenshot('tbm-editor');
  await phone.pressButton(t('signedDocuments:ministryFields'));
  await phone.page
    .getByRole('radio', { name: t('signatures:controlNotApplied') })
    .first()
    .click();
  await phone.saveScreenshot('tbm-editor-ministry-fields');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signedDocuments:otherRecord'));
  await phone.saveScreenshot('meeting-kinds');
  await phone.pressButton(t('signatures:kinds.education'));
  await phone.pressButton(t('signedDocuments:requestSignatures'));
  await phone.saveScreenshot('meeting-form-invalid');
});

captureScreens('signing', async openPhone => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const phone = await openPhone(site.worker);
  const { t } = phone;
  await phone.saveScreenshot('signature-home');
  await phone.pressButton(`${t('signatures:sign')}:`);
  await phone.pressButton(t('signatures:confirmSignature'));
  await phone.saveScreenshot('signature-empty');
  await drawSignature(phone);
  await phone.saveScreenshot('signature');
  await phone.pressButton(t('signatures:readWholeLog'));
  await phone.saveScreenshot('signature-document');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signatures:confirmSignature'));
  await expect(phone.getButton(t('done'), { exact: true })).toBeVisible();
  await phone.saveScreenshot('signature-confirmation');
  await phone.pressButton(t('done'), { exact: true });
  await phone.pressButton(t('home:settings'));
  await phone.pressButton(t('signatures:historyTitle'));
  await phone.saveScreenshot('signature-history');
  await phone.pressButton(t('signatures:previousMonth'));
  await expect(phone.getText(t('signatures:historyEmptyTitle'))).toBeVisible();
  await phone.saveScreenshot('signature-history-empty');
  const failRequests = await holdRequests(phone, '**/signature-requests/own?*');
  await phone.pressButton(t('signatures:previousMonth'));
  await expect(phone.page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await phone.saveScreenshot('signature-history-loading');
  await failRequests();
  await expect(phone.getText(t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot('signature-history-failed');
});

captureScreens('TBM list of an older date', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(phone.t('signedDocuments:title'));
  await captureOlderDate(phone, '/signed-documents', 'tbm-list');
});

captureScreens('TBM request with long names', async openPhone => {
  const site = await createSiteWithWork([
    { name: 'Абдурахмонов Шохрухбек Улугбекович', crew: '주식회사 대한종합건설산업개발' },
    { name: 'Nguyễn Thị Phương Thảo Nguyên' },
  ]);
  await checkInWorkers(site, site.workers);
  const [worker] = site.workers;
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.pressButton(t('signedDocuments:title'));
  await phone.pressButton(t('signedDocuments:newTbm'));
  await phone.saveScreenshot('tbm-work-picker');
  await phone.pressButton(t('signedDocuments:noTbm'));
  await phone.pressButton(t('signedDocuments:chooseKeyHazard'));
  await phone.saveScreenshot('tbm-key-hazard');
  await phone.pressButton(t('back'));
  await phone.pressButton(`${t('signatures:fields.leader')}:`);
  await phone.saveScreenshot('tbm-leader-picker');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('signedDocuments:everyoneOnSite', { onSiteCount: 2 }));
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(t('signedDocuments:requestSignatures'));
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('tbm-editor-offline');
  await phone.updateSettings({ isAirplaneMode: false });
  await phone.pressButton(t('signedDocuments:requestSignatures'));
  await expect(phone.getText(t('signedDocuments:requestTitle'))).toBeVisible();
  await phone.saveScreenshot('tbm-request');
  await phone.pressButton(t('signedDocuments:sendRequest'));

  await phone.pressButton(t('signedDocuments:remind', { pendingCount: 2 }));
  await phone.saveScreenshot('tbm-remind');
  await phone.pressButton(t('cancel'));
  await phone.pressButton(t('signedDocuments:addNote'));
  await phone.pressButton(t('save'));
  await phone.saveScreenshot('tbm-note-invalid');
  await phone.pressButton(t('back'));
  await phone.pressButton('Абдурахмонов');
  await phone.saveScreenshot('signature-witnessed-long-name');
  await confirmSignature(phone);
  await phone.pressButton(t('signatures:nextAttendee'));
  await phone.getText(t('signedDocuments:leaderSignature')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('tbm-log-long-names');

  const workerPhone = await openPhone(worker);
  await workerPhone.pressButton(t('home:settings'));
  await workerPhone.pressButton(t('signatures:historyTitle'));
  await workerPhone.pressButton(t('signatures:kinds.tbm'));
  await workerPhone.saveScreenshot('signature-witnessed-own');
});

captureScreens('signing offline', async openPhone => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const phone = await openPhone(site.worker);
  const { t } = phone;
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(`${t('signatures:sign')}:`);
  await confirmSignature(phone);
  await expect(phone.getText(t('pendingSyncHelp'))).toBeVisible();
  await phone.saveScreenshot('signature-confirmation-offline');
  await phone.pressButton(t('done'), { exact: true });
  await phone.pressButton(t('home:settings'));
  await phone.pressButton(t('signatures:historyTitle'));
  await expect(phone.getText(t('signatures:historyIncomplete'))).toBeVisible();
  await phone.saveScreenshot('signature-history-offline');
});

captureScreens('TBM with no work', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(phone.t('signedDocuments:title'));
  await phone.pressButton(phone.t('signedDocuments:newTbm'));
  await phone.saveScreenshot('tbm-work-picker-empty');
});

captureScreens('risk assessment request', async openPhone => {
  const site = await createSiteWithWork();
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.pressButton(new RegExp(`^\\d+ ${t('webDocuments:title')}$`));
  await phone.pressButton(site.assessment.title);
  await phone.saveScreenshot('assessment-request');
  await phone.pressButton(t('signedDocuments:requestSignatures'));
  await expect(phone.getText(t('signedDocuments:statuses.draft'))).toBeVisible();
  await phone.saveScreenshot('assessment-editor');
});

captureScreens('education record with long text', async openPhone => {
  const site = await createSite();
  await checkInWorkers(site, site.workers);
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.pressButton(t('signedDocuments:title'));
  await phone.pressButton(t('signedDocuments:otherRecord'));
  await phone.pressButton(t('signatures:kinds.education'));
  await phone
    .getField(t('signatures:fields.title'))
    .fill('동절기 한랭질환 예방과 밀폐공간 갈탄 양생 질식 사고 예방 특별 교육');
  await phone.getField(t('signatures:fields.location')).fill('현장 사무실 2층 안전교육장');
  await phone
    .getField(t('signatures:fields.content'))
    .fill('양생 구역에 들어가기 전에 일산화탄소 농도를 재고 환기한다. '.repeat(8));
  await phone.pressButton(`${t('signedDocuments:startTime')}:`);
  await phone.page.locator('input[type=time]').fill('07:00');
  await phone.pressButton(t('done'), { exact: true });
  await phone.getText(t('signedDocuments:minutes', { minutes: 60 }), { exact: true }).click();
  await phone.pressButton(t('signedDocuments:everyoneOnSite', { onSiteCount: 1 }));
  await phone.saveScreenshot('meeting-form');
  await phone.pressButton(t('signedDocuments:requestSignatures'));
  await phone.pressButton(t('signedDocuments:sendRequest'));
  await expect(phone.getButton(t('signedDocuments:handOver'))).toBeVisible();
  await phone.saveScreenshot('meeting-record');

  const workerPhone = await openPhone(site.worker);
  await workerPhone.pressButton(`${t('signatures:sign')}:`);
  await workerPhone.saveScreenshot('signature-meeting');
  await phone.pressButton(t('signedDocuments:handOver'));
  await confirmSignature(workerPhone);
  await expect(phone.getText(t('signedDocuments:handOverFinished'))).toBeVisible();
  await phone.saveScreenshot('tbm-hand-over-finished');
});

captureScreens('late and withdrawn signature requests', async openPhone => {
  const site = await createSiteWithWork([{ name: 'Kim Minsu' }, { name: 'Park Jiho' }]);
  const path = `/signed-documents/${(await requestTbmSignatures(site)).id}`;
  const phone = await openPhone(site.worker);
  const { t } = phone;
  await phone.pressButton(`${t('signatures:sign')}:`);
  const changes = { addedUserIds: [], removedUserIds: [site.worker.userId] };
  await callApiAs(site.admin, 'POST', `${path}/attendees`, changes);
  await expect(phone.getText(t('signatures:unavailableTitle'))).toBeVisible();
  await phone.saveScreenshot('signature-withdrawn');

  await callApiAs(site.admin, 'POST', `${path}/lock`);
  const latePhone = await openPhone(site.workers[1]);
  await latePhone.pressButton(`${t('signatures:sign')}:`);
  await latePhone.saveScreenshot('signature-late');
});

captureScreens('locked log whose attendees are not cached', async openPhone => {
  const site = await createSiteWithWork();
  const phone = await openPhone(site.admin);
  const { t } = phone;
  // A snapshot omits these requests only on a large site.
  await phone.page.route('**/sync?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    delete json.records.signatureRequest;
    await route.fulfill({ response, json });
  });
  const failRequests = await holdRequests(phone, '**/signed-documents/*/signature-requests');
  const { id } = await requestTbmSignatures(site);
  await callApiAs(site.admin, 'POST', `/signed-documents/${id}/lock`);
  await phone.pressButton(t('signedDocuments:statuses.locked'));
  await phone.page.getByRole('progressbar', { name: t('loading') }).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('tbm-log-attendees-loading');
  await failRequests();
  await phone.getButton(t('retry')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('tbm-log-attendees-failed');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
