import { randomUUID } from 'node:crypto';
import { and, eq, lte, or, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { runSiteWrite } from '../../records/siteWrite.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/siteTime.js';
import { alertUsers } from '../alerts/index.js';
import { deleteLinkedObjects } from '../files/index.js';
import { listMemberUserIds } from '../members/index.js';
import { recordExports, type ExportRow } from './tables.js';

export const LEASE_MS = MINUTE_MS;

/** An export as it was when one attempt claimed it. */
export type Attempt = ExportRow & { storageKey: string };

function buildAttemptFilter({ id, storageKey }: Attempt): SQL | undefined {
  return and(eq(recordExports.id, id), eq(recordExports.storageKey, storageKey));
}

/** Claims the oldest export that is queued or whose lease has expired. */
export async function claimNextExport(dependencies: Dependencies): Promise<Attempt | undefined> {
  const isClaimable = or(
    eq(recordExports.status, 'queued'),
    and(
      eq(recordExports.status, 'running'),
      lte(recordExports.leaseExpiresAt, dependencies.clock.now()),
    ),
  );
  const [row] = await dependencies.database
    .select()
    .from(recordExports)
    .where(isClaimable)
    .orderBy(recordExports.createdAt)
    .limit(1);
  if (!row) {
    return undefined;
  }
  const attempt = await runSiteWrite(dependencies, row.siteId, async write => {
    const claim = {
      version: write.version,
      status: 'running' as const,
      progressPercentage: 0,
      storageKey: `exports/${randomUUID()}`,
      attemptCount: row.attemptCount + 1,
      leaseExpiresAt: addMilliseconds(write.now, LEASE_MS),
    };
    const { rowCount } = await write.transaction
      .update(recordExports)
      .set(claim)
      .where(and(eq(recordExports.id, row.id), eq(recordExports.version, row.version)));
    if (rowCount === 0) {
      return undefined;
    }
    await deleteLinkedObjects(write.transaction, [row]);
    return { ...row, ...claim };
  });
  return attempt ?? claimNextExport(dependencies);
}

export async function renewLease(
  { database, clock }: Dependencies,
  attempt: Attempt,
): Promise<void> {
  await database
    .update(recordExports)
    .set({ leaseExpiresAt: addMilliseconds(clock.now(), LEASE_MS) })
    .where(buildAttemptFilter(attempt));
}

/**
 * Returns false when the export was deleted or claimed by another attempt. A final status alerts
 * the requester, if they are still an administrator.
 */
export function updateAttempt(
  dependencies: Dependencies,
  attempt: Attempt,
  changes: Partial<ExportRow>,
): Promise<boolean> {
  const { id, siteId, requesterId, format, firstDate, lastDate } = attempt;
  return runSiteWrite(dependencies, siteId, async write => {
    const { rowCount } = await write.transaction
      .update(recordExports)
      .set({ ...changes, version: write.version })
      .where(buildAttemptFilter(attempt));
    if (rowCount === 0) {
      return false;
    }
    if (changes.status === 'ready' || changes.status === 'failed') {
      const administratorIds = await listMemberUserIds(write.transaction, siteId, 'admin');
      await alertUsers(
        write,
        administratorIds.filter(userId => userId === requesterId),
        {
          kind: changes.status === 'ready' ? 'exportReady' : 'exportFailed',
          recordId: id,
          parameters: { format, firstDate, lastDate },
        },
      );
    }
    return true;
  });
}
