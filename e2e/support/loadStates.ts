import { expect } from './phone';

/** Chooses a date before the snapshot, and captures `<name>-loading` and `<name>-failed`. */
export async function captureOlderDate(phone, apiPath, name) {
  const { page, t } = phone;
  let endCapture;
  const capture = new Promise(resolve => (endCapture = resolve));
  await page.route(`**${apiPath}?*`, route => capture.then(() => route.fulfill({ status: 503 })));

  await phone.pressButton(t('chooseDate'));
  await page.locator('input[type=date]').fill('2020-01-06');
  await phone.pressButton(t('done'), { exact: true });
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await phone.saveScreenshot(`${name}-loading`);

  endCapture();
  await expect(phone.getText(t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot(`${name}-failed`);
}
