import type { RecordOf, Schemas } from '../../../shared/api/types';
import { groupBy, sortBy } from '../../../shared/utils/collections';

export type WebDocument = RecordOf<'webDocument'>;
export type DocumentKind = WebDocument['kind'];

const MIN_HIGH_RISK_LEVEL = 4;

export function isHighRisk({ level }: Pick<Schemas['RiskRow'], 'level'>): boolean {
  return level >= MIN_HIGH_RISK_LEVEL;
}

export function isValidOn(document: WebDocument, date: string): boolean {
  return document.date <= date && date <= (document.validUntil ?? document.date);
}

/** Sorts by date, newest first, with each plan directly before its risk assessments. */
export function sortDocuments(documents: readonly WebDocument[]): WebDocument[] {
  const byTitle = sortBy(documents, document => document.title);
  const byPlan = groupBy(
    sortBy(byTitle, document => document.date, 'desc'),
    document => (document.kind === 'riskAssessment' && document.linkedWorkPlanId) || document.id,
  );
  return [...byPlan.values()].flatMap(group =>
    sortBy(group, document => Number(document.kind !== 'workPlan')),
  );
}

/** Returns the documents that are valid on `date`. Those of `workPlanIds` come first. */
export function selectDocumentsOfDate(
  documents: readonly WebDocument[],
  date: string,
  workPlanIds: string[] = [],
): WebDocument[] {
  return sortBy(
    sortDocuments(documents.filter(document => isValidOn(document, date))),
    ({ id, linkedWorkPlanId }) =>
      Number(!workPlanIds.some(planId => planId === id || planId === linkedWorkPlanId)),
  );
}
