import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import { ProblemError } from '../../http/problem.js';
import type { Callers } from '../../http/route.js';
import { computeSha256, generateSecret } from '../../utils/secrets.js';
import { addMilliseconds, MINUTE_MS } from '../../utils/siteTime.js';
import { sessions } from '../auth/tables.js';
import { memberships } from '../members/tables.js';
import { enqueueObjectDeletion } from './objects.js';
import { linkExpired } from './problems.js';
import type { DownloadLink } from './schemas.js';
import { downloadLinks } from './tables.js';

const LINK_LIFETIME_MS = 5 * MINUTE_MS;

interface Download {
  content: Buffer;
  mime: string;
  fileName: string;
}

interface StoredDownload extends Omit<Download, 'content'> {
  storageKey: string;
}

async function insertLink(
  { database, clock }: Dependencies,
  { sessionId, membershipId, accessVersion }: Callers['member'],
  target: StoredDownload & { ownsObject: boolean },
): Promise<DownloadLink> {
  const token = generateSecret();
  await database.insert(downloadLinks).values({
    ...target,
    tokenHash: computeSha256(token),
    expiresAt: addMilliseconds(clock.now(), LINK_LIFETIME_MS),
    sessionId,
    membershipId,
    accessVersion,
  });
  return { path: `/downloads/${token}` };
}

/** Stores `content`, and returns a path that serves it for 5 minutes with no bearer token. */
export async function createDownloadLink(
  dependencies: Dependencies,
  caller: Callers['member'],
  { content, ...download }: Download,
): Promise<DownloadLink> {
  const storageKey = `downloads/${randomUUID()}`;
  const link = await insertLink(dependencies, caller, {
    ...download,
    storageKey,
    ownsObject: true,
  });
  await dependencies.fileStorage.writeObject(storageKey, content);
  return link;
}

/** As `createDownloadLink`, for an existing object. Delete it with `deleteLinkedObjects`. */
export function createObjectLink(
  dependencies: Dependencies,
  caller: Callers['member'],
  download: StoredDownload,
): Promise<DownloadLink> {
  return insertLink(dependencies, caller, { ...download, ownsObject: false });
}

/** Deletes the objects of `rows` and ends their links. */
export async function deleteLinkedObjects(
  database: Queryable,
  rows: { storageKey: string | null }[],
): Promise<void> {
  const storageKeys = rows.flatMap(row => row.storageKey ?? []);
  await database.delete(downloadLinks).where(inArray(downloadLinks.storageKey, storageKeys));
  await enqueueObjectDeletion(database, rows);
}

/** A link also ends with its session, and with its member's removal or change of role. */
export async function openDownloadLink(
  { database, fileStorage, clock }: Dependencies,
  token: string,
): Promise<{ mime: string; fileName: string; stream: Readable }> {
  const now = clock.now();
  const [row] = await database
    .select({ link: downloadLinks })
    .from(downloadLinks)
    .innerJoin(sessions, eq(sessions.id, downloadLinks.sessionId))
    .innerJoin(memberships, eq(memberships.id, downloadLinks.membershipId))
    .where(
      and(
        eq(downloadLinks.tokenHash, computeSha256(token)),
        gt(downloadLinks.expiresAt, now),
        gt(sessions.expiresAt, now),
        eq(memberships.accessVersion, downloadLinks.accessVersion),
        isNull(memberships.removedAt),
      ),
    );
  if (!row) {
    throw new ProblemError(linkExpired);
  }
  const { mime, fileName, storageKey } = row.link;
  return { mime, fileName, stream: await fileStorage.openObject(storageKey) };
}
