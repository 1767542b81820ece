import { useMemo } from 'react';
import { useApi, useUserServices } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import { useAction, type Action } from '../../../shared/utils/useAction';
import type { StopWorkRequest } from '../services/requests';
import { useRequests } from './useRequests';

interface RequestDetailViewModel {
  request?: StopWorkRequest;
  loadState: LoadState;
  acknowledgement: Action<[]>;
}

export function useRequestDetailViewModel(id: string): RequestDetailViewModel {
  const api = useApi();
  const { cache } = useUserServices();
  const request = useRequests().find(candidate => candidate.id === id);
  const isCached = request !== undefined;
  const fetchRequest = useMemo(
    () =>
      isCached ? null : async () => [await api.get('/stop-work-requests/{id}', { params: { id } })],
    [api, id, isCached],
  );
  return {
    request,
    loadState: useFetchedRecords('stopWorkRequest', fetchRequest),
    acknowledgement: useAction(async () => {
      const record = await api.post('/stop-work-requests/{id}/acknowledge', {
        params: { id },
        body: {},
      });
      await cache.saveRecords('stopWorkRequest', [record]);
    }),
  };
}
