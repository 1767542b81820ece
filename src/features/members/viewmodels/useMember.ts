import { useRecords } from '../../../shared/sync/useRecords';
import type { Member } from '../services/memberFilters';

/** Undefined for an unknown user and for a deleted account. */
export function useMember(userId: string): Member | undefined {
  return useRecords('member').find(
    member => member.userId === userId && member.removalReason !== 'accountDeleted',
  );
}
