import { useMemo } from 'react';
import { useSite } from '../../../shared/session/SessionContext';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useRecords } from '../../../shared/sync/useRecords';
import { useOnSiteUserIds } from '../../attendance';
import {
  END_PATH,
  MARK_PATH,
  mergeRollCalls,
  START_PATH,
  type RollCall,
} from '../services/rollCalls';
import { buildRoster, type Person } from '../services/roster';

/** The cached and queued roll calls, newest first. */
export function useRollCalls(): RollCall[] {
  const records = useRecords('rollCall');
  const starts = useQueuedWrites(START_PATH);
  const ends = useQueuedWrites(END_PATH);
  return useMemo(() => mergeRollCalls(records, starts, ends), [records, starts, ends]);
}

/** Everyone in `rollCall` whom the user may see. */
export function useRoster(rollCall: RollCall): Person[] {
  const ownUserId = useSite().userId;
  const entries = useRecords('rollCallEntry');
  const members = useRecords('member');
  const marks = useQueuedWrites(MARK_PATH);
  const onSiteUserIds = useOnSiteUserIds();
  return useMemo(
    () => buildRoster({ rollCall, entries, members, marks, onSiteUserIds, ownUserId }),
    [rollCall, entries, members, marks, onSiteUserIds, ownUserId],
  );
}

export function useOwnAnswer(rollCall: RollCall): Person | undefined {
  const { userId } = useSite();
  return useRoster(rollCall).find(person => person.userId === userId);
}
