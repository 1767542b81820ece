import { getOpenFailures, getPreviousMachines, mergeInspections } from './inspections';

function createInspection(id, date, fields = {}) {
  return {
    id,
    date,
    occurredAt: `${date}T00:00:00Z`,
    machineType: '굴착기',
    regNo: '002가 4568',
    hasFailure: false,
    reinspectionOfId: null,
    clearedById: null,
    ...fields,
  };
}

const firstFailure = createInspection('first', '2027-01-05', { hasFailure: true });
const secondFailure = createInspection('second', '2027-01-06', {
  hasFailure: true,
  reinspectionOfId: 'first',
});
const pass = createInspection('pass', '2027-01-07', { reinspectionOfId: 'second' });

it('reports only the latest failure of a chain of reinspections', () => {
  expect(getOpenFailures([secondFailure, firstFailure])).toEqual([secondFailure]);
});

it('clears a whole chain with a pending reinspection that passed', () => {
  const merged = mergeInspections([firstFailure, secondFailure], [{ ...pass, queuedWrite: {} }]);

  expect(getOpenFailures(merged)).toEqual([]);
});

it('keeps a failure whose reinspection the server refused', () => {
  const merged = mergeInspections(
    [secondFailure],
    [{ ...pass, queuedWrite: { refusalCode: 'invalid_reinspection' } }],
  );

  expect(getOpenFailures(merged)).toEqual([secondFailure]);
});

it('lists an inspection once while it is both cached and queued', () => {
  expect(mergeInspections([pass], [{ ...pass, queuedWrite: {} }])).toEqual([pass]);
});

it('offers each machine of the last work day once', () => {
  const forklift = createInspection('forklift', '2027-01-05', { machineType: '지게차' });
  const repeat = createInspection('repeat', '2027-01-07', { regNo: '002가4568' });

  expect(getPreviousMachines([pass, repeat, forklift], '2027-01-11', [])).toEqual([pass]);
});

it('offers no machine that is already added', () => {
  const added = { machineType: '굴착기', regNo: '００２ 가4568' };

  expect(getPreviousMachines([pass], '2027-01-11', [added])).toEqual([]);
});
