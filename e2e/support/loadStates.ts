import { chooseOldDate } from './dates';
import { holdRequests } from './network';
import { expect } from './phone';

/** Chooses a date before the snapshot, and captures `<name>-loading` and `<name>-failed`. */
export async function captureOlderDate(phone, apiPath, name) {
  const { page, t } = phone;
  const failRequests = await holdRequests(phone, `**${apiPath}?*`);

  await chooseOldDate(phone, '2020-01-06');
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await phone.saveScreenshot(`${name}-loading`);

  await failRequests();
  await expect(phone.getText(t('loadFailed'))).toBeVisible();
  await phone.saveScreenshot(`${name}-failed`);
}
