import { useMemo, useState } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { isOpenOrRecent } from '../../../shared/sync/isOpenOrRecent';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { REQUESTS_PATH, type StopWorkRequest } from '../services/requests';
import { useRequests } from './useRequests';

interface RequestListViewModel {
  requests: StopWorkRequest[];
  loadState: LoadState;
  today: string;
  /** Null shows a worker all their requests, and an administrator the open and recent ones. */
  date: string | null;
  setDate(date: string | null): void;
}

export function useRequestListViewModel(): RequestListViewModel {
  const api = useApi();
  const { siteId, role } = useSite();
  const today = useToday();
  const requests = useRequests();
  const [date, setDate] = useState<string | null>(null);
  const fetchRequests = useMemo(
    () =>
      date && isBeforeSnapshot(date, today)
        ? async () => (await api.get(REQUESTS_PATH, { query: { siteId, date } })).items
        : null,
    [api, date, siteId, today],
  );
  return {
    requests: requests.filter(request =>
      date
        ? request.date === date
        : role === 'worker' || isOpenOrRecent(request.record?.resolvedAt, today),
    ),
    loadState: useFetchedRecords('stopWorkRequest', fetchRequests),
    today,
    date,
    setDate,
  };
}
