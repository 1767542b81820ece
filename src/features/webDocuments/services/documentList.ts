import { groupBy, sortBy } from '../../../shared/utils/collections';
import type { SearchMatcher } from '../../../shared/utils/search';
import { isValidOn, sortDocuments, type DocumentKind, type WebDocument } from './documents';

export interface DocumentFilter {
  searchText: string;
  kind: DocumentKind | null;
  /** Only documents that are valid on this date. */
  date: string | null;
}

export interface DocumentListItem {
  document: WebDocument;
  /** Set on the first document of each date. */
  headingDate?: string;
}

/** Today's documents come first, whatever their first date; the others follow, newest first. */
export function buildDocumentList(
  documents: readonly WebDocument[],
  { kind, date }: DocumentFilter,
  matchesSearch: SearchMatcher,
  today: string,
): DocumentListItem[] {
  const matches = documents.filter(
    document =>
      (!kind || document.kind === kind) &&
      (!date || isValidOn(document, date)) &&
      matchesSearch([document.title, ...document.riskRows.map(row => row.hazard)]),
  );
  const groups = groupBy(
    matches,
    document => date ?? (isValidOn(document, today) ? today : document.date),
  );
  const newestFirst = sortBy([...groups], ([groupDate]) => groupDate, 'desc');
  return sortBy(newestFirst, ([groupDate]) => Number(groupDate !== today)).flatMap(
    ([groupDate, group]) =>
      sortDocuments(group).map((document, index) => ({
        document,
        headingDate: index === 0 ? groupDate : undefined,
      })),
  );
}
