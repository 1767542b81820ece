import { LONG_PROFILE } from '../support/accounts';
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
  await phone.pressButton(phone.t('lists:kinds.jobs.title'));
  await phone.page.getByRole('button').filter({ hasText: ' / ' }).first().click();
  await phone.saveScreenshot('lists-job');
  await phone.pressButton(phone.t('back'));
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

captureScreens('crew with a long name', async openPhone => {
  const phone = await openPhone((await createSite()).admin);
  await phone.pressButton(phone.t('home:settings'));
  await phone.pressButton(phone.t('lists:title'));
  await phone.pressButton(phone.t('lists:kinds.crews.title'));
  await phone.pressButton(phone.t('lists:kinds.crews.add'));
  await phone.getField(phone.t('lists:name')).fill(LONG_PROFILE.crew);
  await phone.pressButton(phone.t('save'), { exact: true });
  await phone.pressButton(LONG_PROFILE.crew);
  await phone.saveScreenshot('lists-crew-long-name');
  await phone.pressButton(phone.t('delete'), { exact: true });
  await phone.saveScreenshot('lists-delete');
});
