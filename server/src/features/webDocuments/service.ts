import { and, eq, inArray, not, notInArray, sql } from 'drizzle-orm';
import {
  announceToEveryMember,
  recordAudit,
  recordDeletion,
  type SiteWrite,
} from '../../records/siteWrite.js';
import { getSnapshotFirstDate } from '../../records/snapshot.js';
import type { WebDocumentInput } from './inputSchemas.js';
import { isValidOnOrAfter } from './queries.js';
import { webDocumentType } from './schemas.js';
import { webDocuments } from './tables.js';

const metadataColumns = sql`array['version', 'content_version', 'updated_at']`;
const isContentChanged = sql`
  to_jsonb(${webDocuments}) - ${metadataColumns} <> to_jsonb(excluded) - ${metadataColumns}`;

/**
 * A snapshot holds an old assessment only with its plan. When `documents` bring a plan into the
 * snapshot, a new `version` delivers such assessments to the phones that synced without them.
 * `contentVersion` keeps the previous value, so that their copies are not marked as outdated.
 */
async function redeliverLinkedAssessments(
  { transaction, siteId, version, now }: SiteWrite,
  documents: WebDocumentInput[],
): Promise<void> {
  const firstDate = getSnapshotFirstDate(now);
  const planIds = documents
    .filter(
      ({ kind, date, validUntil }) => kind === 'workPlan' && (validUntil ?? date) >= firstDate,
    )
    .map(plan => plan.id);
  const snapshotIds = transaction
    .select({ id: webDocuments.id })
    .from(webDocuments)
    .where(and(eq(webDocuments.siteId, siteId), isValidOnOrAfter(firstDate)));
  await transaction
    .update(webDocuments)
    .set({
      version,
      contentVersion: sql`coalesce(${webDocuments.contentVersion}, ${webDocuments.version})`,
    })
    .where(
      and(
        eq(webDocuments.siteId, siteId),
        inArray(webDocuments.linkedWorkPlanId, planIds),
        notInArray(webDocuments.linkedWorkPlanId, snapshotIds),
        not(isValidOnOrAfter(firstDate)),
      ),
    );
}

/**
 * Creates or replaces `documents`, whose ids must be distinct. An unchanged document keeps its
 * `version`, so a repeated import neither marks copies as outdated nor makes phones download it.
 */
export async function saveWebDocuments(
  write: SiteWrite,
  documents: WebDocumentInput[],
): Promise<void> {
  const { transaction, siteId, version, now } = write;
  await redeliverLinkedAssessments(write, documents);
  const changedRows = await transaction
    .insert(webDocuments)
    .values(documents.map(document => ({ ...document, siteId, version, updatedAt: now })))
    .onConflictDoUpdate({
      target: [webDocuments.siteId, webDocuments.id],
      set: {
        kind: sql`excluded.kind`,
        date: sql`excluded.date`,
        validUntil: sql`excluded.valid_until`,
        title: sql`excluded.title`,
        sections: sql`excluded.sections`,
        riskRows: sql`excluded.risk_rows`,
        trainingContent: sql`excluded.training_content`,
        linkedWorkPlanId: sql`excluded.linked_work_plan_id`,
        version,
        contentVersion: null,
        updatedAt: now,
      },
      setWhere: isContentChanged,
    })
    .returning({ id: webDocuments.id });
  if (changedRows.length > 0) {
    announceToEveryMember(write);
    const details = { documentIds: changedRows.map(row => row.id) };
    await recordAudit(write, { actorId: null, action: 'saveWebDocuments', details });
  }
}

/** Does nothing for an unknown `id`, so that the web system can repeat a request. */
export async function deleteWebDocument(write: SiteWrite, id: string): Promise<void> {
  const { rowCount } = await write.transaction
    .delete(webDocuments)
    .where(and(eq(webDocuments.siteId, write.siteId), eq(webDocuments.id, id)));
  if (rowCount) {
    await recordDeletion(write, webDocumentType, id);
    await recordAudit(write, { actorId: null, action: 'deleteWebDocument', recordId: id });
  }
}
