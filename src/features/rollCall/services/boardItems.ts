import i18next from 'i18next';
import { groupBy, sortBy } from '../../../shared/utils/collections';
import type { SearchMatcher } from '../../../shared/utils/search';
import type { GetListLabel } from '../../lists';
import type { Group, Person } from './roster';

export type BoardFilter = Exclude<Group, 'needsHelp'>;

export type BoardItem = { key: string; heading: string } | { key: string; person: Person };

export interface BoardQuery {
  filter: BoardFilter;
  searchText: string;
  /** People marked under this filter. They stay listed, so that no row moves under a thumb. */
  retainedUserIds: ReadonlySet<string>;
}

function createSection(key: string, title: string, people: Person[]): BoardItem[] {
  return [
    { key, heading: `${title} · ${people.length}` },
    ...sortBy(people, person => person.name).map(person => ({ key: person.userId, person })),
  ];
}

/** People who need help come first under every filter; the rest follow by crew. */
export function buildBoardItems(
  roster: readonly Person[],
  { filter, searchText, retainedUserIds }: BoardQuery,
  matchesSearch: SearchMatcher,
  getCrewLabel: GetListLabel,
): BoardItem[] {
  // A search covers every group, because the person in front of the administrator can be in any.
  const isListed = ({ userId, name, crew, group }: Person): boolean =>
    searchText.trim()
      ? matchesSearch([name, crew, crew && getCrewLabel(crew)])
      : group === filter || retainedUserIds.has(userId);
  const peopleNeedingHelp = roster.filter(person => person.group === 'needsHelp');
  const peopleByCrew = groupBy(
    roster.filter(person => person.group !== 'needsHelp' && isListed(person)),
    person => person.crew,
  );
  const crews = sortBy([...peopleByCrew], ([crew]) =>
    crew === null ? '1' : `0${getCrewLabel(crew)}`,
  );
  return [
    ...(peopleNeedingHelp.length > 0
      ? createSection('needsHelp', i18next.t('rollCall:group.needsHelp'), peopleNeedingHelp)
      : []),
    ...crews.flatMap(([crew, people]) =>
      createSection(
        `crew_${crew ?? ''}`,
        crew ? getCrewLabel(crew) : i18next.t('rollCall:board.noCrew'),
        people,
      ),
    ),
  ];
}
