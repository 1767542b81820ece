import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { RowContent } from '../../../shared/components/Row';
import { SearchField } from '../../../shared/components/SearchField';
import { StateMessage } from '../../../shared/components/StateMessage';
import { ThemedText } from '../../../shared/components/ThemedText';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { spacing } from '../../../shared/theme';
import { useSiteListViewModel } from '../viewmodels/useSiteListViewModel';

export function SiteListScreen({ route, navigation }: ScreenProps<'SiteList'>): ReactNode {
  const { t } = useTranslation('lists');
  const { kind } = route.params;
  const { entryCount, rows, query, setQuery } = useSiteListViewModel(kind);
  const openForm = (entryName?: string): void =>
    navigation.navigate('ListEntryForm', { kind, entryName });
  return (
    <ListContainer
      title={t(`kinds.${kind}.title`)}
      subtitle={t('entryCount', { total: entryCount })}
      loadState={useFeedState()}
      toolbar={
        entryCount > 0 && <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      }
      items={rows}
      searchText={query}
      getKey={row => row.name}
      renderItem={({ name, label, childLabels }) => (
        <Card onPress={() => openForm(name)} style={styles.card}>
          <RowContent title={label} hasChevron />
          {childLabels ? (
            <ThemedText variant="secondary" numberOfLines={2}>
              {childLabels}
            </ThemedText>
          ) : null}
        </Card>
      )}
      emptyState={
        entryCount === 0 ? (
          <StateMessage icon="users" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <NoMatchesMessage />
        )
      }
      footer={<Button label={t(`kinds.${kind}.add`)} icon="plus" onPress={() => openForm()} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
