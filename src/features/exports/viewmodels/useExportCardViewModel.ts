import { useState } from 'react';
import { useApi, useUserServices } from '../../../shared/session/SessionContext';
import { useAction, type Action } from '../../../shared/utils/useAction';
import { useOpenDownload } from '../../files';
import { deleteExport, retryExport, type RecordExport } from '../services/exportRequests';

interface ExportCardViewModel {
  download: Pick<Action<[]>, 'run' | 'isRunning'>;
  retry: Action<[]>;
  isDeleting: boolean;
  setIsDeleting(isDeleting: boolean): void;
  confirmDeletion(): Promise<void>;
}

export function useExportCardViewModel(record: RecordExport): ExportCardViewModel {
  const api = useApi();
  const services = useUserServices();
  const [isDeleting, setIsDeleting] = useState(false);
  return {
    download: useOpenDownload(() => api.post('/exports/{id}/links', { params: { id: record.id } })),
    retry: useAction(() => retryExport(services, record)),
    isDeleting,
    setIsDeleting,
    confirmDeletion: () => deleteExport(services, record),
  };
}
