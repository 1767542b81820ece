import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import { createFieldError, ProblemError, staleVersion } from '../../http/problem.js';
import type { MemberWrite } from '../../http/writeRoute.js';
import { getRecord } from '../../records/recordQueries.js';
import { announceToEveryMember } from '../../records/siteWrite.js';
import { defaultLists } from './defaults/index.js';
import { siteListType, type SiteList, type SiteListInput } from './schemas.js';
import { LIST_KINDS, siteLists, type ListEntry, type ListKind } from './tables.js';

export async function insertDefaultLists(
  database: Queryable,
  siteId: string,
  version: number,
): Promise<void> {
  await database
    .insert(siteLists)
    .values(LIST_KINDS.map(kind => ({ siteId, version, kind, entries: defaultLists[kind] })));
}

export async function getSiteList(
  database: Queryable,
  siteId: string,
  kind: ListKind,
): Promise<SiteList> {
  return getFirstRow(
    await database
      .select()
      .from(siteLists)
      .where(and(eq(siteLists.siteId, siteId), eq(siteLists.kind, kind))),
  );
}

/** Forms require a choice from both levels of every list except `crews`. */
function assertListShape(kind: ListKind, entries: ListEntry[]): void {
  const expectsChildren = kind !== 'crews';
  if (expectsChildren && entries.length === 0) {
    throw createFieldError('entries', `Expected at least 1 entry in ${kind}`);
  }
  const index = entries.findIndex(entry => entry.children.length > 0 !== expectsChildren);
  if (index >= 0) {
    throw createFieldError(
      `entries.${index}.children`,
      `Expected ${expectsChildren ? 'at least 1 child' : 'no children'} in ${kind}`,
    );
  }
}

export async function updateSiteList(
  write: MemberWrite,
  id: string,
  { version, entries }: SiteListInput,
): Promise<SiteList> {
  const list = await getRecord(write.transaction, siteListType, write.actor, id);
  assertListShape(list.kind, entries);
  if (list.version !== version) {
    throw new ProblemError(staleVersion);
  }
  await write.transaction
    .update(siteLists)
    .set({ entries, version: write.version })
    .where(eq(siteLists.id, id));
  write.auditDetails = { kind: list.kind };
  announceToEveryMember(write);
  return { ...list, entries, version: write.version };
}
