import { expect, test } from './support/phone';
import { createSiteWithWork, requestTbmSignatures } from './support/signedDocuments';

async function openSigningLog(openPhone) {
  const site = await createSiteWithWork();
  await requestTbmSignatures(site);
  const phone = await openPhone(site.admin);
  await phone.pressButton('TBM and records');
  await phone.pressButton(/TBM log · 102동/);
  return phone;
}

test('an administrator opens a TBM log as a PDF', async ({ openPhone }) => {
  const phone = await openSigningLog(openPhone);

  await phone.pressButton('Open as PDF');

  await expect.poll(() => phone.getLaunches()).toHaveLength(1);
  const [url] = await phone.getLaunches();
  expect(await (await fetch(url)).text()).toMatch(/^%PDF-/);
});

test('the PDF button says that it needs a connection in airplane mode', async ({ openPhone }) => {
  const phone = await openSigningLog(openPhone);
  await phone.updateSettings({ isAirplaneMode: true });

  await phone.pressButton('Open as PDF');

  await expect(phone.getText('This needs a connection')).toBeVisible();
});
