import { openTable } from '../src/shared/database/databases';
import { createId } from '../src/shared/utils/ids';
import {
  createAttendanceFields,
  createHealthFlagFields,
  createInstant,
  createRefusedScanFields,
  QR_PAYLOAD,
  TODAY,
} from './attendanceFactories';
import { createMemberFields, SITE_ID } from './factories';
import { createDocumentFields, createRequestFields } from './signedDocuments';
import {
  createDailyWorkFields,
  createRiskAssessmentFields,
  createWorkPlanFields,
} from './webDocuments';

const EARLIER = createInstant('07:00');

function saveLists(api) {
  const createEntry = (name, childNames) => ({
    name,
    translations: {},
    children: childNames.map(childName => ({ name: childName, translations: {} })),
  });
  Object.entries({
    crews: createEntry('Daesung Steel', []),
    jobs: createEntry('골조', ['철근']),
    workTypes: createEntry('Reinforcement', ['Rebar work']),
    machineTypes: createEntry('Excavator', ['Brakes', 'Horn']),
  }).forEach(([kind, entry]) => api.saveRecord('siteList', { kind, entries: [entry] }));
}

function saveAttendance(api, userId, workerId) {
  api.saveRecord('attendance', createAttendanceFields({ userId, workerName: 'Kim Minsu' }));
  api.saveRecord(
    'attendance',
    createAttendanceFields({
      userId: workerId,
      healthStatus: 'abnormal',
      healthNote: 'I feel dizzy',
    }),
  );
  api.saveRecord('refusedScan', createRefusedScanFields({ userId: workerId }));
  const items = [{ validFrom: createInstant('07:10'), payload: QR_PAYLOAD }];
  api.setHandler('GET /qr-payloads', () => ({ status: 200, data: { items } }));
  return { flag: api.saveRecord('healthFlag', createHealthFlagFields({ userId: workerId })) };
}

function saveDocuments(api, userId, workerId) {
  const plan = api.saveRecord('webDocument', createWorkPlanFields());
  const assessment = api.saveRecord(
    'webDocument',
    createRiskAssessmentFields({ linkedWorkPlanId: plan.id }),
  );
  const work = api.saveRecord('dailyWork', createDailyWorkFields(plan));
  const document = api.saveRecord(
    'signedDocument',
    createDocumentFields({ dailyWorkId: work.id, attendeeCount: 2, photoIds: [createId()] }),
  );
  const draft = api.saveRecord(
    'signedDocument',
    createDocumentFields({
      status: 'draft',
      dailyWorkId: work.id,
      authorId: userId,
      leaderId: userId,
      draftAttendeeIds: [workerId],
      contentSha256: null,
      requestedAt: null,
    }),
  );
  api.saveRecord('signatureRequest', createRequestFields(document, { userId }));
  api.saveRecord(
    'signatureRequest',
    createRequestFields(document, {
      userId: workerId,
      userName: 'Park Jiho',
      status: 'signed',
      signature: { fileId: createId(), signedAt: EARLIER, receivedAt: EARLIER, witnessName: null },
    }),
  );
  api.saveRecord('documentNote', {
    docId: document.id,
    kind: 'note',
    text: 'The crane arrives at nine',
    authorName: 'Lee Sujin',
    createdAt: EARLIER,
  });
  return { plan, assessment, work, document, draft };
}

