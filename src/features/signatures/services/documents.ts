import type { RecordOf, Schemas } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { sortBy } from '../../../shared/utils/collections';
import { formatChosenDate, formatTime } from '../../../shared/utils/siteTime';
import { joinDetails } from '../../../shared/utils/text';

export type SignedDocument = RecordOf<'signedDocument'>;
export type DocumentKind = SignedDocument['kind'];

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  tbm: 'message-square',
  riskAssessment: 'shield',
  education: 'book-open',
  council: 'users',
  inspection: 'clipboard',
};

/** Returns the key hazard first, then the others from the highest level, in their written order. */
export function rankRiskRows(
  rows: Schemas['RiskRow'][],
  keyRiskRowId: string | null,
): Schemas['RiskRow'][] {
  return sortBy(rows, row => (row.id === keyRiskRowId ? Infinity : row.level), 'desc');
}

/** Returns, for example, "Mon 11 Jan · 07:00–07:10". */
export function formatDocumentTime(
  { date, startsAt, endsAt }: SignedDocument,
  today: string,
): string {
  const times = [startsAt, endsAt].flatMap(instant => (instant ? [formatTime(instant)] : []));
  return joinDetails(formatChosenDate(date, today), times.join('–'));
}
