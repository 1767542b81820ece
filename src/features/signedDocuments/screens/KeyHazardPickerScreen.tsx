import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { SearchField } from '../../../shared/components/SearchField';
import { Touchable } from '../../../shared/components/Touchable';
import { useStackNavigation, type ScreenProps } from '../../../shared/navigation/routes';
import type { LoadState } from '../../../shared/sync/useRecords';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { rankRiskRows, type SignedDocument } from '../../signatures';
import { RiskRowItem } from '../../webDocuments';
import { DocumentLoader } from '../components/DocumentLoader';
import { useDraftValues } from '../viewmodels/useDraftValues';

function HazardList({
  document,
  loadState,
}: {
  document: SignedDocument;
  loadState: LoadState;
}): ReactNode {
  const { t } = useTranslation('signedDocuments');
  const navigation = useStackNavigation();
  const [{ keyRiskRowId }, updateValues] = useDraftValues(document);

  const [searchText, setSearchText] = useState('');
  const matchesSearch = useSearchMatcher(searchText);

  function chooseRow(rowId: string | null): void {
    updateValues({ keyRiskRowId: rowId });
    navigation.goBack();
  }

  return (
    <ListContainer
      title={t('keyHazard')}
      subtitle={t('keyHazardHint')}
      toolbar={
        <SearchField label={t('searchHazards')} value={searchText} onChangeText={setSearchText} />
      }
      items={rankRiskRows(document.copy.riskRows, null).filter(row => matchesSearch([row.hazard]))}
      searchText={searchText}
      getKey={row => row.id}
      renderItem={row => (
        <Touchable
          role="radio"
          aria-checked={row.id === keyRiskRowId}
          onPress={() => chooseRow(row.id)}
        >
          <RiskRowItem row={row} variant="card" isKey={row.id === keyRiskRowId} isSummary />
        </Touchable>
      )}
      loadState={loadState}
      emptyState={<NoMatchesMessage />}
      footer={
        keyRiskRowId && (
          <Button label={t('clearKeyHazard')} variant="secondary" onPress={() => chooseRow(null)} />
        )
      }
    />
  );
}

export function KeyHazardPickerScreen({ route }: ScreenProps<'KeyHazardPicker'>): ReactNode {
  return (
    <DocumentLoader documentId={route.params.documentId}>
      {loaded => <HazardList {...loaded} />}
    </DocumentLoader>
  );
}
