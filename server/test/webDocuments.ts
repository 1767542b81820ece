import { randomUUID } from 'node:crypto';
import { getSiteDate } from '../src/utils/siteTime.js';
import { TEST_START_TIME } from './fakes.js';

export const TEST_DATE = getSiteDate(TEST_START_TIME);

export function buildWorkPlan(fields = {}) {
  return {
    id: randomUUID(),
    kind: 'workPlan',
    date: TEST_DATE,
    title: 'Rebar plan',
    sections: [{ heading: 'Sequence', body: 'Lift, place, tie' }],
    riskRows: [],
    trainingContent: 'Clip on at the slab edge',
    ...fields,
  };
}

export function buildRiskAssessment(fields = {}) {
  return buildWorkPlan({
    kind: 'riskAssessment',
    title: 'Rebar assessment',
    sections: [],
    riskRows: [{ id: 'r1', hazard: 'Fall from the slab edge', level: 5, control: 'Guardrail' }],
    trainingContent: null,
    ...fields,
  });
}

/** Writes `document` as the companion web system does, and returns it. */
export async function publishDocument(integration, document) {
  await integration.put(`/integration/web-documents/${document.id}`, document).expect(200);
  return document;
}

export function buildDailyWork(siteId, workPlanId, fields = {}) {
  return {
    id: randomUUID(),
    siteId,
    date: TEST_DATE,
    workType: '철근공사',
    detailType: '철근',
    location: '102동 5층',
    workPlanId,
    ...fields,
  };
}

/** Registers a work and returns its record. */
export async function registerWork(admin, workPlanId, fields = {}) {
  const work = buildDailyWork(admin.siteId, workPlanId, fields);
  return (await admin.post('/daily-works', work).expect(201)).body;
}
