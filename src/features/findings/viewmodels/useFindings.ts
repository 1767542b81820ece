import { useMemo } from 'react';
import { useSite } from '../../../shared/session/SessionContext';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useOwnMember, useRecords } from '../../../shared/sync/useRecords';
import { mergeFindings, type FindingItem } from '../services/findingItems';

/** The site's cached and queued findings, newest first. */
export function useFindings(): FindingItem[] {
  const records = useRecords('finding');
  const creations = useQueuedWrites('/findings');
  const resolutions = useQueuedWrites('/findings/{id}/resolve');
  const { userId } = useSite();
  const name = useOwnMember()?.name ?? '';
  return useMemo(
    () => mergeFindings(records, creations, resolutions, { userId, name }),
    [records, creations, resolutions, userId, name],
  );
}

export function useFinding(findingId: string): FindingItem | undefined {
  return useFindings().find(item => item.id === findingId);
}
