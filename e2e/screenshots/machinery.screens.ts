import { createSite, seededUsers } from '../support/api';
import { captureOlderDate } from '../support/loadStates';
import {
  addMachine,
  answerChecklist,
  fillMachine,
  openMachinery,
  submitChecklist,
} from '../support/machinery';
import { captureScreens, expect } from '../support/phone';
import { attachPhotos } from '../support/photos';

const MACHINE = { regNo: '002가 4568', operatorName: '최유나' };
const FAILURE_NOTE = '안전핀 분실, 교체품 주문함';

captureScreens('machinery list and inspection', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await openMachinery(phone);
  await phone.saveScreenshot('machinery-list');
  await phone.pressButton(phone.t('machinery:addYesterday', { count: 1 }));
  await phone.saveScreenshot('machinery-list-draft');
  await phone.pressButton(MACHINE.regNo);
  await expect(phone.page.locator('img').last()).toBeAttached();
  await phone.saveScreenshot('machinery-failed');
  await phone.pressButton(phone.t('machinery:reinspect'));
  await phone.saveScreenshot('machinery-reinspection');
  await phone.pressButton(phone.t('back'));
  await phone.pressButton(phone.t('back'));
  await phone.pressButton(phone.t('machinery:addMachine'));
  await phone.pressButton(`${phone.t('machinery:operator')}:`);
  await phone.saveScreenshot('machinery-operators');
});

captureScreens('machinery operator', async openPhone => {
  const phone = await openPhone({ phone: '010-0000-1004' });
  await phone.saveScreenshot('machinery-operator-home');
  await phone.pressButton(MACHINE.regNo);
  await phone.saveScreenshot('machinery-operator');
});

captureScreens('machinery form and checklist', async openPhone => {
  const site = await createSite([{ name: MACHINE.operatorName, licenseExpiry: '2025-12-31' }]);
  const phone = await openPhone(site.admin);
  await openMachinery(phone);
  await phone.saveScreenshot('machinery-empty');
  await phone.pressButton(phone.t('machinery:addMachine'));
  await phone.pressButton(phone.t('machinery:startInspection'));
  await phone.saveScreenshot('machinery-form-invalid');
  await fillMachine(phone, MACHINE);
  await phone.saveScreenshot('machinery-form');
  await phone.pressButton(phone.t('machinery:startInspection'));
  await answerChecklist(phone, { 8: 'na', 9: 'fail', 10: null });
  await phone.getField(phone.t('machinery:noteLabel', { number: 9 })).fill('유도자 없음');
  await attachPhotos(phone, 2);
  await phone.pressButton(phone.t('machinery:submit'));
  await expect(phone.getText(phone.t('machinery:validation.unanswered'))).toBeInViewport();
  await phone.saveScreenshot('machinery-checklist-invalid');
  await answerChecklist(phone, { 9: 'fail' });
  await phone.pressButton(phone.t('machinery:submit'));
  await phone.saveScreenshot('machinery-submit');
});

captureScreens('machinery offline', async openPhone => {
  const phone = await openPhone((await createSite([{ name: MACHINE.operatorName }])).admin);
  await phone.updateSettings({ isAirplaneMode: true });
  await openMachinery(phone);
  await addMachine(phone, MACHINE);
  await submitChecklist(phone, FAILURE_NOTE);
  await phone.saveScreenshot('machinery-failed-offline');
  await phone.pressButton(phone.t('machinery:createFinding'));
  await expect(phone.getText('1/5')).toBeVisible();
  await phone.saveScreenshot('machinery-finding');
  await phone.pressButton(phone.t('back'));
  await phone.pressButton(phone.t('back'));
  await addMachine(phone, { ...MACHINE, machineType: '지게차', regNo: '004다 7781' });
  await answerChecklist(phone, { 7: null, 8: null });
  await phone.pressButton(phone.t('back'));
  await phone.saveScreenshot('machinery-list-offline');
});

captureScreens('machinery of an older date', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await openMachinery(phone);
  await captureOlderDate(phone, '/machine-inspections', 'machinery-list');
});

captureScreens('machinery with long text, failed and cleared', async openPhone => {
  const machine = {
    regNo: '서울 002가 4568 (임대 3호기)',
    operatorName: 'Абдурахмонов Шохрухбек Улугбекович',
  };
  const phone = await openPhone((await createSite([{ name: machine.operatorName }])).admin);
  const { t } = phone;
  await openMachinery(phone);
  await addMachine(phone, machine);
  await submitChecklist(phone, `${FAILURE_NOTE}. `.repeat(6));
  await phone.saveScreenshot('machinery-failed-long-text');
  await phone.pressButton(t('machinery:reinspect'));
  await phone.getText(FAILURE_NOTE).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('machinery-checklist-long-text');
  await submitChecklist(phone);
  await expect(phone.getText(t('machinery:clearedTitle'))).toBeVisible();
  await phone.saveScreenshot('machinery-cleared');
  await phone.pressButton(t('machinery:clearedTitle'));
  await phone.saveScreenshot('machinery-passed');
  await phone.pressButton(t('back'));
  await phone.pressButton(t('back'));
  await phone.saveScreenshot('machinery-list-long-text');
});

captureScreens('machinery with the camera denied', async openPhone => {
  const phone = await openPhone((await createSite([{ name: MACHINE.operatorName }])).admin);
  const { t } = phone;
  await phone.updateSettings({ isCameraDenied: true });
  await openMachinery(phone);
  await addMachine(phone, MACHINE);
  await phone.pressButton(t('files:addPhoto'));
  await phone.pressButton(t('files:sources.camera.title'));
  await expect(phone.getText(t('files:cameraDenied'))).toBeVisible();
  await phone.saveScreenshot('machinery-camera-denied');
});

captureScreens('alert about an inspection that the server does not have', async openPhone => {
  const phone = await openPhone();
  const { page, t } = phone;
  await page.route('**/api/sync?*', async route => {
    const json = await (await route.fetch()).json();
    delete json.records.machineInspection;
    await route.fulfill({ json });
  });
  const problem = { status: 404, code: 'not_found', title: 'Not found' };
  await page.route('**/api/machine-inspections/*', route =>
    route.fulfill({ status: 404, json: problem }),
  );
  await page.goto(`${process.env.PREVIEW_URL}/phone.html?phone=010-0000-1004`);

  await phone.pressButton(t('alerts:title'));
  await phone.pressButton(MACHINE.regNo);

  await expect(phone.getText(t('machinery:notFoundTitle'))).toBeVisible();
  await phone.saveScreenshot('machinery-unavailable');
});
