import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../shared/components/IconBadge';
import { Row } from '../../../shared/components/Row';
import { useStackNavigation } from '../../../shared/navigation/routes';
import { useWebDocument } from '../viewmodels/useWebDocument';
import { DocumentRow } from './DocumentRow';

interface Props {
  documentId: string;
  /** The title that the linking record stored; shown when the document is not cached. */
  storedTitle?: string;
}

/** A row of a `RowGroup` that opens a document, or says that it was deleted on the web. */
export function WebDocumentLink({ documentId, storedTitle }: Props): ReactNode {
  const { t } = useTranslation('webDocuments');
  const navigation = useStackNavigation();
  const { document, isUnavailable } = useWebDocument(documentId);
  if (document) {
    return <DocumentRow document={document} />;
  }
  if (isUnavailable) {
    return (
      <Row
        title={t('unavailableTitle')}
        subtitle={storedTitle}
        leading={<IconBadge icon="slash" tone="warning" />}
      />
    );
  }
  return (
    <Row
      title={storedTitle ?? t('kinds.workPlan')}
      leading={<IconBadge icon="file-text" tone="neutral" />}
      onPress={() => navigation.push('WebDocument', { documentId })}
    />
  );
}
