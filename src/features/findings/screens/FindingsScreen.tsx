import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { FilterChips } from '../../../shared/components/Chip';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { Notice } from '../../../shared/components/Notice';
import { SearchField } from '../../../shared/components/SearchField';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDate } from '../../../shared/utils/siteTime';
import { FindingCard } from '../components/FindingCard';
import { useFindingsViewModel, type FindingFilter } from '../viewmodels/useFindingsViewModel';

const FILTERS: FindingFilter[] = ['all', 'open', 'resolved'];

export function FindingsScreen({ navigation }: ScreenProps<'Findings'>): ReactNode {
  const { t } = useTranslation(['findings', 'common']);
  const model = useFindingsViewModel();
  const { counts, date, today } = model;
  const hasFindings = counts.all > 0;
  const filterOptions = FILTERS.map(value => ({
    value,
    label: `${value === 'all' ? t('common:all') : t(`statuses.${value}`)} ${counts[value]}`,
  }));
  const addButton = (
    <Button
      label={t(model.hasDraft ? 'continueDraft' : 'newFinding')}
      icon={model.hasDraft ? 'edit-3' : 'plus'}
      onPress={() => navigation.navigate('FindingForm')}
    />
  );

  return (
    <ListContainer
      title={t('title')}
      subtitle={date ? formatDate(date) : t('recentAndOpen')}
      headerActions={
        <DateButton date={date ?? today} maximumDate={today} onChange={model.setDate} />
      }
      toolbar={
        hasFindings && (
          <>
            <SearchField
              label={t('search')}
              value={model.searchText}
              onChangeText={model.setSearchText}
            />
            <FilterChips options={filterOptions} value={model.filter} onChange={model.setFilter} />
          </>
        )
      }
      listHeader={
        date && (
          <Notice
            tone="info"
            icon="calendar"
            text={formatDate(date, 'withYear')}
            action={{ label: t('showRecent'), onPress: () => model.setDate(null) }}
          />
        )
      }
      items={model.items}
      getKey={finding => finding.id}
      renderItem={finding => <FindingCard finding={finding} today={today} />}
      loadState={model.loadState}
      emptyState={
        hasFindings ? (
          <StateMessage
            icon="search"
            title={t('common:noMatchesTitle')}
            message={t('common:noMatchesMessage')}
          />
        ) : (
          <StateMessage icon="alert-triangle" title={t('emptyTitle')} message={t('emptyMessage')}>
            {addButton}
          </StateMessage>
        )
      }
      footer={(hasFindings || !model.loadState.isLoaded) && addButton}
    />
  );
}
