import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedState, useRecords } from '../../../shared/sync/useRecords';
import { sortBy } from '../../../shared/utils/collections';
import { joinDetails, toSearchKey } from '../../../shared/utils/text';
import { useMemberLabels } from '../../lists';
import {
  createMemberSearchKey,
  MEMBER_FILTERS,
  type Member,
  type MemberFilter,
} from '../services/memberFilters';

interface MemberItem {
  member: Member;
  details: string;
  searchKey: string;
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
        return { member, details, searchKey: createMemberSearchKey(member, details) };
      }),
    [members, getLabels],
  );
  const queryKey = toSearchKey(searchText);

  return {
    items: allItems.filter(
      item => MEMBER_FILTERS[filter](item.member) && item.searchKey.includes(queryKey),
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
