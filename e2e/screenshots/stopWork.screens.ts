import { LONG_PROFILE } from '../support/accounts';
import { createSite, seededUsers } from '../support/api';
import { captureOlderDate } from '../support/loadStates';
import { captureScreens, expect } from '../support/phone';
import { fillStopWorkForm } from '../support/stopWork';

const DESCRIPTION = '동측 단부 안전난간이 해체되어 있습니다';
const LOCATION = '102동 5층';

captureScreens('stop-work request, from the form to its resolution', async openPhone => {
  const site = await createSite([LONG_PROFILE]);
  const [worker, admin] = await Promise.all([openPhone(site.worker), openPhone(site.admin)]);
  const { t } = worker;
  await admin.pressButton(`${t('stopWork:shortTitle')} 0`, { exact: true });
  await admin.saveScreenshot('stop-work-inbox-empty');
  await admin.pressButton(t('back'));

  await worker.pressButton(t('stopWork:dangerButton'));
  await worker.saveScreenshot('stop-work-form');
  await worker.pressButton(t('stopWork:form.send'));
  await expect(worker.getText(t('validation.required'))).toBeVisible();
  await worker.saveScreenshot('stop-work-form-invalid');
  await worker.pressButton(t('back'));

  await worker.updateSettings({ isAirplaneMode: true });
  await fillStopWorkForm(worker, DESCRIPTION, LOCATION);
  await worker.saveScreenshot('stop-work-form-filled');
  await worker.pressButton(t('stopWork:form.send'));
  await expect(worker.getText(t('stopWork:workerHelp.undelivered'))).toBeVisible();
  await expect(worker.getText(t('pendingSync'))).toBeVisible();
  await worker.saveScreenshot('stop-work-offline');
  await worker.updateSettings({ isAirplaneMode: false });

  await expect(admin.getButton(LOCATION)).toBeVisible();
  await admin.saveScreenshot('stop-work-admin-home');
  await admin.pressButton(LOCATION);
  await expect(admin.page.locator('img:visible')).toHaveCount(2);
  await admin.saveScreenshot('stop-work-admin-sent');
  await worker.saveScreenshot('stop-work-sent');
  await admin.updateSettings({ isAirplaneMode: true });
  await admin.pressButton(t('stopWork:response.acknowledge'));
  await expect(admin.getText(t('errors.offline'))).toBeVisible();
  await admin.saveScreenshot('stop-work-admin-offline');
  await admin.updateSettings({ isAirplaneMode: false });
  await admin.pressButton(t('stopWork:response.acknowledge'));
  await expect(worker.getText(t('stopWork:workerHelp.acknowledged'))).toBeVisible();
  await worker.saveScreenshot('stop-work-acknowledged');
  await admin.pressButton(t('stopWork:response.resolve'), { exact: true });
  await expect(admin.getText(t('stopWork:response.required'))).toBeVisible();
  await admin.saveScreenshot('stop-work-admin-response-invalid');
  await admin.getField(t('stopWork:response.title')).fill('난간을 다시 설치했습니다.');
  await admin.pressButton(t('stopWork:response.resolve'), { exact: true });
  await expect(admin.getText(t('stopWork:response.confirmTitle'))).toBeVisible();
  await admin.saveScreenshot('stop-work-admin-resolve-dialog');
  await admin.pressButton(t('stopWork:response.resolve'), { exact: true });

  await expect(worker.getText(t('stopWork:workerHelp.resolved'))).toBeVisible();
  await worker.saveScreenshot('stop-work-resolved');
  await admin.saveScreenshot('stop-work-admin-resolved');
  await worker.pressButton(t('back'));
  await worker.pressButton(t('stopWork:ownTitle'));
  await worker.saveScreenshot('stop-work-own-list');
  await fillStopWorkForm(worker, DESCRIPTION, LOCATION, 0);
  await worker.pressButton(t('stopWork:form.send'));
  await expect(worker.getText(t('stopWork:form.noPhotoTitle'))).toBeVisible();
  await worker.saveScreenshot('stop-work-no-photo-dialog');
});

captureScreens('stop-work inbox', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.pressButton(`${phone.t('stopWork:shortTitle')} 1`, { exact: true });
  await phone.saveScreenshot('stop-work-inbox');

  await captureOlderDate(phone, '/stop-work-requests', 'stop-work-inbox');
});

captureScreens('calling one of several administrators', async openPhone => {
  const site = await createSite([{ name: 'Kim Minsu' }, { ...LONG_PROFILE, role: 'admin' }]);
  const phone = await openPhone(site.worker);
  await phone.pressButton(phone.t('stopWork:dangerButton'));
  await phone.pressButton(phone.t('calls:callAdministrator'));
  await phone.saveScreenshot('call-administrator');
});
