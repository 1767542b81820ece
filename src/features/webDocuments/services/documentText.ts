import i18next from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import { formatDate } from '../../../shared/utils/siteTime';
import { isHighRisk, type DocumentKind, type WebDocument } from './documents';

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  workPlan: 'file-text',
  riskAssessment: 'shield',
};

export function formatValidity({ date, validUntil }: WebDocument): string {
  if (!validUntil || validUntil === date) {
    return formatDate(date, 'withYear');
  }
  return `${formatDate(date, 'withYear')} – ${formatDate(validUntil, 'withYear')}`;
}

/** Returns undefined for a document with no risk rows. */
export function formatRiskCounts({ riskRows }: WebDocument): string | undefined {
  const counts = { hazardCount: riskRows.length, highCount: riskRows.filter(isHighRisk).length };
  return riskRows.length > 0 ? i18next.t('webDocuments:riskCounts', counts) : undefined;
}
