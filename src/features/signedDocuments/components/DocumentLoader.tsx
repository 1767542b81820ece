import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import type { LoadState } from '../../../shared/sync/useRecords';
import {
  DocumentUnavailable,
  useSignedDocument,
  type SignatureRequest,
  type SignedDocument,
} from '../../signatures';

interface Props {
  documentId: string;
  children(loaded: {
    document: SignedDocument;
    requests: SignatureRequest[];
    loadState: LoadState;
  }): ReactNode;
}

/** Renders `children` with the document, or its loading, failed or deleted state. */
export function DocumentLoader({ documentId, children }: Props): ReactNode {
  const { t } = useTranslation('signatures');
  const { document, requests, loadState } = useSignedDocument(documentId);
  return document ? (
    children({ document, requests, loadState })
  ) : (
    <DetailContainer
      title={t('document')}
      loadState={loadState}
      emptyState={<DocumentUnavailable />}
    />
  );
}
