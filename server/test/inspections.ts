import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from './fakes.js';
import { uploadPhotos } from './files.js';

export const PASSED_ITEM = { label: '브레이크', translations: {}, result: 'pass', note: '' };
export const FAILED_ITEM = { label: '안전핀', translations: {}, result: 'fail', note: '핀 없음' };

/** Returns a passing inspection of an excavator that `site.worker` operates. */
export async function createInspectionInput(site, fields = {}) {
  return {
    id: randomUUID(),
    siteId: site.siteId,
    occurredAt: TEST_START_TIME.toISOString(),
    machineType: '굴착기',
    machineTypeTranslations: { en: 'Excavator' },
    regNo: '002가 4568',
    operatorUserId: site.worker.userId,
    items: [PASSED_ITEM],
    photoIds: await uploadPhotos(site.admin, 1),
    ...fields,
  };
}

export async function postInspection(site, fields = {}) {
  return site.admin.post('/machine-inspections', await createInspectionInput(site, fields));
}

export async function submitInspection(site, fields = {}) {
  const input = await createInspectionInput(site, fields);
  return (await site.admin.post('/machine-inspections', input).expect(201)).body;
}

export function submitFailure(site, fields = {}) {
  return submitInspection(site, { items: [PASSED_ITEM, FAILED_ITEM], ...fields });
}
