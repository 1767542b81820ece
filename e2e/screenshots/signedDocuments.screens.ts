import { seededUsers } from '../support/api';
import { captureScreens, expect } from '../support/phone';
import {
  checkInWorkers,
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
});
