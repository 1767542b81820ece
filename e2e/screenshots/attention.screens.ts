import { seededUsers } from '../support/api';
import { captureScreens } from '../support/phone';

captureScreens('needs attention', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.saveScreenshot('attention-admin-home');
  await phone.pressButton(phone.t('attention:title'));
  await phone.saveScreenshot('attention');
  await phone.getText(phone.t('attention:categories.noCheckOut')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('attention-scrolled');
  await phone.pressButton(new RegExp(phone.t('attention:showAll', { total: '\\d+' })));
  await phone.saveScreenshot('attention-category');
});
