import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { RowGroup } from '../../../shared/components/Row';
import { SearchField } from '../../../shared/components/SearchField';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useFeedState } from '../../../shared/sync/useRecords';
import { joinDetails } from '../../../shared/utils/text';
import { AttentionRow } from '../components/AttentionRow';
import { useCategoryViewModel } from '../viewmodels/useCategoryViewModel';

export function AttentionCategoryScreen({
  navigation,
  route,
}: ScreenProps<'AttentionCategory'>): ReactNode {
  const { t } = useTranslation(['attention', 'common']);
  const { category } = route.params;
  const { items, totalCount, searchText, setSearchText, describeItem } =
    useCategoryViewModel(category);
  return (
    <ListContainer
      title={t(`categories.${category}`)}
      subtitle={joinDetails(t('title'), String(totalCount))}
      toolbar={
        totalCount > 0 && (
          <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        )
      }
      items={items}
      searchText={searchText}
      getKey={item => item.id}
      renderItem={item => (
        <RowGroup>
          <AttentionRow item={item} {...describeItem(item)} />
        </RowGroup>
      )}
      loadState={useFeedState()}
      emptyState={
        totalCount > 0 ? (
          <NoMatchesMessage />
        ) : (
          <StateMessage
            icon="check-circle"
            tone="success"
            title={t('emptyTitle')}
            message={t('categoryEmptyMessage')}
          >
            <Button label={t('common:done')} onPress={navigation.goBack} />
          </StateMessage>
        )
      }
    />
  );
}
