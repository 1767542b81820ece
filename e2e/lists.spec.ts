import { callApiAs, createSite } from './support/api';
import { addMachine, openMachinery } from './support/machinery';
import { expect, test } from './support/phone';

async function openList(phone, title) {
  await phone.pressButton('Settings');
  await phone.pressButton('Site lists');
  await phone.pressButton(new RegExp(`${title}.*in the list`));
}

async function readCrews({ admin, siteId }) {
  const { records } = await callApiAs(admin, 'GET', `/sync?siteId=${siteId}`);
  return records.siteList.find(list => list.kind === 'crews');
}

test('shows an added checklist item in the next inspection', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).admin);
  await openList(phone, 'Machine checklists');
  await phone.pressButton('Excavator');

  await phone.pressButton('Add an item');
  await phone.getField('Name').fill('소화기 비치');
  await phone.getField('English (optional)').fill('Fire extinguisher');
  await phone.pressButton('Save');

  await expect(phone.getButton('Add a machine type')).toBeVisible();
  await phone.restartApp();
  await openMachinery(phone);
  await addMachine(phone, { regNo: '002가 4568', operatorName: 'Kim Minsu' });
  await expect(phone.getText('11. Fire extinguisher')).toBeVisible();
});

test('keeps the typed text after a conflict, and then saves both edits', async ({ openPhone }) => {
  const site = await createSite();
  const phone = await openPhone(site.admin);
  await openList(phone, 'Crews');
  await phone.pressButton('Add a crew');
  await phone.getField('Name').fill('대한건설');
  const { id, version } = await readCrews(site);
  const entries = [{ name: '서일산업', translations: {}, children: [] }];
  await callApiAs(site.admin, 'PUT', `/site-lists/${id}`, { version, entries });

  await phone.pressButton('Save');
  await expect(phone.getText('Someone else changed this')).toBeVisible();
  await expect(phone.getField('Name')).toHaveValue('대한건설');
  await phone.pressButton('Save');

  await expect(phone.getButton('대한건설')).toBeVisible();
  expect((await readCrews(site)).entries).toMatchObject([
    { name: '서일산업' },
    { name: '대한건설' },
  ]);
});

test('deletes an entry after a confirmation', async ({ openPhone }) => {
  const phone = await openPhone((await createSite()).admin);
  await openList(phone, 'Work types');
  await phone.getField('Search this list').fill('tunnelling');
  await phone.pressButton('Tunnelling');

  await phone.pressButton('Delete');
  await expect(phone.getText('Delete “Tunnelling”?')).toBeVisible();
  await phone.pressButton('Delete');

  await expect(phone.getText('No matches')).toBeVisible();
});

test('the invite screen asks for crews until the site has one', async ({ openPhone }) => {
  const phone = await openPhone((await createSite([])).admin);
  await phone.pressButton('Invite your workers');

  await phone.pressButton('Add your crews first');
  await phone.pressButton('Add a crew');
  await phone.getField('Name').fill('대한건설');
  await phone.pressButton('Save');
  await phone.getButton('대한건설').waitFor();
  await phone.pressButton('Back');

  await expect(phone.getButton('New code')).toBeVisible();
  await expect(phone.getButton('Add your crews first')).toBeHidden();
});
