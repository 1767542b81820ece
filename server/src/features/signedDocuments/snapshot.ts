import { and, eq, gt, gte, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isInSubquery } from '../../database/conditions.js';
import type { Viewer } from '../../records/member.js';
import { SNAPSHOT_DAY_COUNT } from '../../records/snapshot.js';
import { addDays } from '../../utils/siteTime.js';
import { attendance } from '../attendance/tables.js';
import { signatureRequests, signedDocuments } from './tables.js';

/** Bounds an administrator's first sync: a request takes about 100 bytes, compressed. */
export const MAX_SNAPSHOT_REQUEST_COUNT = 1200;

/** Recent and open documents, and older ones that `member` has yet to sign. */
export function isDocumentInSnapshot(firstDate: string, member: Viewer): SQL | undefined {
  return or(
    gte(signedDocuments.date, firstDate),
    ne(signedDocuments.status, 'locked'),
    isInSubquery(
      signedDocuments.id,
      sql`select own.doc_id from ${signatureRequests} own
          where own.user_id = ${member.userId} and own.status = 'pending'`,
    ),
  );
}

function belongsToDocument(docId: PgColumn, member: Viewer, condition: SQL | undefined): SQL {
  return isInSubquery(
    docId,
    sql`select ${signedDocuments.id} from ${signedDocuments}
        where ${eq(signedDocuments.siteId, member.siteId)} and ${condition}`,
  );
}

export function belongsToSnapshotDocument(docId: PgColumn, firstDate: string, member: Viewer): SQL {
  return belongsToDocument(docId, member, isDocumentInSnapshot(firstDate, member));
}

/** True on the newest dates that together have at most `MAX_SNAPSHOT_REQUEST_COUNT` requests. */
function isWithinRequestLimit(firstDate: string, member: Viewer): SQL {
  const lastExcludedDate = sql`coalesce((
    select recent.doc_date from ${signatureRequests} recent
    where recent.site_id = ${member.siteId} and recent.doc_date >= ${firstDate}
    order by recent.doc_date desc offset ${MAX_SNAPSHOT_REQUEST_COUNT} limit 1), '-infinity')`;
  return gt(signatureRequests.docDate, lastExcludedDate);
}

/** The app lists the workers on site who have signed no TBM log since their shift began. */
function isDuringOpenShift(member: Viewer): SQL {
  return sql`(${signatureRequests.userId}, ${signatureRequests.docDate}) in (
    select ${attendance.userId}, ${attendance.date} from ${attendance}
    where ${eq(attendance.siteId, member.siteId)} and ${isNull(attendance.checkOutAt)})`;
}

/**
 * Beyond the request limit, this omits other attendees' signatures on the locked documents of past
 * dates. The app reads them when such a document is opened.
 */
export function isRequestInSnapshot(firstDate: string, member: Viewer): SQL | undefined {
  return and(
    belongsToSnapshotDocument(signatureRequests.docId, firstDate, member),
    or(
      eq(signatureRequests.userId, member.userId),
      eq(signatureRequests.signerRole, 'leader'),
      eq(signatureRequests.status, 'pending'),
      gte(signatureRequests.docDate, addDays(firstDate, SNAPSHOT_DAY_COUNT - 1)),
      belongsToDocument(signatureRequests.docId, member, ne(signedDocuments.status, 'locked')),
      isDuringOpenShift(member),
      isWithinRequestLimit(firstDate, member),
    ),
  );
}
