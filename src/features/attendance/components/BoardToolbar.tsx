import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../shared/components/Chip';
import { SearchField } from '../../../shared/components/SearchField';
import type { BoardViewModel } from '../viewmodels/useBoardViewModel';

export function BoardToolbar({
  criteria,
  filterCounts,
  updateCriteria,
}: BoardViewModel): ReactNode {
  const { t } = useTranslation('attendance');
  const options = filterCounts.map(({ filter, count }) => ({
    value: filter,
    label: `${t(filter === 'all' || filter === 'flagged' ? `board.${filter}` : `status.${filter}`)} ${count}`,
  }));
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

export function CrewFilter({ criteria, crews, updateCriteria }: BoardViewModel): ReactNode {
  const { t } = useTranslation('attendance');
  const options = [
    { value: null, label: t('board.allCrews') },
    ...crews.map(crew => ({ value: crew, label: crew })),
  ];
  return (
    <FilterChips
      options={options}
      value={criteria.crew}
      onChange={crew => updateCriteria({ crew })}
    />
  );
}
