import { createSite } from './support/api';
import { expect, test } from './support/phone';
import { deleteDocument, publishDocument, registerWork } from './support/webDocuments';

test('acceptance 11: the viewer of a site with no documents shows the empty state', async ({
  openPhone,
}) => {
  const site = await createSite();
  const phone = await openPhone(site.worker);

  await phone.pressButton('See all');

  await expect(phone.getText('No documents from the web yet')).toBeVisible();
});

test('a worker reads a risk assessment in airplane mode', async ({ openPhone }) => {
  const site = await createSite();
  const riskRows = [{ id: 'r1', hazard: 'Fall from the edge', level: 5, control: 'Clip on first' }];
  await publishDocument(site, { kind: 'riskAssessment', title: 'Slab assessment', riskRows });
  const phone = await openPhone(site.worker);
  await phone.updateSettings({ isAirplaneMode: true });

  await phone.pressButton('Slab assessment');

  await expect(phone.getText('Clip on first')).toBeVisible();
});

test('a plan deleted while the phone is offline is unavailable after sync', async ({
  openPhone,
}) => {
  const site = await createSite();
  const plan = await publishDocument(site);
  await registerWork(site, plan);
  const phone = await openPhone(site.admin);
  await phone.pressButton('Manage');
  await phone.updateSettings({ isAirplaneMode: true });
  await deleteDocument(site, plan);

  await phone.updateSettings({ isAirplaneMode: false });

  await expect(phone.getText('Document no longer available')).toBeVisible();
});
