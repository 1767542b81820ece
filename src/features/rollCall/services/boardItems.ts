import i18next from 'i18next';
import { groupBy, sortBy } from '../../../shared/utils/collections';
import { toSearchKey } from '../../../shared/utils/text';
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

/** A search covers every group, because the person in front of the administrator can be in any. */
function isListed(
  person: Person,
  { filter, searchText, retainedUserIds }: BoardQuery,
  getCrewLabel: GetListLabel,
): boolean {
  const searchKey = toSearchKey(searchText);
  if (searchKey) {
    const crew = person.crew ?? '';
    return [person.name, crew, getCrewLabel(crew)].some(text =>
      toSearchKey(text).includes(searchKey),
    );
  }
  return person.group === filter || retainedUserIds.has(person.userId);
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
  query: BoardQuery,
  getCrewLabel: GetListLabel,
): BoardItem[] {
  const peopleNeedingHelp = roster.filter(person => person.group === 'needsHelp');
  const peopleByCrew = groupBy(
    roster.filter(person => person.group !== 'needsHelp' && isListed(person, query, getCrewLabel)),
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
