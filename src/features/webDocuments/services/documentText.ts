import i18next from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import { formatDateRange } from '../../../shared/utils/dateRanges';
import { isHighRisk, type DocumentKind, type WebDocument } from './documents';

export const KIND_ICONS: Record<DocumentKind, IconName> = {
  workPlan: 'file-text',
  riskAssessment: 'shield',
};

export function formatValidity({ date, validUntil }: WebDocument): string {
  return formatDateRange(date, validUntil ?? date);
}

/** Returns undefined for a document with no risk rows. */
export function formatRiskCounts({ riskRows }: WebDocument): string | undefined {
  const counts = { count: riskRows.length, highCount: riskRows.filter(isHighRisk).length };
  return riskRows.length > 0 ? i18next.t('webDocuments:riskCounts', counts) : undefined;
}
