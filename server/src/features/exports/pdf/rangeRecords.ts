import { and, ne } from 'drizzle-orm';
import { dailyWorks } from '../../dailyWorks/tables.js';
import { findings } from '../../findings/tables.js';
import { machineInspections } from '../../machinery/tables.js';
import { signedDocuments, type SignedDocumentRow } from '../../signedDocuments/tables.js';
import { stopWorkRequests } from '../../stopWork/tables.js';
import { buildRangeFilter, type ExportContext } from '../exportContext.js';
import { loadHealthFlags, type HealthFlagRow } from '../healthRecords.js';

export type InspectionRow = typeof machineInspections.$inferSelect;
export type FindingRow = typeof findings.$inferSelect;
export type StopWorkRow = typeof stopWorkRequests.$inferSelect;

/** The records of a date range. Images and the documents' content are loaded page by page. */
export interface RangeRecords {
  works: (typeof dailyWorks.$inferSelect)[];
  documents: Pick<SignedDocumentRow, 'id' | 'date' | 'kind' | 'dailyWorkId'>[];
  inspections: InspectionRow[];
  findings: FindingRow[];
  stopWorkRequests: StopWorkRow[];
  healthFlags: HealthFlagRow[];
}

export async function loadRangeRecords(context: ExportContext): Promise<RangeRecords> {
  const { request } = context;
  const { database } = context.dependencies;
  const { id, date, kind, dailyWorkId } = signedDocuments;
  return {
    works: await database
      .select()
      .from(dailyWorks)
      .where(buildRangeFilter(dailyWorks, request))
      .orderBy(dailyWorks.createdAt),
    documents: await database
      .select({ id, date, kind, dailyWorkId })
      .from(signedDocuments)
      .where(and(buildRangeFilter(signedDocuments, request), ne(signedDocuments.status, 'draft')))
      .orderBy(signedDocuments.createdAt),
    inspections: await database
      .select()
      .from(machineInspections)
      .where(buildRangeFilter(machineInspections, request))
      .orderBy(machineInspections.occurredAt),
    findings: await database
      .select()
      .from(findings)
      .where(buildRangeFilter(findings, request))
      .orderBy(findings.createdAt),
    stopWorkRequests: await database
      .select()
      .from(stopWorkRequests)
      .where(buildRangeFilter(stopWorkRequests, request))
      .orderBy(stopWorkRequests.receivedAt),
    healthFlags: await loadHealthFlags(context),
  };
}

export function selectDate(records: RangeRecords, date: string): RangeRecords {
  const isOnDate = (record: { date: string }): boolean => record.date === date;
  return {
    works: records.works.filter(isOnDate),
    documents: records.documents.filter(isOnDate),
    inspections: records.inspections.filter(isOnDate),
    findings: records.findings.filter(isOnDate),
    stopWorkRequests: records.stopWorkRequests.filter(isOnDate),
    healthFlags: records.healthFlags.filter(isOnDate),
  };
}
