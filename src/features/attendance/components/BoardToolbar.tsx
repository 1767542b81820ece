import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../shared/components/Chip';
import { SearchField } from '../../../shared/components/SearchField';
import type { BoardViewModel } from '../viewmodels/useBoardViewModel';

export function BoardToolbar({
  criteria,
  filterCounts,
  loadState,
  updateCriteria,
}: BoardViewModel): ReactNode {
  const { t } = useTranslation('attendance');
  const options = filterCounts.map(({ filter, count }) => {
    const label = t(
      filter === 'all' || filter === 'flagged' ? `board.${filter}` : `status.${filter}`,
    );
    return { value: filter, label: loadState.isLoaded ? `${label} ${count}` : label };
  });
  return (
    <>
      <SearchField
        label={t('board.search')}
        value={criteria.searchText}
        onChangeText={searchText => updateCriteria({ searchText })}
      />
      <FilterChips
        options={options}
        value={criteria.filter}
        onChange={filter => updateCriteria({ filter })}
      />
    </>
  );
}

export function CrewFilter({ criteria, crews, selectCrew }: BoardViewModel): ReactNode {
  const { t } = useTranslation('attendance');
  const options = [{ value: null, label: t('board.allCrews') }, ...crews];
  return <FilterChips options={options} value={criteria.crew} onChange={selectCrew} />;
}
