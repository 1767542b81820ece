import { createSite } from './api';
import { checkInByApi } from './attendance';

/** A site on which every worker but the last has checked in. */
export async function createOccupiedSite() {
  const site = await createSite([
    { name: 'Kim Minsu', crew: 'Daehan' },
    { name: 'Park Jiho', crew: 'Daehan' },
    { name: 'Nguyễn Văn An', crew: 'Seoil' },
    { name: 'Choi Yuna', crew: 'Seoil' },
  ]);
  for (const worker of site.workers.slice(0, -1)) {
    await checkInByApi(worker);
  }
  return site;
}

/** Starts a roll call from Admin home, and waits for its board. */
export async function startRollCall(phone, kind) {
  await phone.pressButton(phone.t('rollCall:title'));
  await phone.pressButton(phone.t(`rollCall:start.${kind}.button`), { exact: true });
  await phone.pressButton(phone.t(`rollCall:start.${kind}.confirm`));
  await phone.getButton(phone.t('rollCall:end.button')).waitFor();
}

export async function endRollCall(phone) {
  await phone.pressButton(phone.t('rollCall:end.button'));
  await phone.getText(phone.t('rollCall:end.title')).waitFor();
  await phone.pressButton(phone.t('rollCall:end.button'));
  await phone.getText(phone.t('rollCall:ended'), { exact: true }).waitFor();
}

/** A site on which `workerCount` workers, in eight crews, have checked in. */
export async function createLargeSite(workerCount) {
  const site = await createSite(
    Array.from({ length: workerCount }, (_, index) => ({
      name: `Worker ${index + 1}`,
      crew: `Crew ${(index % 8) + 1}`,
    })),
  );
  for (const worker of site.workers) {
    await checkInByApi(worker);
  }
  return site;
}
