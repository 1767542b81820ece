import { createSite, seededUsers } from '../support/api';
import {
  attachPdf,
  fillLicense,
  openCredentialForm,
  openMember,
  openProfile,
} from '../support/credentials';
import { captureScreens, expect } from '../support/phone';

async function scrollToCredentials(phone) {
  await phone.getText(phone.t('credentials:title')).evaluate(heading => heading.scrollIntoView());
}

captureScreens('own credentials', async openPhone => {
  const phone = await openPhone((await createSite()).worker);
  await openProfile(phone);
  await scrollToCredentials(phone);
  await phone.saveScreenshot('credentials-empty');
  await openCredentialForm(phone, 'certificate');
  await attachPdf(phone);
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(phone.t('save'));
  await expect(phone.getText(phone.t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('credentials-certificate-offline');
  await phone.updateSettings({ isAirplaneMode: false });
  await phone.pressButton(phone.t('save'));
  await openCredentialForm(phone, 'license');
  await phone.pressButton(phone.t('save'));
  await phone.saveScreenshot('credentials-license-invalid');
  await fillLicense(phone, '2020-12-31');
  await phone.saveScreenshot('credentials-license');
  await phone.pressButton(phone.t('save'));
  await scrollToCredentials(phone);
  await expect(phone.page.locator('img:visible')).toHaveCount(1);
  await phone.saveScreenshot('credentials-filled');
  await phone.pressButton(phone.t('credentials:edit', { name: phone.t('credentials:license') }));
  await phone.pressButton(phone.t('files:replaceDocument'));
  await phone.saveScreenshot('credentials-source');
  await phone.updateSettings({ isCameraDenied: true });
  await phone.pressButton(phone.t('files:sources.camera.title'));
  await expect(phone.getText(phone.t('files:cameraDenied'))).toBeVisible();
  await phone.saveScreenshot('credentials-source-denied');
  await phone.pressButton(phone.t('cancel'));
  await phone.pressButton(phone.t('delete'), { exact: true });
  await phone.saveScreenshot('credentials-delete');
});

captureScreens("a member's credentials", async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await openMember(phone, '최유나');
  await expect(phone.page.locator('img:visible')).toHaveCount(2);
  await scrollToCredentials(phone);
  await phone.saveScreenshot('credentials-member');
});
