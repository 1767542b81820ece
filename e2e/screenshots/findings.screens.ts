import { createSite, seededUsers } from '../support/api';
import { captureOlderDate } from '../support/loadStates';
import { captureScreens, expect } from '../support/phone';
import { attachPhotos } from '../support/photos';

async function waitForImages(phone, imageCount) {
  await expect(phone.page.locator('img:visible')).toHaveCount(imageCount);
}

captureScreens('findings', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.pressButton(phone.t('findings:title'));
  await waitForImages(phone, 5);
  await phone.saveScreenshot('findings');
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
  await captureOlderDate(phone, '/findings', 'findings');
});
