import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { Section } from '../../../shared/components/Section';
import { ThemedText } from '../../../shared/components/ThemedText';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useToday } from '../../../shared/sync/useServerTime';
import { RiskRowItem } from '../../webDocuments';
import { AppendedNotes } from '../components/AppendedNotes';
import { DocumentText } from '../components/DocumentText';
import { DocumentUnavailable } from '../components/DocumentUnavailable';
import { formatDocumentTime, rankRiskRows } from '../services/documents';
import { useDocumentTitle } from '../viewmodels/useDocumentTitle';
import { useSignedDocument } from '../viewmodels/useSignedDocument';

export function DocumentReaderScreen({ route }: ScreenProps<'DocumentReader'>): ReactNode {
  const { t } = useTranslation('signatures');
  const getTitle = useDocumentTitle();
  const today = useToday();
  const { document, loadState } = useSignedDocument(route.params.documentId);
  const rows = useMemo(
    () => (document ? rankRiskRows(document.copy.riskRows, document.keyRiskRowId) : []),
    [document],
  );
  return (
    <ListContainer
      title={t(document ? `kinds.${document.kind}` : 'document')}
      subtitle={document && formatDocumentTime(document, today)}
      items={rows}
      getKey={row => row.id}
      renderItem={row => (
        <RiskRowItem row={row} variant="card" isKey={row.id === document?.keyRiskRowId} />
      )}
      loadState={{ ...loadState, isLoaded: loadState.isLoaded || document !== undefined }}
      emptyState={document ? <></> : <DocumentUnavailable />}
      listHeader={
        document && (
          <>
            <ThemedText variant="title" role="heading">
              {getTitle(document.kind, document.title)}
            </ThemedText>
            <DocumentText document={document} />
            <AppendedNotes documentId={document.id} />
            {rows.length > 0 && <Section title={`${t('fields.hazards')} ${rows.length}`} />}
          </>
        )
      }
    />
  );
}
