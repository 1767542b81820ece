import type { MemberWrite } from '../../http/writeRoute.js';
import { getHealthAnswer, getInjuryAnswer } from './answers.js';
import type { AttendanceRow } from './tables.js';
import type { HistoryEntry } from './values.js';

/** Returns the history of `previous`, which is absent for a new record, with this write appended. */
export function appendHistory(
  { actor, now }: MemberWrite,
  previous: AttendanceRow | undefined,
  action: HistoryEntry['action'],
  reason: string | null = null,
): HistoryEntry[] {
  const previousValues = previous && {
    checkInAt: previous.checkInAt.toISOString(),
    checkOutAt: previous.checkOutAt?.toISOString() ?? null,
    ...getHealthAnswer(previous),
    ...getInjuryAnswer(previous),
  };
  const entry = {
    action,
    reason,
    actorId: actor.userId,
    actorName: actor.name,
    changedAt: now.toISOString(),
    previousValues: previousValues ?? null,
  };
  return [...(previous?.history ?? []), entry];
}
