import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { FilterChips } from '../../../shared/components/Chip';
import { ListContainer } from '../../../shared/components/containers/ListContainer';
import { DateButton } from '../../../shared/components/DateButton';
import { NoMatchesMessage } from '../../../shared/components/NoMatchesMessage';
import { SearchField } from '../../../shared/components/SearchField';
import { StateMessage } from '../../../shared/components/StateMessage';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatChosenDate } from '../../../shared/utils/siteTime';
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

  const dateFooter = date && (
    <ButtonRow
      secondary={
        <Button label={t('showRecent')} variant="secondary" onPress={() => model.setDate(null)} />
      }
    >
      {addButton}
    </ButtonRow>
  );

  return (
    <ListContainer
      title={t('title')}
      subtitle={date ? formatChosenDate(date, today) : t('recentAndOpen')}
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
      items={model.items}
      searchText={model.searchText}
      getKey={finding => finding.id}
      renderItem={finding => <FindingCard finding={finding} today={today} />}
      loadState={model.loadState}
      emptyState={
        hasFindings ? (
          <NoMatchesMessage />
        ) : (
          <StateMessage
            icon="alert-triangle"
            title={t('emptyTitle')}
            message={t(date ? 'emptyDateMessage' : 'emptyMessage')}
          >
            {!date && addButton}
          </StateMessage>
        )
      }
      footer={dateFooter ?? ((hasFindings || !model.loadState.isLoaded) && addButton)}
    />
  );
}
