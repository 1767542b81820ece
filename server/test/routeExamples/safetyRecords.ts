import { randomUUID } from 'node:crypto';
import { uploadPhotos } from '../files.js';
import { createInspectionInput, FAILED_ITEM, PASSED_ITEM } from '../inspections.js';
import { buildStopWorkInput } from '../stopWork.js';
import { buildDateQuery, buildEventFields, runExample } from './requests.js';

/** Returns an example that addresses the record which the example of `operationId` creates. */
function defineRecordExample(operationId, caller, body?) {
  return async site => {
    const { id } = await runExample(safetyRecordExamples, operationId, site);
    return { caller, params: { id }, body };
  };
}

function defineListExample(operationId) {
  return async site => {
    await runExample(safetyRecordExamples, operationId, site);
    return { caller: 'admin', query: buildDateQuery(site) };
  };
}

async function buildRollCallAction(site) {
  const { id } = await runExample(safetyRecordExamples, 'startRollCall', site);
  return { ...buildEventFields(site), rollCallId: id };
}

const RESPONSE = { response: 'The guardrail is being refitted' };

export const safetyRecordExamples = {
  startRollCall: site => ({
    caller: 'admin',
    body: {
      id: randomUUID(),
      ...buildEventFields(site),
      kind: 'drill',
      expectedUserIds: [site.worker.userId],
    },
  }),
  markRollCallMember: async site => ({
    caller: 'worker',
    body: { ...(await buildRollCallAction(site)), userId: site.worker.userId, status: 'safe' },
  }),
  endRollCall: async site => ({
    caller: 'admin',
    body: { ...(await buildRollCallAction(site)), expectedUserIds: [site.worker.userId] },
  }),
  listRollCallEntries: defineRecordExample('startRollCall', 'admin'),

  createStopWorkRequest: site => ({
    caller: 'worker',
    body: buildStopWorkInput(site.worker, buildEventFields(site)),
  }),
  listStopWorkRequests: defineListExample('createStopWorkRequest'),
  getStopWorkRequest: defineRecordExample('createStopWorkRequest', 'worker'),
  acknowledgeStopWorkRequest: defineRecordExample('createStopWorkRequest', 'admin', RESPONSE),
  respondToStopWorkRequest: defineRecordExample('acknowledgeStopWorkRequest', 'admin', RESPONSE),
  resolveStopWorkRequest: defineRecordExample('acknowledgeStopWorkRequest', 'admin', RESPONSE),

  submitMachineInspection: async site => ({
    caller: 'admin',
    body: await createInspectionInput(site, {
      ...buildEventFields(site),
      items: [FAILED_ITEM, PASSED_ITEM],
    }),
  }),
  listMachineInspections: defineListExample('submitMachineInspection'),
  getMachineInspection: defineRecordExample('submitMachineInspection', 'admin'),

  createFinding: async site => ({
    caller: 'admin',
    body: {
      id: randomUUID(),
      ...buildEventFields(site),
      hazard: 'Uncovered floor opening',
      location: 'Tower 102, 5F',
      measure: 'Fit a cover',
      status: 'open',
      photoIds: await uploadPhotos(site.admin, 1),
    },
  }),
  listFindings: defineListExample('createFinding'),
  deleteFinding: defineRecordExample('createFinding', 'admin'),
  async resolveFinding(site) {
    const { id } = await runExample(safetyRecordExamples, 'createFinding', site);
    const afterPhotoIds = await uploadPhotos(site.admin, 1);
    const body = { occurredAt: site.now.toISOString(), resolution: 'Covered', afterPhotoIds };
    return { caller: 'admin', params: { id }, body };
  },
};
