import { createSite } from '../support/api';
import { captureScreens, expect } from '../support/phone';

captureScreens("adding a member's phone number", async openPhone => {
  const site = await createSite([{ name: '오병옥', phone: null }]);
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.pressButton(t('members:title'));
  await phone.pressButton('오병옥');
  await phone.getButton(t('members:actions.remove.label')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('member-actions-no-phone');
  await phone.pressButton(t('members:addPhone.title'));
  await phone.saveScreenshot('member-phone');
  await phone.pressButton(t('save'));
  await expect(phone.getText(t('auth:invalidPhone'))).toBeVisible();
  await phone.saveScreenshot('member-phone-invalid');
  await phone.getField(t('members:phone')).fill(site.admin.phone);
  await phone.pressButton(t('save'));
  await expect(phone.getText(t('members:errors.phone_in_use'))).toBeVisible();
  await phone.saveScreenshot('member-phone-in-use');
});
