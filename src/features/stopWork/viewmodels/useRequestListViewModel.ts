import { useMemo, useState } from 'react';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { isBeforeSnapshot, useToday } from '../../../shared/sync/useServerTime';
import { REQUESTS_PATH, type StopWorkRequest } from '../services/requests';
import { useRequests } from './useRequests';

interface RequestListViewModel {
  requests: StopWorkRequest[];
  loadState: LoadState;
  today: string;
  /** Null shows every cached request. */
  date: string | null;
  setDate(date: string | null): void;
}

export function useRequestListViewModel(): RequestListViewModel {
  const api = useApi();
  const { siteId } = useSite();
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
    requests: date ? requests.filter(request => request.date === date) : requests,
    loadState: useFetchedRecords('stopWorkRequest', fetchRequests),
    today,
    date,
    setDate,
  };
}
