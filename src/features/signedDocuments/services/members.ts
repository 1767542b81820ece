import type { RecordOf } from '../../../shared/api/types';
import { sortBy } from '../../../shared/utils/collections';

export type Member = RecordOf<'member'>;

/** Returns the current members by name, and the former ones among `includedUserIds`. */
export function selectMembers(
  members: readonly Member[],
  includedUserIds?: ReadonlySet<string>,
): Member[] {
  return sortBy(
    members.filter(member => !member.removedAt || includedUserIds?.has(member.userId)),
    member => member.name,
  );
}

export function addUserIds(userIds: readonly string[], addedUserIds: Iterable<string>): string[] {
  return [...new Set([...userIds, ...addedUserIds])];
}

export function removeUserIds(
  userIds: readonly string[],
  removedUserIds: Iterable<string>,
): string[] {
  const removed = new Set(removedUserIds);
  return userIds.filter(userId => !removed.has(userId));
}
