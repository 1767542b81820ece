import { createSite } from '../support/api';
import { captureScreens, expect } from '../support/phone';

captureScreens('site lists', async openPhone => {
  const phone = await openPhone((await createSite()).admin);
  await phone.pressButton(phone.t('home:settings'));
  await phone.pressButton(phone.t('lists:title'));
  await phone.saveScreenshot('lists');
  await phone.pressButton(phone.t('lists:kinds.crews.title'));
  await phone.saveScreenshot('lists-empty');
  await phone.pressButton(phone.t('back'));
  await phone.pressButton(phone.t('lists:kinds.machineTypes.title'));
  await phone.saveScreenshot('lists-machine-types');
  await phone.pressButton(/^(굴착기|Excavator|挖掘机|Máy xúc(?! lật))/);
  await phone.saveScreenshot('lists-entry');
  await phone.pressButton(phone.t('lists:addChild'));
  await phone.pressButton(phone.t('save'), { exact: true });
  await expect(phone.getText(phone.t('validation.required'))).toBeInViewport();
  await phone.saveScreenshot('lists-entry-invalid');
  await phone.pressButton(phone.t('lists:removeChild'));
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(phone.t('save'), { exact: true });
  await expect(phone.getText(phone.t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('lists-entry-offline');
});
