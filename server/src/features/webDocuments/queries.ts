import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { webDocuments } from './tables.js';

export type WebDocumentRow = typeof webDocuments.$inferSelect;

export function isValidOnOrAfter(date: string): SQL {
  return sql`coalesce(${webDocuments.validUntil}, ${webDocuments.date}) >= ${date}`;
}

export function isValidOn(date: string): SQL | undefined {
  return and(lte(webDocuments.date, date), isValidOnOrAfter(date));
}

/** Returns undefined for a document that the web system has deleted. */
export async function findWebDocument(
  database: Queryable,
  siteId: string,
  id: string,
): Promise<WebDocumentRow | undefined> {
  const [row] = await database
    .select()
    .from(webDocuments)
    .where(and(eq(webDocuments.siteId, siteId), eq(webDocuments.id, id)));
  return row;
}

/** Returns the risk assessments linked to a work plan, oldest first. */
export function listLinkedRiskAssessments(
  database: Queryable,
  siteId: string,
  workPlanId: string,
): Promise<WebDocumentRow[]> {
  return database
    .select()
    .from(webDocuments)
    .where(
      and(
        eq(webDocuments.siteId, siteId),
        eq(webDocuments.kind, 'riskAssessment'),
        eq(webDocuments.linkedWorkPlanId, workPlanId),
      ),
    )
    .orderBy(webDocuments.date, webDocuments.title, webDocuments.id);
}

/** Returns the title of each work plan that is valid on `date`, by id. */
export async function getWorkPlanTitles(
  database: Queryable,
  siteId: string,
  date: string,
): Promise<Map<string, string>> {
  const rows = await database
    .select({ id: webDocuments.id, title: webDocuments.title })
    .from(webDocuments)
    .where(
      and(eq(webDocuments.siteId, siteId), eq(webDocuments.kind, 'workPlan'), isValidOn(date)),
    );
  return new Map(rows.map(({ id, title }) => [id, title]));
}
