import { eq, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../database/batchedQuery.js';
import { buildBulkInsert } from '../database/bulkInsert.js';
import type { Queryable } from '../database/connection.js';
import { getFirstRow } from '../database/rows.js';
import type { Dependencies } from '../dependencies.js';
import type { PushPayload } from '../gateways/pushGateway.js';
import type { Audience } from './changeAnnouncer.js';
import type { RecordType } from './recordType.js';
import { auditLog, siteCounters, tombstones } from './tables.js';

export type WriteDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'changeAnnouncer' | 'pushGateway' | 'logger'
>;

/** One writing transaction on one site. Every row that it changes gets `version`. */
export interface SiteWrite {
  transaction: Queryable;
  siteId: string;
  version: number;
  now: Date;
  /** Administrators always get an invalidation after the commit; add the others who see the change. */
  audience: Audience;
  /** Sent after the commit. */
  pushMessages: { userIds: string[]; payload: PushPayload }[];
}

export interface AuditEntry {
  actorId: string | null;
  action: string;
  recordId?: string;
  details?: object;
}

/**
 * Increments the site's counter before any other lock, so writes on one site are serialized and
 * commit in version order. Keep uploads, SMS and image work outside `callback`.
 */
export async function runSiteWrite<Result>(
  { database, clock, changeAnnouncer, pushGateway, logger }: WriteDependencies,
  siteId: string,
  callback: (write: SiteWrite) => Promise<Result>,
): Promise<Result> {
  const audience: Audience = { includesEveryMember: false, userIds: new Set() };
  const pushMessages: SiteWrite['pushMessages'] = [];
  const result = await database.transaction(async transaction => {
    const { version } = getFirstRow(
      await transaction
        .update(siteCounters)
        .set({ version: sql`${siteCounters.version} + 1` })
        .where(eq(siteCounters.siteId, siteId))
        .returning({ version: siteCounters.version }),
    );
    return callback({ transaction, siteId, version, now: clock.now(), audience, pushMessages });
  });
  changeAnnouncer.announceChange(siteId, audience);
  for (const { userIds, payload } of pushMessages) {
    pushGateway
      .notify(userIds, payload)
      .catch((error: unknown) => logger.warn({ error, siteId }, 'Push message was not sent'));
  }
  return result;
}

export function announceToUsers(write: SiteWrite, userIds: string[]): void {
  userIds.forEach(userId => write.audience.userIds.add(userId));
}

export function announceToEveryMember(write: SiteWrite): void {
  write.audience.includesEveryMember = true;
}

/** Removes a record from the caches of `userIds`, or from every member's when it is omitted. */
export async function recordDeletion(
  write: SiteWrite,
  type: RecordType,
  recordId: string,
  userIds?: string[],
): Promise<void> {
  if (userIds) {
    await recordDeletions(write, [{ type, recordId, userIds }]);
    return;
  }
  const { transaction, siteId, version } = write;
  await transaction.insert(tombstones).values({ siteId, version, recordType: type.name, recordId });
  announceToEveryMember(write);
}

/** Removes each record from the caches of its `userIds`, with one statement for any row count. */
export async function recordDeletions(
  write: SiteWrite,
  deletions: { type: RecordType; recordId: string; userIds: string[] }[],
): Promise<void> {
  const rows = deletions.flatMap(({ type, recordId, userIds }) =>
    [...new Set(userIds)].map(userId => ({ type: type.name, recordId, userId })),
  );
  await write.transaction.execute(sql`
    insert into ${tombstones} (site_id, version, record_type, record_id, user_id)
    select ${write.siteId}, ${write.version}, deletion.*
    from json_to_recordset(${JSON.stringify(rows)}) deletion (type text, "recordId" uuid, "userId" uuid)`);
  announceToUsers(
    write,
    rows.map(row => row.userId),
  );
}

const insertAuditEntry = defineBatchedQuery<typeof auditLog.$inferInsert, void>(
  async (transaction, entries) => {
    await transaction.execute(buildBulkInsert(auditLog, entries));
    return entries.map(() => undefined);
  },
);

export function recordAudit(write: SiteWrite, entry: AuditEntry): Promise<void> {
  return insertAuditEntry(write.transaction, {
    ...entry,
    siteId: write.siteId,
    createdAt: write.now,
  });
}
