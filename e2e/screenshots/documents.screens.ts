import { createSite, seededUsers } from '../support/api';
import { captureOlderDate } from '../support/loadStates';
import { captureScreens, expect } from '../support/phone';
import { deleteDocument, publishDocument, registerWork } from '../support/webDocuments';

captureScreens('web documents', async openPhone => {
  const phone = await openPhone(seededUsers.absentWorker);
  await phone.getButton('터파기 위험성평가').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('documents-home');
  await phone.pressButton(phone.t('webDocuments:seeAll'));
  await phone.saveScreenshot('documents-list');
  await phone.getField(phone.t('webDocuments:search')).fill('zzz');
  await expect(phone.getText(phone.t('noMatchesTitle'))).toBeVisible();
  await phone.saveScreenshot('documents-no-matches');
  await phone.getField(phone.t('webDocuments:search')).fill('');
  await phone.pressButton('철근 조립 작업계획서');
  await phone.saveScreenshot('documents-plan');
  await phone.pressButton('철근 조립 위험성평가');
  await phone.saveScreenshot('documents-assessment');
});

captureScreens('daily work', async openPhone => {
  const phone = await openPhone(seededUsers.admin);
  await phone.saveScreenshot('works-home');
  await phone.pressButton(phone.t('dailyWorks:manage'));
  await phone.saveScreenshot('works-list');
  await phone.pressButton('· 102동 5층');
  await phone.saveScreenshot('works-edit');
  await phone.pressButton(phone.t('dailyWorks:delete'));
  await phone.saveScreenshot('works-delete');
});

captureScreens('no documents', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(new RegExp(`^\\d+ ${phone.t('webDocuments:title')}$`));
  await expect(phone.getText(phone.t('webDocuments:emptyTitle'))).toBeVisible();
  await phone.saveScreenshot('documents-empty');
  await phone.pressButton(phone.t('back'));
  await phone.pressButton(phone.t('dailyWorks:add'));
  await phone.pressButton(phone.t('dailyWorks:save'));
  await phone.saveScreenshot('works-form-invalid');
});

captureScreens('repeated work with a deleted plan', async openPhone => {
  const site = await createSite();
  const plan = await publishDocument(site, { date: '2020-01-01', validUntil: '2199-12-31' });
  await registerWork(site, plan, { date: '2020-01-06' });
  const phone = await openPhone(site.admin);
  await phone.saveScreenshot('works-home-empty');
  await phone.pressButton(phone.t('dailyWorks:manage'));
  await phone.saveScreenshot('works-empty');
  await registerWork(site, plan);
  await phone.pressButton(plan.title);
  await deleteDocument(site, plan);
  await expect(phone.getText(phone.t('webDocuments:unavailableMessage'))).toBeVisible();
  await phone.saveScreenshot('documents-unavailable');
  await phone.pressButton(phone.t('back'));
  await phone.saveScreenshot('works-plan-unavailable');
});

captureScreens('works of an older date', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(phone.t('dailyWorks:manage'));
  await captureOlderDate(phone, '/daily-works', 'works');
});

captureScreens('web documents of an older date', async openPhone => {
  const phone = await openPhone(seededUsers.emptySiteAdmin);
  await phone.pressButton(new RegExp(`^\\d+ ${phone.t('webDocuments:title')}$`));
  await captureOlderDate(phone, '/web-documents', 'documents');
});

captureScreens('work and plan with long text, offline', async openPhone => {
  const site = await createSite();
  const title =
    '102동 지상 5층부터 12층까지 외벽 갱폼 인양 및 철근 조립 동시 작업계획서 (3차 개정)';
  const plan = await publishDocument(site, { title });
  await registerWork(site, plan, { location: '102동 5층 동측 외벽과 지하주차장 B구역 램프 사이' });
  const phone = await openPhone(site.admin);
  const { t } = phone;
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.pressButton(t('dailyWorks:manage'));
  await phone.saveScreenshot('works-list-long-text');
  await phone.pressButton(title);
  await phone.saveScreenshot('documents-plan-long-text');
  await phone.pressButton(t('back'));
  await phone.pressButton('램프 사이');
  await phone.pressButton(t('dailyWorks:save'));
  await expect(phone.getText(t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('works-form-offline');
});
