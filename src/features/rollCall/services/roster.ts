import type { RecordOf } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/theme';
import type { MarkWrite, RollCall } from './rollCalls';

type Entry = RecordOf<'rollCallEntry'>;
export type EntryStatus = Entry['status'];
export type Group = 'needsHelp' | 'missing' | 'unknown' | 'safe';

export interface Person extends Pick<Entry, 'userId' | 'name' | 'crew'> {
  group: Group;
  phone?: string | null;
  markedAt?: string | null;
  markedById?: string | null;
  markedByName?: string | null;
  helpRequestedAt?: string | null;
  isMarkQueued: boolean;
}

export const GROUP_STYLES: Record<Group, { tone: Tone; icon: IconName }> = {
  needsHelp: { tone: 'danger', icon: 'alert-octagon' },
  missing: { tone: 'warning', icon: 'alert-triangle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  safe: { tone: 'success', icon: 'check' },
};

interface RosterSources {
  rollCall: RollCall;
  entries: readonly Entry[];
  members: readonly RecordOf<'member'>[];
  /** This phone's queued marks, oldest first. */
  marks: readonly MarkWrite[];
  onSiteUserIds: Iterable<string>;
  /** The author of `marks`. */
  ownUserId: string;
}

function selectGroup(status: EntryStatus, isExpected: boolean): Group {
  if (status !== 'unconfirmed') {
    return status;
  }
  return isExpected ? 'missing' : 'unknown';
}

/** As on the server, a queued mark does not clear a request for help that was made after it. */
function isMarkSuperseded(entry: Entry | undefined, mark: MarkWrite): boolean {
  return (
    entry?.status === 'needsHelp' &&
    entry.markedAt !== null &&
    Date.parse(entry.markedAt) > Date.parse(mark.body.occurredAt)
  );
}

/** As on the server, "safe" from a drill does not count once the drill has become real. */
function selectStatus(
  { kind, record, queuedStart }: RollCall,
  status: EntryStatus,
  markedAt: string | null | undefined,
): EntryStatus {
  const upgradedAt = record && record.kind !== kind ? queuedStart?.body.occurredAt : undefined;
  const isDrillMark = upgradedAt && markedAt && Date.parse(markedAt) < Date.parse(upgradedAt);
  return status === 'safe' && isDrillMark ? 'unconfirmed' : status;
}

/** Lists everyone in a roll call. While it is open, later arrivals and new members are included. */
export function buildRoster(sources: RosterSources): Person[] {
  const { rollCall, ownUserId } = sources;
  const entries = sources.entries.filter(entry => entry.rollCallId === rollCall.id);
  const entriesByUserId = new Map(entries.map(entry => [entry.userId, entry]));
  const membersByUserId = new Map(sources.members.map(member => [member.userId, member]));
  const marksByUserId = new Map(
    sources.marks
      .filter(mark => !mark.refusalCode && rollCall.startIds.includes(mark.body.rollCallId))
      .filter(mark => !isMarkSuperseded(entriesByUserId.get(mark.body.userId), mark))
      .map(mark => [mark.body.userId, mark.body]),
  );
  const expectedUserIds = new Set([
    ...entries.filter(entry => entry.isExpected).map(entry => entry.userId),
    ...rollCall.queuedExpectedUserIds,
    ...(rollCall.endedAt ? [] : sources.onSiteUserIds),
  ]);
  const membersWithoutEntry = rollCall.record?.endedAt
    ? []
    : sources.members.filter(member => !member.removedAt && !entriesByUserId.has(member.userId));

  return [...entries, ...membersWithoutEntry].map(({ userId, name, crew }) => {
    const entry = entriesByUserId.get(userId);
    const mark = marksByUserId.get(userId);
    const markedAt = mark?.occurredAt ?? entry?.markedAt;
    const status = selectStatus(rollCall, mark?.status ?? entry?.status ?? 'unconfirmed', markedAt);
    return {
      userId,
      name,
      crew,
      phone: membersByUserId.get(userId)?.phone,
      group: selectGroup(status, expectedUserIds.has(userId)),
      markedAt,
      markedById: mark ? ownUserId : entry?.markedById,
      markedByName: mark ? membersByUserId.get(ownUserId)?.name : entry?.markedByName,
      helpRequestedAt: entry?.helpRequestedAt,
      isMarkQueued: mark !== undefined,
    };
  });
}

export function countGroups(roster: readonly Person[]): Record<Group, number> {
  const counts = { needsHelp: 0, missing: 0, unknown: 0, safe: 0 };
  roster.forEach(({ group }) => (counts[group] += 1));
  return counts;
}
