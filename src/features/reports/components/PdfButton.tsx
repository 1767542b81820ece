import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { useApi, useSite } from '../../../shared/session/SessionContext';
import { useRecord } from '../../../shared/sync/useRecords';
import { useOpenDownload } from '../../files';

/** Renders nothing for a draft, which has no PDF, and for a worker, who may not open one. */
export function PdfButton({ documentId }: { documentId: string }): ReactNode {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { role } = useSite();
  const document = useRecord('signedDocument', documentId);
  const download = useOpenDownload(() =>
    api.post('/signed-documents/{id}/pdf-link', { params: { id: documentId } }),
  );
  if (role !== 'admin' || document?.status === 'draft') {
    return null;
  }
  return (
    <Button
      label={t('pdf')}
      accessibilityLabel={t('openPdf')}
      icon="download"
      variant="secondary"
      onPress={download.run}
      isBusy={download.isRunning}
    />
  );
}
