import { expect } from './phone';
import { attachPhotos } from './photos';

export async function openMachinery(phone) {
  await phone.pressButton(phone.t('machinery:title'));
}

/** Fills the open machine form. `machineType` is the Korean name. */
export async function fillMachine(phone, { machineType = '굴착기', regNo, operatorName }) {
  await phone.getField(phone.t('machinery:machineType')).selectOption(machineType);
  await phone.getField(phone.t('machinery:regNo')).fill(regNo);
  await phone.pressButton(`${phone.t('machinery:operator')}:`);
  await phone.getField(phone.t('machinery:searchOperator')).fill(operatorName);
  await phone.pressButton(operatorName);
}

/** Goes from the machinery list to the checklist of a new machine. */
export async function addMachine(phone, machine) {
  await phone.pressButton(phone.t('machinery:addMachine'));
  await fillMachine(phone, machine);
  await phone.pressButton(phone.t('machinery:startInspection'));
}

/** Passes every item, except those in `resultByNumber`; null leaves an item unanswered. */
export async function answerChecklist(phone, resultByNumber = {}) {
  const groups = phone.page.getByRole('radiogroup');
  await expect(groups.first()).toBeVisible();
  for (const [index, group] of (await groups.all()).entries()) {
    const { [index + 1]: result = 'pass' } = resultByNumber;
    if (result) {
      const name = phone.t(`machinery:results.${result}`);
      await group.getByRole('radio', { name, exact: true }).click();
    }
  }
}

/** Completes the open checklist. With `failureNote`, item 4 fails. */
export async function submitChecklist(phone, failureNote?) {
  await answerChecklist(phone, failureNote ? { 4: 'fail' } : {});
  if (failureNote) {
    await phone.getField(phone.t('machinery:noteLabel', { number: 4 })).fill(failureNote);
  }
  await attachPhotos(phone);
  await phone.pressButton(phone.t('machinery:submit'));
  await phone.pressButton(phone.t('machinery:confirm.action'), { exact: true });
  await expect(phone.page.getByRole('radiogroup')).toHaveCount(0);
}
