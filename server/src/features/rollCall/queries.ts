import { and, arrayContains, eq, isNull, lt, ne, or, sql } from 'drizzle-orm';
import type { SiteWrite } from '../../records/siteWrite.js';
import { memberships } from '../members/tables.js';
import { rollCallEntries, rollCalls, type RollCallRow } from './tables.js';

export async function findRollCallByStartId(
  { transaction, siteId }: SiteWrite,
  startId: string,
): Promise<RollCallRow | undefined> {
  const [rollCall] = await transaction
    .select()
    .from(rollCalls)
    .where(and(eq(rollCalls.siteId, siteId), arrayContains(rollCalls.startIds, [startId])));
  return rollCall;
}

export async function findOpenRollCall({
  transaction,
  siteId,
}: SiteWrite): Promise<RollCallRow | undefined> {
  const [rollCall] = await transaction
    .select()
    .from(rollCalls)
    .where(and(eq(rollCalls.siteId, siteId), isNull(rollCalls.endedAt)));
  return rollCall;
}

export async function updateRollCall(
  { transaction, version }: SiteWrite,
  id: string,
  changes: Partial<RollCallRow>,
): Promise<void> {
  await transaction
    .update(rollCalls)
    .set({ ...changes, version })
    .where(eq(rollCalls.id, id));
}

/** Sets `markedAt` to `cutoffTime`, so that an older mark that is still queued does not apply. */
export async function resetSafeMarks(
  { transaction, version }: SiteWrite,
  rollCallId: string,
  cutoffTime: Date,
): Promise<void> {
  await transaction
    .update(rollCallEntries)
    .set({
      version,
      status: 'unconfirmed',
      markedAt: cutoffTime,
      markedById: null,
      markedByName: null,
    })
    .where(
      and(
        eq(rollCallEntries.rollCallId, rollCallId),
        ne(rollCallEntries.status, 'needsHelp'),
        or(isNull(rollCallEntries.markedAt), lt(rollCallEntries.markedAt, cutoffTime)),
      ),
    );
}

/** Adds an entry for each current member who has none. A member who was expected stays expected. */
export async function upsertEntries(
  { transaction, siteId, version }: SiteWrite,
  rollCallId: string,
  expectedUserIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    insert into ${rollCallEntries} (site_id, version, roll_call_id, user_id, name, crew, is_expected)
    select site_id, ${version}, ${rollCallId}, user_id, name, crew,
           user_id = any(${sql.param(expectedUserIds)}::uuid[])
    from ${memberships} where site_id = ${siteId} and removed_at is null
    on conflict (roll_call_id, user_id) do update set is_expected = true, version = ${version}
    where excluded.is_expected and not ${rollCallEntries.isExpected}`);
}
