import { createSite } from './support/api';
import { expect, test } from './support/phone';
import { createSiteWithWork, requestTbmSignatures } from './support/signedDocuments';
import { publishDocument, registerWork } from './support/webDocuments';

test('acceptance 2: an added work appears on Admin home and in the TBM work picker', async ({
  openPhone,
}) => {
  const site = await createSite();
  const plan = await publishDocument(site);
  const phone = await openPhone(site.admin);
  await expect(phone.getText('No work registered today')).toBeVisible();

  await phone.pressButton('Add a work');
  await phone.getField('Work type').selectOption('거푸집·동바리공사');
  await phone.getField('Detailed work type').selectOption({ label: 'Gang forms' });
  await phone.getField('Work plan').selectOption({ label: plan.title });
  await phone.pressButton('Save work');

  await expect(phone.getButton('Manage')).toBeVisible();
  await expect(phone.getText('Gang forms')).toBeVisible();
  await phone.pressButton('TBM and records');
  await phone.pressButton('New TBM log');
  await expect(phone.getButton(/Gang forms.*No TBM/)).toBeVisible();
});

test('adds a work once when the first response is lost', async ({ openPhone }) => {
  const site = await createSite();
  const plan = await publishDocument(site);
  const phone = await openPhone(site.admin);
  await phone.pressButton('Add a work');
  await phone.getField('Work type').selectOption('거푸집·동바리공사');
  await phone.getField('Detailed work type').selectOption({ label: 'Gang forms' });
  await phone.getField('Work plan').selectOption({ label: plan.title });
  await phone.page.route('**/daily-works', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await phone.pressButton('Save work');
  await expect(phone.getText('This needs a connection')).toBeVisible();

  await phone.pressButton('Save work');

  await expect(phone.getButton('Manage')).toBeVisible();
  await expect(phone.page.getByText('Gang forms')).toHaveCount(1);
});

test('an administrator edits a work', async ({ openPhone }) => {
  const site = await createSite();
  await registerWork(site, await publishDocument(site));
  const phone = await openPhone(site.admin);
  await phone.pressButton('Manage');
  await phone.pressButton('Rebar work');

  await phone.getField('Location').fill('Tower 103');
  await phone.pressButton('Save work');

  await expect(phone.getText('Reinforcement · Tower 103')).toBeVisible();
});

test('an administrator deletes a work', async ({ openPhone }) => {
  const site = await createSite();
  await registerWork(site, await publishDocument(site));
  const phone = await openPhone(site.admin);
  await phone.pressButton('Manage');
  await phone.pressButton('Rebar work');

  await phone.pressButton('Delete work');
  await phone.pressButton('Delete', { exact: true });

  await expect(phone.getText('No work registered today')).toBeVisible();
});

test('one tap repeats the previous work day, however long ago', async ({ openPhone }) => {
  const site = await createSite();
  const plan = await publishDocument(site, { date: '2020-01-01', validUntil: '2199-12-31' });
  await registerWork(site, plan, { date: '2020-01-06' });
  const phone = await openPhone(site.admin);

  await phone.pressButton(/^Repeat the .+ of 6 Jan 2020/);

  await expect(phone.getText('Rebar work')).toBeVisible();
});

test('a work on Admin home opens its TBM log', async ({ openPhone }) => {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const phone = await openPhone(site.admin);

  await phone.pressButton(/Rebar work.*Signing/);

  await expect(phone.getText('0 of 1 signed')).toBeVisible();
});
