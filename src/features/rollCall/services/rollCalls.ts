import type { RecordOf } from '../../../shared/api/types';
import type { QueuedWriteOf } from '../../../shared/sync/queuedWrite';
import { sortBy } from '../../../shared/utils/collections';

export const START_PATH = '/roll-calls';
export const MARK_PATH = '/roll-calls/mark';
export const END_PATH = '/roll-calls/end';

type RollCallRecord = RecordOf<'rollCall'>;
type StartWrite = QueuedWriteOf<typeof START_PATH>;
export type MarkWrite = QueuedWriteOf<typeof MARK_PATH>;
type EndWrite = QueuedWriteOf<typeof END_PATH>;
export type RollCallKind = RollCallRecord['kind'];

/** A roll call as it will be once this phone's queued starts and ends are accepted. */
export interface RollCall extends Pick<
  RollCallRecord,
  'id' | 'kind' | 'startIds' | 'startedAt' | 'endedAt'
> {
  /** Absent until the server has the roll call. */
  record?: RollCallRecord;
  queuedStart?: StartWrite;
  /** Who was on site according to the queued start and end. */
  queuedExpectedUserIds: string[];
}

export const KIND_TONES = { real: 'danger', drill: 'warning' } as const;

export function findRollCall(rollCalls: RollCall[], startId: string): RollCall | undefined {
  return rollCalls.find(rollCall => rollCall.startIds.includes(startId));
}

export function findOpenRollCall(rollCalls: RollCall[]): RollCall | undefined {
  return rollCalls.find(rollCall => !rollCall.endedAt);
}

/** Follows the server: a start joins the open roll call, unless the start has already ended. */
function applyStart(rollCalls: RollCall[], write: StartWrite): void {
  const { id, kind, occurredAt, endedAt = null, expectedUserIds } = write.body;
  const rollCall = findRollCall(rollCalls, id) ?? (endedAt ? null : findOpenRollCall(rollCalls));
  if (!rollCall) {
    rollCalls.push({
      id,
      kind,
      startIds: [id],
      startedAt: occurredAt,
      endedAt,
      queuedStart: write,
      queuedExpectedUserIds: expectedUserIds,
    });
  } else if (!rollCall.endedAt) {
    rollCall.kind = kind === 'real' ? kind : rollCall.kind;
    rollCall.startIds = [...rollCall.startIds, id];
    rollCall.endedAt = endedAt;
    rollCall.queuedStart = write;
    rollCall.queuedExpectedUserIds = [...rollCall.queuedExpectedUserIds, ...expectedUserIds];
  }
}

function applyEnd(rollCalls: RollCall[], { body }: EndWrite): void {
  const rollCall = findRollCall(rollCalls, body.rollCallId);
  if (rollCall && !rollCall.endedAt) {
    rollCall.endedAt = body.occurredAt;
    rollCall.queuedExpectedUserIds = [...rollCall.queuedExpectedUserIds, ...body.expectedUserIds];
  }
}

/** Returns the roll calls, newest first. Refused writes have no effect. */
export function mergeRollCalls(
  records: readonly RollCallRecord[],
  starts: readonly StartWrite[],
  ends: readonly EndWrite[],
): RollCall[] {
  const rollCalls = records.map((record): RollCall => ({
    ...record,
    record,
    queuedExpectedUserIds: [],
  }));
  // Ends go first: one that is queued always precedes the start of the next roll call.
  ends.filter(write => !write.refusalCode).forEach(write => applyEnd(rollCalls, write));
  starts.filter(write => !write.refusalCode).forEach(write => applyStart(rollCalls, write));
  return sortBy(rollCalls, ({ startedAt }) => Date.parse(startedAt), 'desc');
}
