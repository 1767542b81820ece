import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { StateMessage } from '../../../shared/components/StateMessage';
import { Slot } from '../../../shared/feature/Slot';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DocumentOverview } from '../components/DocumentOverview';
import { RiskRowItem } from '../components/RiskRowItem';
import { useWebDocumentViewModel } from '../viewmodels/useWebDocumentViewModel';

export function WebDocumentScreen({ route, navigation }: ScreenProps<'WebDocument'>): ReactNode {
  const { t } = useTranslation(['webDocuments', 'common']);
  const { documentId } = route.params;
  const model = useWebDocumentViewModel(documentId);
  const { document, loadState } = model;

  if (!document) {
    return (
      <DetailContainer
        title={t('title')}
        loadState={loadState}
        emptyState={
          <StateMessage
            icon="slash"
            tone="warning"
            title={t('unavailableTitle')}
            message={t('unavailableMessage')}
          >
            <Button label={t('common:close')} variant="secondary" onPress={navigation.goBack} />
          </StateMessage>
        }
      />
    );
  }
  return (
    <ListContainer
      title={t(`kinds.${document.kind}`)}
      subtitle={t('subtitle')}
      listHeader={<DocumentOverview document={document} model={model} />}
      items={model.riskRows}
      getKey={row => row.id}
      renderItem={row => <RiskRowItem row={row} variant="card" />}
      loadState={{ ...loadState, isLoaded: true }}
      emptyState={<></>}
      footer={model.hasActions && <Slot name="webDocumentActions" documentId={documentId} />}
    />
  );
}
