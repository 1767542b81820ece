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
});

captureScreens("a member's credentials", async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await openMember(phone, '최유나');
  await expect(phone.page.locator('img:visible')).toHaveCount(2);
  await scrollToCredentials(phone);
  await phone.saveScreenshot('credentials-member');
});
