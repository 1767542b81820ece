import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { getSnapshotFirstDate } from '../../records/snapshot.js';
import { cursorExpired, decodeCursor, encodeCursor, type Cursor } from './cursor.js';
import type { QueryFeed } from './feedQuery.js';

export interface SyncPage {
  records: Record<string, object[]>;
  deletions: { type: string; id: string; version: number }[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
}

export async function readSyncPage(
  { database, clock }: Dependencies,
  queryFeed: QueryFeed,
  member: Member,
  cursorText?: string,
): Promise<SyncPage> {
  const cursor = cursorText ? decodeCursor(cursorText) : undefined;
  const firstDate = cursor ? cursor.snapshot?.firstDate : getSnapshotFirstDate(clock.now());
  const { epoch, siteVersion, changes } = await queryFeed(database, {
    member,
    cursor,
    firstDate,
  });
  const { accessVersion } = member;
  if (
    cursor &&
    (cursor.epoch !== epoch ||
      cursor.accessVersion !== accessVersion ||
      cursor.version > siteVersion)
  ) {
    throw new ProblemError(cursorExpired);
  }

  const lastChange = changes.find(change => change.isPageFull);
  const nextCursor: Cursor = lastChange
    ? {
        epoch,
        accessVersion,
        version: lastChange.version,
        lastRow: { type: lastChange.type, id: lastChange.id },
        snapshot: firstDate ? (cursor?.snapshot ?? { version: siteVersion, firstDate }) : undefined,
      }
    : { epoch, accessVersion, version: siteVersion };

  const page: SyncPage = {
    records: {},
    deletions: [],
    cursor: encodeCursor(nextCursor),
    hasMore: lastChange !== undefined,
    serverTime: clock.now().toISOString(),
  };
  for (const { type, id, version, record } of changes) {
    if (record) {
      (page.records[type] ??= []).push(record);
    } else {
      page.deletions.push({ type, id, version });
    }
  }
  return page;
}
