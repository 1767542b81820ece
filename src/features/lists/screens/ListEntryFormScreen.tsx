import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailContainer } from '../../../shared/components/containers/DetailContainer';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { EntryForm } from '../components/EntryForm';
import { useSiteListRecord } from '../viewmodels/useSiteList';

export function ListEntryFormScreen({ route }: ScreenProps<'ListEntryForm'>): ReactNode {
  const { t } = useTranslation('lists');
  const { kind, entryName } = route.params;
  const list = useSiteListRecord(kind);
  const loadState = useFeedState();
  return list ? (
    <EntryForm list={list} entryName={entryName} />
  ) : (
    <DetailContainer title={t(`kinds.${kind}.title`)} loadState={loadState} />
  );
}
