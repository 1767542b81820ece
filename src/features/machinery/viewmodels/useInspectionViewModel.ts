import { useCallback, useState } from 'react';
import { fetchIfExists } from '../../../shared/api/fetchIfExists';
import { useApi } from '../../../shared/session/SessionContext';
import { useFetchedRecords, type LoadState } from '../../../shared/sync/useRecords';
import type { Inspection } from '../services/inspections';
import { useInspections } from './useInspections';

/** Reads an inspection that the phone lacks, such as an old one behind a link, from the server. */
export function useInspectionViewModel(id: string): {
  inspection?: Inspection;
  loadState: LoadState;
} {
  const api = useApi();
  const inspection = useInspections().find(item => item.id === id);
  const [isMissing] = useState(!inspection);
  const fetchInspection = useCallback(
    () => fetchIfExists(() => api.get('/machine-inspections/{id}', { params: { id } })),
    [api, id],
  );
  const loadState = useFetchedRecords('machineInspection', isMissing ? fetchInspection : null);
  return { inspection, loadState };
}
