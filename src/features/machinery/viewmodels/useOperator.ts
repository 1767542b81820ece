import type { RecordOf } from '../../../shared/api/types';
import { useRecords } from '../../../shared/sync/useRecords';

/** The membership of `userId`, even if it has been removed. */
export function useOperator(userId: string): RecordOf<'member'> | undefined {
  return useRecords('member').find(member => member.userId === userId);
}
