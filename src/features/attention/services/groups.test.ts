import {
  createAttendanceFields,
  createHealthFlagFields,
  createInstant,
  createRefusedScanFields,
  TODAY,
  YESTERDAY,
} from '../../../../test/attendanceFactories';
import { createMemberFields } from '../../../../test/factories';
import { createDocumentFields, createRequestFields } from '../../../../test/signedDocuments';
import { createId } from '../../../shared/utils/ids';
import { buildAttentionGroups } from './groups';

function createMember(fields = {}) {
  return createMemberFields({ id: createId(), eduCertFileId: createId(), ...fields });
}

const worker = createMember();
const { userId } = worker;
const shift = createAttendanceFields({ userId });
const log = createDocumentFields();
const work = { id: log.dailyWorkId, date: TODAY };
const inspection = { id: createId(), operatorUserId: userId };

function buildGroups(data) {
  return buildAttentionGroups({
    now: new Date(createInstant('08:00')),
    today: TODAY,
    members: [worker],
    attendance: [],
    healthFlags: [],
    refusedScans: [],
    stopWorkRequests: [],
    signedDocuments: [],
    signatureRequests: [],
    todayWorks: [],
    machineStatus: { openFailures: [], todayInspections: [] },
    ...data,
  });
}

function listItems(category, data) {
  return buildGroups(data).find(group => group.category === category)?.items ?? [];
}

it('returns no group for a site with nothing to resolve', () => {
  expect(buildGroups({})).toEqual([]);
});

it('orders the categories by urgency', () => {
  const groups = buildGroups({
    members: [{ ...worker, eduCertFileId: null }],
    attendance: [shift, createAttendanceFields({ userId, date: YESTERDAY })],
    healthFlags: [createHealthFlagFields({ userId })],
    refusedScans: [createRefusedScanFields({ userId })],
    stopWorkRequests: [{ id: createId(), status: 'sent' }],
    todayWorks: [work],
    machineStatus: { openFailures: [inspection], todayInspections: [inspection] },
  });

  expect(groups.map(({ category, items }) => [category, items[0].destination.name])).toEqual([
    ['stopWork', 'StopWorkDetail'],
    ['healthFlag', 'HealthFollowUp'],
    ['unsignedTbm', 'SignedDocuments'],
    ['failedMachine', 'MachineInspection'],
    ['invalidLicense', 'MemberDetail'],
    ['noCertificate', 'MemberDetail'],
    ['refusedScan', 'WorkerDay'],
    ['noCheckOut', 'WorkerDay'],
    ['workWithoutTbm', 'TbmWorkPicker'],
  ]);
});

it('lists a stop-work request until it is resolved', () => {
  const stopWorkRequests = ['sent', 'acknowledged', 'resolved'].map(id => ({ id, status: id }));

  expect(listItems('stopWork', { stopWorkRequests })).toMatchObject([
    { id: 'sent' },
    { id: 'acknowledged' },
  ]);
});

it('lists a health flag of any date until it has a follow-up', () => {
  const oldFlag = createHealthFlagFields({ date: '2026-12-01' });
  const healthFlags = [oldFlag, createHealthFlagFields({ followUpAt: createInstant('07:00') })];

  expect(listItems('healthFlag', { healthFlags })).toMatchObject([{ id: oldFlag.id }]);
});

describe('a worker on site', () => {
  function listUnsigned(requestFields, data = {}) {
    const signatureRequests = [createRequestFields(log, { userId, ...requestFields })];
    return listItems('unsignedTbm', { attendance: [shift], signatureRequests, ...data });
  }

  it('links to the log that awaits their signature', () => {
    expect(listUnsigned({})).toMatchObject([
      { isAttendee: true, destination: { params: { documentId: log.id } } },
    ]);
  });

  it('links to the only open log when no log lists them', () => {
    const signedDocuments = [log, createDocumentFields({ status: 'locked' })];

    expect(listItems('unsignedTbm', { attendance: [shift], signedDocuments })).toMatchObject([
      { isAttendee: false, destination: { params: { documentId: log.id } } },
    ]);
  });

  it('is not listed after signing a TBM log of today', () => {
    expect(listUnsigned({ status: 'signed' })).toEqual([]);
  });

  it.each([{ docDate: YESTERDAY }, { docKind: 'education' }])(
    'is listed despite a signature with %j',
    fields => {
      expect(listUnsigned({ status: 'signed', ...fields })).toHaveLength(1);
    },
  );

  it('is not listed on a night shift whose TBM they signed before midnight', () => {
    const attendance = [createAttendanceFields({ userId, date: YESTERDAY, time: '22:00' })];

    expect(listUnsigned({ status: 'signed', docDate: YESTERDAY }, { attendance })).toEqual([]);
  });

  it('is not listed after check-out', () => {
    const attendance = [{ ...shift, checkOutAt: createInstant('07:30') }];

    expect(listUnsigned({}, { attendance })).toEqual([]);
  });
});

it.each([
  [null, 1],
  [YESTERDAY, 1],
  [TODAY, 0],
])('with licenseExpiry %s, lists an operator %i times', (licenseExpiry, expectedCount) => {
  const items = listItems('invalidLicense', {
    members: [{ ...worker, licenseExpiry }],
    machineStatus: { openFailures: [], todayInspections: [inspection, inspection] },
  });

  expect(items).toHaveLength(expectedCount);
});

it.each([
  [null, 0],
  [YESTERDAY, 1],
])('with licenseExpiry %s, lists a non-operator %i times', (licenseExpiry, expectedCount) => {
  const data = { members: [{ ...worker, licenseExpiry }], attendance: [shift] };

  expect(listItems('invalidLicense', data)).toHaveLength(expectedCount);
});

it('lists missing certificates of workers on site first', () => {
  const members = [
    createMember({ name: 'Ahn', eduCertFileId: null }),
    createMember({ name: 'Yoon', eduCertFileId: null, userId }),
  ];

  const items = listItems('noCertificate', { members, attendance: [shift] });

  expect(items.map(item => item.member.name)).toEqual(['Yoon', 'Ahn']);
});

it('asks nothing of a removed member', () => {
  const removedAt = createInstant('07:00');
  const members = [{ ...worker, removedAt, eduCertFileId: null, licenseExpiry: YESTERDAY }];

  expect(buildGroups({ members, attendance: [shift] })).toEqual([]);
});

it('lists the open scans of one worker and date as one item', () => {
  const refusedScans = [
    createRefusedScanFields({ userId }),
    createRefusedScanFields({ userId }),
    createRefusedScanFields({ userId: createId(), status: 'rejected' }),
  ];

  expect(listItems('refusedScan', { refusedScans })).toHaveLength(1);
});

it('does not list an open shift as a missing check-out', () => {
  expect(listItems('noCheckOut', { attendance: [shift] })).toEqual([]);
});

it('links a work whose log is a draft to that draft', () => {
  const data = { todayWorks: [work], signedDocuments: [{ ...log, status: 'draft' }] };

  expect(listItems('workWithoutTbm', data)).toMatchObject([
    { destination: { params: { documentId: log.id } } },
  ]);
});

it('does not list a work whose log is in signing', () => {
  expect(listItems('workWithoutTbm', { todayWorks: [work], signedDocuments: [log] })).toEqual([]);
});
