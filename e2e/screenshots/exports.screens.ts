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
  await phone.getButton(phone.t('exports:title')).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('exports-home');
  await phone.pressButton(phone.t('exports:title'));
  await phone.saveScreenshot('exports-empty');
  await createExport(phone, 'presets.lastMonth', 'include');
  await expect(phone.getButton(phone.t('exports:open'), { exact: true })).toBeVisible({
    timeout: 60_000,
  });
  await phone.saveScreenshot('exports-ready');
  await phone.pressButton(phone.t('delete'));
  await phone.saveScreenshot('exports-delete');
  await phone.pressButton(phone.t('cancel'));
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
  await phone.pressButton(phone.t('exports:firstDate'));
  await phone.page.locator('input[type=date]').fill('2020-01-06');
  await phone.pressButton(phone.t('done'), { exact: true });
  await phone.pressButton(phone.t('exports:create'));
  await expect(
    phone.getText(phone.t('exports:rangeErrors.tooLong', { dayCount: 31 })),
  ).toBeInViewport();
  await phone.saveScreenshot('export-form-invalid');
});
