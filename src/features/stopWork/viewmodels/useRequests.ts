import { useMemo } from 'react';
import { useQueuedWrites } from '../../../shared/sync/useQueue';
import { useRecords } from '../../../shared/sync/useRecords';
import { useNow } from '../../../shared/sync/useServerTime';
import { SECOND_MS } from '../../../shared/utils/siteTime';
import {
  describeAge,
  mergeRequests,
  REQUESTS_PATH,
  type StopWorkRequest,
} from '../services/requests';

const AGE_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** The cached and queued requests that the user may see, most urgent first. */
export function useRequests(): StopWorkRequest[] {
  const records = useRecords('stopWorkRequest');
  const writes = useQueuedWrites(REQUESTS_PATH);
  return useMemo(() => mergeRequests(records, writes), [records, writes]);
}

export function useAgeDescription(): (request: StopWorkRequest) => string {
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  return request => describeAge(request, now);
}
