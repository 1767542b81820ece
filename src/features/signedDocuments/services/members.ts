import type { RecordOf } from '../../../shared/api/types';
import { sortBy } from '../../../shared/utils/collections';

export type Member = RecordOf<'member'>;

export function selectCurrentMembers(members: readonly Member[]): Member[] {
  return sortBy(
    members.filter(member => !member.removedAt),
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
