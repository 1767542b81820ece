import { mergeRollCalls } from './rollCalls';
import { buildRoster } from './roster';

const STARTED_AT = '2027-01-11T01:00:00.000Z';
const MARKED_AT = '2027-01-11T01:02:00.000Z';
const LATER = '2027-01-11T01:05:00.000Z';
const RECORD = {
  id: 'first',
  kind: 'drill',
  startIds: ['first'],
  startedAt: STARTED_AT,
  endedAt: null,
};

function createStart(fields = {}) {
  const body = { id: 'second', kind: 'real', occurredAt: LATER, expectedUserIds: [], ...fields };
  return { body };
}

function createEntry(fields = {}) {
  return { rollCallId: 'first', userId: 'kim', isExpected: true, status: 'unconfirmed', ...fields };
}

function createMark(fields = {}) {
  return {
    body: { rollCallId: 'first', userId: 'kim', status: 'safe', occurredAt: MARKED_AT },
    ...fields,
  };
}

function listGroups({ record = RECORD, starts = [], ...sources }) {
  const [rollCall] = mergeRollCalls([record], starts, []);
  const defaults = { entries: [], members: [{ userId: 'kim' }], marks: [], onSiteUserIds: [] };
  return buildRoster({ rollCall, ...defaults, ...sources }).map(person => person.group);
}

describe('mergeRollCalls', () => {
  it('joins a queued start to the open roll call', () => {
    expect(mergeRollCalls([RECORD], [createStart()], [])).toMatchObject([
      { id: 'first', kind: 'real', startIds: ['first', 'second'] },
    ]);
  });

  it('lists a start that follows a queued end as a new roll call', () => {
    const end = { body: { rollCallId: 'first', occurredAt: MARKED_AT, expectedUserIds: [] } };

    expect(mergeRollCalls([RECORD], [createStart()], [end])).toMatchObject([
      { id: 'second', endedAt: null },
      { id: 'first', endedAt: MARKED_AT },
    ]);
  });

  it('ignores a refused start', () => {
    expect(mergeRollCalls([], [{ ...createStart(), refusalCode: 'forbidden' }], [])).toEqual([]);
  });
});

describe('buildRoster', () => {
  it('lists a member with no check-in as presence unknown', () => {
    expect(listGroups({})).toEqual(['unknown']);
  });

  it('lists a later arrival as missing', () => {
    const entries = [createEntry({ isExpected: false })];

    expect(listGroups({ entries, onSiteUserIds: ['kim'] })).toEqual(['missing']);
  });

  it('does not change an ended roll call for a later arrival', () => {
    const record = { ...RECORD, endedAt: LATER };
    const entries = [createEntry({ isExpected: false })];

    expect(listGroups({ record, entries, onSiteUserIds: ['kim'] })).toEqual(['unknown']);
  });

  it('omits a member who was removed before the start', () => {
    expect(listGroups({ members: [{ userId: 'kim', removedAt: STARTED_AT }] })).toEqual([]);
  });

  it('applies a queued mark', () => {
    expect(listGroups({ entries: [createEntry()], marks: [createMark()] })).toEqual(['safe']);
  });

  it('discards a safe mark from a drill that becomes real', () => {
    const entries = [createEntry({ status: 'safe', markedAt: MARKED_AT })];

    expect(listGroups({ entries, starts: [createStart()] })).toEqual(['missing']);
  });

  it('ignores a refused mark', () => {
    const marks = [createMark({ refusalCode: 'forbidden' })];

    expect(listGroups({ entries: [createEntry()], marks })).toEqual(['missing']);
  });

  it('keeps a request for help that is newer than a queued mark', () => {
    const entries = [createEntry({ status: 'needsHelp', markedAt: LATER })];

    expect(listGroups({ entries, marks: [createMark()] })).toEqual(['needsHelp']);
  });
});
