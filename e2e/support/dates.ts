/** Chooses a date that is older than the snapshot with the header's date button. */
export async function chooseOldDate(phone, date = '2025-03-03') {
  await phone.pressButton(phone.t('chooseDate'));
  await phone.page.locator('input[type=date]').fill(date);
  await phone.pressButton(phone.t('done'), { exact: true });
}
