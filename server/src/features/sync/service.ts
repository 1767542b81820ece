import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import type { Member } from '../../records/member.js';
import { SNAPSHOT_DAY_COUNT } from '../../records/recordType.js';
import { addDays, getSiteDate } from '../../utils/siteTime.js';
import { cursorExpired, decodeCursor, encodeCursor, type Cursor } from './cursor.js';
import { PAGE_SIZE, type QueryFeed } from './feedQuery.js';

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
  const firstDate = cursor
    ? cursor.snapshot?.firstDate
    : addDays(getSiteDate(clock.now()), 1 - SNAPSHOT_DAY_COUNT);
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

  const lastChange = changes[PAGE_SIZE - 1];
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
  for (const { record, ...change } of changes) {
    if (record) {
      (page.records[change.type] ??= []).push(record);
    } else {
      page.deletions.push(change);
    }
  }
  return page;
}
