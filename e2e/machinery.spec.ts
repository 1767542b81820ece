import { callApiAs, createSite } from './support/api';
import { addMachine, answerChecklist, openMachinery, submitChecklist } from './support/machinery';
import { expect, test } from './support/phone';
import { attachPhotos } from './support/photos';
import { getSiteToday } from './support/webDocuments';

const EXCAVATOR = { regNo: '002가 4568', operatorName: 'Kim Minsu' };

async function readInspections({ admin, siteId }) {
  const { records } = await callApiAs(admin, 'GET', `/sync?siteId=${siteId}`);
  return records.machineInspection ?? [];
}

async function openChecklist(openPhone, site) {
  const phone = await openPhone(site.admin);
  await openMachinery(phone);
  await addMachine(phone, EXCAVATOR);
  return phone;
}

test('acceptance 3: blocks a submit with one unanswered item, and highlights it', async ({
  openPhone,
}) => {
  const site = await createSite();
  const phone = await openChecklist(openPhone, site);
  await answerChecklist(phone, { 5: null });
  await attachPhotos(phone);

  await phone.pressButton('Submit inspection');

  const card = phone.page.getByRole('radiogroup', { name: '5. Seat belt' }).locator('..');
  await expect(card.getByText('Answer this item to submit')).toBeInViewport();
  await expect(card).toHaveCSS('border-top-color', 'rgb(220, 38, 38)');
  await expect(phone.getText('Submit this inspection?')).toBeHidden();
  expect(await readInspections(site)).toEqual([]);
});

test('alerts the operator of a failed machine, who sees the cause', async ({ openPhone }) => {
  const site = await createSite();
  const operatorPhone = await openPhone(site.worker);

  await submitChecklist(await openChecklist(openPhone, site), 'Pin missing');

  await expect
    .poll(() => operatorPhone.getNotifications())
    .toMatchObject([{ title: 'Do not use your machine' }]);
  await operatorPhone.pressNotification((await operatorPhone.getNotifications())[0]);
  await expect(operatorPhone.getText('Pin missing')).toBeVisible();
  await expect(operatorPhone.getButton('Call Lee Sujin')).toBeVisible();
});

test('lifts "Do not use" when a reinspection passes', async ({ openPhone }) => {
  const site = await createSite();
  const operatorPhone = await openPhone(site.worker);
  const phone = await openChecklist(openPhone, site);
  await submitChecklist(phone, 'Pin missing');
  await expect(operatorPhone.getButton('Do not use')).toBeVisible();

  await phone.pressButton('Reinspect');
  await submitChecklist(phone);

  await expect(phone.getText('Reinspection passed')).toBeVisible();
  await expect(operatorPhone.getButton('Do not use')).toBeHidden();
});

test('uploads a failure and its reinspection, made offline before a restart', async ({
  openPhone,
}) => {
  const site = await createSite();
  const phone = await openChecklist(openPhone, site);
  await phone.updateSettings({ isAirplaneMode: true });
  await submitChecklist(phone, 'Pin missing');
  await phone.pressButton('Reinspect');
  await submitChecklist(phone);
  await phone.restartApp();
  await expect(phone.getText('Pending sync')).toBeVisible();

  await phone.updateSettings({ isAirplaneMode: false });

  await expect.poll(() => readInspections(site)).toHaveLength(2);
  const inspections = await readInspections(site);
  const failure = inspections.find(inspection => inspection.hasFailure);
  expect(inspections.filter(inspection => inspection !== failure)).toMatchObject([
    { id: failure.clearedById, reinspectionOfId: failure.id },
  ]);
});

test('restores a draft after a restart', async ({ openPhone }) => {
  const phone = await openChecklist(openPhone, await createSite());
  await answerChecklist(phone, { 10: null });
  await attachPhotos(phone);

  await phone.restartApp();
  await openMachinery(phone);
  await phone.pressButton('Excavator');

  await expect(phone.getText('9 of 10')).toBeVisible();
  await expect(phone.getText('1/5')).toBeVisible();
});

test('prefills a finding from a failed item', async ({ openPhone }) => {
  const phone = await openChecklist(openPhone, await createSite());
  await submitChecklist(phone, 'Pin missing');

  await phone.pressButton('Record as a finding');

  await expect(phone.getField('Hazard')).toHaveValue(
    'Pin missing (failed check: Quick coupler safety pin engaged)',
  );
  await expect(phone.getText('1/5')).toBeVisible();
});

test("saves a finding with a copy of the inspection's photo", async ({ openPhone }) => {
  const site = await createSite();
  const phone = await openChecklist(openPhone, site);
  await submitChecklist(phone, 'Pin missing');
  await expect(phone.getText('The operator has not been alerted yet')).toBeHidden();
  await phone.pressButton('Record as a finding');
  await expect(phone.getText('1/5')).toBeVisible();

  await phone.pressButton('Save finding');

  const path = `/findings?siteId=${site.siteId}&date=${getSiteToday()}`;
  await expect
    .poll(async () => (await callApiAs(site.admin, 'GET', path)).items)
    .toMatchObject([{ photoIds: [expect.any(String)] }]);
});
