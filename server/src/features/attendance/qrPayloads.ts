import { createHmac, timingSafeEqual } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/connection.js';
import { getFirstRow } from '../../database/rows.js';
import { DAY_MS, MINUTE_MS } from '../../utils/siteTime.js';
import { sites } from '../sites/tables.js';
import type { QrPayloadList } from './schemas.js';

export const QR_WINDOW_MS = 5 * MINUTE_MS;
/** The current window, and every window that starts in the next 24 hours. */
const LISTED_WINDOW_COUNT = 1 + DAY_MS / QR_WINDOW_MS;

export interface QrKey {
  siteId: string;
  qrSecret: string;
}

export function getQrWindow(instant: Date): number {
  return Math.floor(instant.getTime() / QR_WINDOW_MS);
}

function createQrPayload({ siteId, qrSecret }: QrKey, window: number): string {
  const message = `${siteId}|${window}`;
  return `${message}|${createHmac('sha256', qrSecret).update(message).digest('hex')}`;
}

/** Returns the window of `payload` if it is the site's code at `scannedAt` or the one before. */
export function findValidWindow(key: QrKey, payload: string, scannedAt: Date): number | undefined {
  const actual = Buffer.from(payload);
  const currentWindow = getQrWindow(scannedAt);
  return [currentWindow, currentWindow - 1].find(window => {
    const expected = Buffer.from(createQrPayload(key, window));
    return actual.length === expected.length && timingSafeEqual(actual, expected);
  });
}

export async function listQrPayloads(
  database: Queryable,
  siteId: string,
  now: Date,
): Promise<QrPayloadList> {
  const key = getFirstRow(
    await database
      .select({ siteId: sites.id, qrSecret: sites.qrSecret })
      .from(sites)
      .where(eq(sites.id, siteId)),
  );
  const items = Array.from({ length: LISTED_WINDOW_COUNT }, (_, index) => {
    const window = getQrWindow(now) + index;
    return {
      payload: createQrPayload(key, window),
      validFrom: new Date(window * QR_WINDOW_MS).toISOString(),
    };
  });
  return { items };
}
