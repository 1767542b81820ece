import {
  createAttendanceFields,
  createHealthFlagFields,
  createInstant,
  createRefusedScanFields,
  TODAY,
  YESTERDAY,
} from '../../../../test/attendanceFactories';
import { createMemberFields } from '../../../../test/factories';
import { buildBoard, sortBoard } from './board';
import { getOnSiteUserIds, listMissedCheckOuts } from './shifts';
import { isSameWorkerDay } from './workerDay';

const now = new Date(createInstant('07:12'));
const member = createMemberFields();
const { userId } = member;
const nightShift = createAttendanceFields({ userId, date: YESTERDAY, time: '22:00' });

function buildDays(data, date = TODAY, members = [member]) {
  return buildBoard(members, { records: [], flags: [], scans: [], ...data }, date, now);
}

describe('buildBoard', () => {
  it("shows a night worker as on site on today's board", () => {
    expect(buildDays({ records: [nightShift] })).toMatchObject([{ status: 'onSite' }]);
  });

  it('shows a night worker who checked out this morning as left, with the injury', () => {
    const records = [
      {
        ...nightShift,
        checkOutAt: createInstant('06:00'),
        checkOutCorrectedAt: createInstant('06:00'),
      },
    ];
    const flags = [createHealthFlagFields({ userId, date: YESTERDAY, kind: 'injury' })];

    expect(buildDays({ records, flags })).toMatchObject([{ status: 'left', flags }]);
  });

  it('shows an open record older than 20 hours as no check-out, and its worker as not arrived today', () => {
    const records = [createAttendanceFields({ userId, date: YESTERDAY, time: '07:00' })];

    expect(buildDays({ records }, YESTERDAY)).toMatchObject([{ status: 'noCheckOut' }]);
    expect(buildDays({ records })).toMatchObject([{ status: 'notArrived' }]);
  });

  it('shows an open record as no check-out once a later record exists', () => {
    const records = [nightShift, createAttendanceFields({ userId })];

    expect(buildDays({ records }, YESTERDAY)).toMatchObject([{ status: 'noCheckOut' }]);
  });

  it('shows a refused check-in as in review', () => {
    expect(buildDays({ scans: [createRefusedScanFields({ userId })] })).toMatchObject([
      { status: 'inReview' },
    ]);
  });

  it('lists a removed worker only where something is recorded', () => {
    const members = [{ ...member, removedAt: createInstant('07:00') }];

    expect(buildDays({}, TODAY, members)).toEqual([]);
    expect(
      buildDays({ records: [createAttendanceFields({ userId })] }, TODAY, members),
    ).toHaveLength(1);
  });

  it('omits administrators, and workers who joined after the date', () => {
    const members = [
      createMemberFields({ role: 'admin' }),
      createMemberFields({ joinedAt: createInstant('06:00') }),
    ];

    expect(buildDays({}, YESTERDAY, members)).toEqual([]);
  });

  it('changes one row for one check-in', () => {
    const members = [createMemberFields(), member, createMemberFields()];
    const before = buildDays({}, TODAY, members);

    const after = buildDays({ records: [createAttendanceFields({ userId })] }, TODAY, members);

    expect(after.map((day, index) => isSameWorkerDay(day, before[index]))).toEqual([
      true,
      false,
      true,
    ]);
  });
});

it('sorts flagged workers first, then expired licences, then by name', () => {
  const members = [
    createMemberFields({ name: 'B' }),
    createMemberFields({ name: 'A' }),
    createMemberFields({ name: 'Y', licenseExpiry: YESTERDAY }),
    { ...member, name: 'Z' },
  ];
  const days = buildDays({ flags: [createHealthFlagFields({ userId })] }, TODAY, members);

  expect(sortBoard(days, TODAY).map(day => day.name)).toEqual(['Z', 'Y', 'A', 'B']);
});

it('counts night workers and refused check-ins as on site', () => {
  const records = [
    nightShift,
    createAttendanceFields({ userId: 'left', checkOutAt: createInstant('07:00') }),
  ];
  const scans = [
    createRefusedScanFields({ userId: 'refused' }),
    createRefusedScanFields({ userId: 'rejected', status: 'rejected' }),
  ];

  expect(getOnSiteUserIds(records, scans, now)).toEqual(new Set([userId, 'refused']));
});

it('lists as missed check-outs the open records that no scan can close', () => {
  const missed = createAttendanceFields({ userId: 'other', date: YESTERDAY, time: '07:00' });

  expect(listMissedCheckOuts([nightShift, missed], now)).toEqual([missed]);
});
