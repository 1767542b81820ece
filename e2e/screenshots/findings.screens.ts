import { callApiAs, createSite, seededUsers } from '../support/api';
import { chooseOldDate } from '../support/dates';
import { captureOlderDate } from '../support/loadStates';
import { captureScreens, expect } from '../support/phone';
import { attachPhotos } from '../support/photos';

const LONG_HAZARD =
  '지하 2층 기계실 상부 장비 반입구의 덮개가 고정되지 않았고, 안전난간 중간대와 발끝막이판이 빠져 있어 자재 운반 중 추락과 낙하물 위험이 있음';
const LONG_LOCATION = '102동과 103동 사이 지하 2층 기계실 북측 장비 반입구 주변 통로';

async function waitForImages(phone, imageCount) {
  await expect(phone.page.locator('img:visible')).toHaveCount(imageCount);
}

captureScreens('findings', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.pressButton(phone.t('findings:title'));
  await waitForImages(phone, 5);
  await phone.saveScreenshot('findings');
  await phone.getField(phone.t('findings:search')).fill('없는 내용');
  await expect(phone.getText(phone.t('noMatchesTitle'))).toBeVisible();
  await phone.saveScreenshot('findings-no-match');
  await phone.getField(phone.t('findings:search')).fill('');
  await phone.pressButton('바닥 개구부');
  await waitForImages(phone, 2);
  await phone.saveScreenshot('finding-resolved');
  await phone.pressButton(phone.t('back'));
  await phone.pressButton('돌출 철근');
  await waitForImages(phone, 2);
  await phone.saveScreenshot('finding-open');
  await phone.pressButton(phone.t('files:photoNumber', { number: 1 }));
  await waitForImages(phone, 3);
  await phone.saveScreenshot('photo-viewer');
  await phone.pressButton(phone.t('close'));
  await phone.pressButton(phone.t('delete'));
  await phone.saveScreenshot('finding-delete');
  await phone.pressButton(phone.t('cancel'));
  await phone.pressButton(phone.t('findings:resolve'));
  await phone.saveScreenshot('finding-resolve');
  await phone.pressButton(phone.t('findings:resolveSubmit'));
  await phone.saveScreenshot('finding-resolve-invalid');
});

captureScreens('finding form', async openPhone => {
  const phone = await openPhone((await createSite()).admin);
  await phone.pressButton(phone.t('findings:title'));
  await phone.saveScreenshot('findings-empty');
  await phone.pressButton(phone.t('findings:newFinding'));
  await phone.pressButton(phone.t('findings:save'));
  await phone.saveScreenshot('finding-form-invalid');
  await phone.getField(phone.t('findings:hazard')).fill('바닥 개구부에 덮개가 없음');
  await phone.getField(phone.t('findings:location')).fill('102동 5층');
  await attachPhotos(phone, 2);
  await phone.pressButton(phone.t('files:addPhoto'));
  await phone.saveScreenshot('photo-source');
  await phone.updateSettings({ isCameraDenied: true, isAirplaneMode: true });
  await phone.pressButton(phone.t('files:sources.camera.title'));
  await expect(phone.getText(phone.t('files:cameraDenied'))).toBeVisible();
  await phone.saveScreenshot('photo-source-denied');
  await phone.pressButton(phone.t('cancel'));
  await attachPhotos(phone, 4);
  await waitForImages(phone, 5);
  await phone.saveScreenshot('finding-form-limit');
  await phone.pressButton(phone.t('findings:save'));
  await waitForImages(phone, 1);
  await phone.saveScreenshot('findings-offline');
});

captureScreens('findings with no downloaded photos', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(phone.t('findings:title'));
  await expect(phone.getText(phone.t('files:states.unavailable'))).toBeVisible();
  await phone.saveScreenshot('findings-photos-unavailable');
});

captureScreens('findings of an older date', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(phone.t('findings:title'));
  await chooseOldDate(phone);
  await expect(phone.getText(phone.t('findings:emptyDateMessage'))).toBeVisible();
  await phone.saveScreenshot('findings-date-empty');
  await captureOlderDate(phone, '/findings', 'findings');
});

captureScreens('refused finding with long text', async openPhone => {
  const phone = await openPhone((await createSite()).admin);
  const { page, t } = phone;
  const problem = { status: 400, code: 'invalid_input', title: 'Invalid input' };
  await page.route('**/api/findings', route => route.fulfill({ status: 400, json: problem }));
  await phone.pressButton(t('findings:title'));
  await phone.pressButton(t('findings:newFinding'));
  await phone.getField(t('findings:hazard')).fill(LONG_HAZARD);
  await phone.getField(t('findings:location')).fill(LONG_LOCATION);
  await attachPhotos(phone, 3);
  await phone.pressButton(t('findings:save'));
  await expect(phone.getText(t('notAccepted'))).toBeVisible();
  await phone.saveScreenshot('findings-refused-long-text');
  await phone.pressButton(LONG_HAZARD);
  await waitForImages(phone, 3);
  await phone.saveScreenshot('finding-refused-long-text');
});

captureScreens('finding that is deleted on another phone', async openPhone => {
  const { admin } = await createSite();
  const phone = await openPhone(admin);
  await phone.pressButton(phone.t('findings:title'));
  await phone.pressButton(phone.t('findings:newFinding'));
  await phone.getField(phone.t('findings:hazard')).fill(LONG_HAZARD);
  await phone.getField(phone.t('findings:location')).fill(LONG_LOCATION);
  await attachPhotos(phone, 1);
  const response = phone.page.waitForResponse('**/api/findings');
  await phone.pressButton(phone.t('findings:save'));
  const { id } = await (await response).json();
  await phone.pressButton(LONG_HAZARD);

  await callApiAs(admin, 'DELETE', `/findings/${id}`);

  await expect(phone.getText(phone.t('findings:goneTitle'))).toBeVisible();
  await phone.saveScreenshot('finding-deleted');
});
