import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../shared/sync/useRecords';
import { useSearchMatcher } from '../../../shared/utils/useSearchMatcher';
import { useOnSiteUserIds } from '../../attendance';
import { useListLabel } from '../../lists';
import { selectMembers, type Member } from '../services/members';

const ON_SITE_FILTER = 'onSite';
const CREW_FILTER_PREFIX = 'crew:';

export interface MemberFilter {
  /** The members who match the search and the filter, by name. */
  members: Member[];
  onSiteUserIds: ReadonlySet<string>;
  searchText: string;
  setSearchText(text: string): void;
  filterOptions: { value: string | null; label: string }[];
  filter: string | null;
  setFilter(filter: string | null): void;
}

/** `attendeeIds` are listed even after they leave the site, so that they can be deselected. */
export function useMemberFilter(attendeeIds?: ReadonlySet<string>): MemberFilter {
  const { t } = useTranslation(['signedDocuments', 'common']);
  const allMembers = useRecords('member');
  const getCrewLabel = useListLabel('crews');
  const onSiteUserIds = useOnSiteUserIds();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<string | null>(null);
  const matchesSearch = useSearchMatcher(searchText);
  const members = useMemo(() => selectMembers(allMembers, attendeeIds), [allMembers, attendeeIds]);

  function matchesFilter({ userId, crew }: Member): boolean {
    return filter === ON_SITE_FILTER
      ? onSiteUserIds.has(userId)
      : filter === null || filter === `${CREW_FILTER_PREFIX}${crew}`;
  }

  const crews = [...new Set(members.flatMap(member => member.crew ?? []))].sort();
  return {
    members: members.filter(
      member =>
        matchesFilter(member) &&
        matchesSearch([member.name, member.crew, member.crew && getCrewLabel(member.crew)]),
    ),
    onSiteUserIds,
    searchText,
    setSearchText,
    filterOptions: [
      { value: null, label: t('common:all') },
      { value: ON_SITE_FILTER, label: t('onSite') },
      ...crews.map(crew => ({ value: `${CREW_FILTER_PREFIX}${crew}`, label: getCrewLabel(crew) })),
    ],
    filter,
    setFilter,
  };
}
