import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedState, useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { formatPhone, joinDetails, toSearchKey } from '../../../shared/utils/text';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { useMemberLabels } from '../../lists';
import { MEMBER_FILTERS, type Member, type MemberFilter } from '../services/memberFilters';

interface MemberItem {
  member: Member;
  details: string;
  searchTexts: (string | null)[];
}

interface MembersViewModel {
  items: MemberItem[];
  searchText: string;
  filter: MemberFilter;
  filterOptions: { value: MemberFilter; label: string }[];
  setSearchText(text: string): void;
  setFilter(filter: MemberFilter): void;
}

export function useMembersViewModel(): MembersViewModel {
  const { t } = useTranslation('members');
  const members = useRecords('member');
  const { isLoaded } = useFeedState();
  const getLabels = useMemberLabels();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');

  const allItems = useMemo(
    () =>
      sortBy(members, member => toSearchKey(member.name)).map(member => {
        const { job, crew } = getLabels(member);
        const details = joinDetails(job, crew);
        const phone = member.phone && formatPhone(member.phone);
        return {
          member,
          details,
          searchTexts: [member.name, phone, member.lowerJob, member.crew, details],
        };
      }),
    [members, getLabels],
  );
  const matchesSearch = useSearchMatcher(searchText);

  return {
    items: allItems.filter(
      item => MEMBER_FILTERS[filter](item.member) && matchesSearch(item.searchTexts),
    ),
    filterOptions: (Object.keys(MEMBER_FILTERS) as MemberFilter[]).map(value => ({
      value,
      label: isLoaded
        ? `${t(`filters.${value}`)} ${members.filter(MEMBER_FILTERS[value]).length}`
        : t(`filters.${value}`),
    })),
    searchText,
    filter,
    setSearchText,
    setFilter,
  };
}