function saveEmergencies(api, userId, workerId) {
  const rollCallId = createId();
  api.saveRecord('rollCallEntry', {
    rollCallId,
    userId: workerId,
    name: 'Park Jiho',
    crew: 'Daesung Steel',
    isExpected: true,
    status: 'needsHelp',
    markedAt: EARLIER,
    markedById: workerId,
    markedByName: 'Park Jiho',
    helpRequestedAt: EARLIER,
  });
  const rollCall = api.saveRecord('rollCall', {
    id: rollCallId,
    kind: 'drill',
    startIds: [rollCallId],
    startedAt: EARLIER,
    startedByName: 'Lee Sujin',
    receivedAt: EARLIER,
    workersAlertedAt: EARLIER,
    endedAt: null,
    endedByName: null,
    result: null,
  });
  const stopWork = api.saveRecord('stopWorkRequest', {
    date: TODAY,
    requesterId: userId,
    requesterName: 'Kim Minsu',
    description: 'The scaffold is swaying',
    location: 'Tower 101',
    photoIds: [createId()],
    status: 'sent',
    response: null,
    responses: [],
    createdAt: EARLIER,
    receivedAt: EARLIER,
    updatedAt: EARLIER,
    acknowledgedAt: null,
    acknowledgedByName: null,
    resolvedAt: null,
    resolvedByName: null,
  });
  const alert = api.saveRecord('alert', {
    kind: 'stopWorkRequested',
    recordId: stopWork.id,
    parameters: { name: 'Kim Minsu', location: 'Tower 101' },
    createdAt: EARLIER,
    readAt: null,
  });
  return { rollCall, stopWork, alert };
}

async function saveInspections(device, userId) {
  const machine = { machineType: 'Excavator', machineTypeTranslations: {}, operatorUserId: userId };
  const items = [
    { label: 'Brakes', translations: {}, result: 'fail', note: 'The pedal sinks' },
    { label: 'Horn', translations: {}, result: 'pass', note: '' },
  ];
  const inspection = device.api.saveRecord('machineInspection', {
    ...machine,
    regNo: '02가1234',
    items,
    photoIds: [createId()],
    date: TODAY,
    occurredAt: EARLIER,
    receivedAt: EARLIER,
    operatorName: 'Kim Minsu',
    inspectorId: createId(),
    inspectorName: 'Lee Sujin',
    hasFailure: true,
    reinspectionOfId: null,
    clearedById: null,
  });
  const checklist = {
    ...machine,
    id: createId(),
    regNo: '02나5678',
    startDate: TODAY,
    items,
    photos: [device.fileStore.addPhoto()],
  };
  const drafts = await openTable(device, 'outbox', 'drafts', userId);
  await drafts.saveValue(`${SITE_ID}_machineInspections`, [checklist]);
  const finding = device.api.saveRecord('finding', {
    date: TODAY,
    authorId: userId,
    authorName: 'Kim Minsu',
    hazard: 'Uncovered floor opening',
    location: 'Tower 103',
    measure: 'Fit a cover',
    photoIds: [createId(), createId()],
    status: 'open',
    createdAt: EARLIER,
    resolution: null,
    afterPhotoIds: [],
    resolvedAt: null,
    resolverName: null,
  });
  return { inspection, checklist, finding };
}

/** For `renderApp`'s `prepare`: saves records of every type, and returns those that screens open. */
export async function saveBusySite({ device, api, userId }) {
  const { userId: workerId } = api.saveRecord(
    'member',
    createMemberFields({
      crew: 'Daesung Steel',
      eduCertFileId: createId(),
      licenseFileId: createId(),
      licenseNo: '서울02-2020-0001',
      licenseExpiry: '2027-01-20',
    }),
  );
  api.saveRecord('administrator', {
    userId: createId(),
    name: 'Lee Sujin',
    phone: '+821012345670',
  });
  api.saveRecord('invite', {
    code: 'K7M2QX',
    role: 'worker',
    useCount: 3,
    createdAt: EARLIER,
    expiresAt: createInstant('07:00', '2027-01-18'),
    revokedAt: null,
  });
  api.saveRecord('recordExport', {
    format: 'xlsx',
    firstDate: '2026-12-01',
    lastDate: '2026-12-31',
    includesHealthNotes: false,
    requesterName: 'Lee Sujin',
    createdAt: EARLIER,
    expiresAt: createInstant('07:00', '2027-01-18'),
    status: 'ready',
    progressPercentage: 100,
    byteCount: 48_000,
  });
  saveLists(api);
  return {
    userId,
    workerId,
    ...saveAttendance(api, userId, workerId),
    ...saveDocuments(api, userId, workerId),
    ...saveEmergencies(api, userId, workerId),
    ...(await saveInspections(device, userId)),
  };
}
