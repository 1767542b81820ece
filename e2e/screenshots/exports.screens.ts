import { createSite } from '../support/api';
import { captureScreens, expect } from '../support/phone';

/** Shows the later exports as running and as failed, which a real server does only briefly or never. */
async function overrideStatuses(phone) {
  const overrides = {
    xlsx: { status: 'failed', byteCount: null },
    pdf: { status: 'running', progressPercentage: 42, byteCount: null },
  };
  await phone.page.route('**/sync?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.records.recordExport?.forEach(record => Object.assign(record, overrides[record.format]));
    await route.fulfill({ response, json });
  });
}

async function createExport(phone, ...optionKeys) {
  await phone.pressButton(phone.t('exports:newExport'));
  for (const key of optionKeys) {
    await phone.getText(phone.t(`exports:${key}`), { exact: true }).click();
  }
  await phone.pressButton(phone.t('exports:create'));
}

captureScreens('exports', async openPhone => {
  const phone = await openPhone((await createSite()).admin);
  await phone.pressButton(phone.t('exports:title'));
  await phone.saveScreenshot('exports-empty');
  await createExport(phone, 'presets.lastMonth', 'include');
  await expect(phone.getButton(phone.t('exports:open'), { exact: true })).toBeVisible({
    timeout: 60_000,
  });
  await phone.saveScreenshot('exports-ready');
  await overrideStatuses(phone);
  await createExport(phone, 'formats.xlsx.title');
  await expect(phone.getText(phone.t('exports:failedHelp'))).toBeVisible();
  await createExport(phone, 'presets.last7Days');
  await expect(phone.getText('42%')).toBeVisible();
  await phone.saveScreenshot('exports-progress');
  await phone.pressButton(phone.t('exports:newExport'));
  await phone.saveScreenshot('export-form');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
  await phone.updateSettings({ isAirplaneMode: true });
  await phone.getText(phone.t('exports:chooseDates'), { exact: true }).click();
  await phone.pressButton(phone.t('exports:create'));
  await expect(phone.getText(phone.t('errors.offline'))).toBeVisible();
  await phone.saveScreenshot('export-form-offline');
});
