import { and, between, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../../dependencies.js';
import { addDays } from '../../utils/siteTime.js';
import type { ExportRow } from './tables.js';

export interface ExportContext {
  dependencies: Dependencies;
  request: ExportRow;
  siteName: string;
  /** Takes 0 to 1. Rejects when the export is cancelled or the server is stopping. */
  reportProgress(fraction: number): Promise<void>;
}

export type DateRange = Pick<ExportRow, 'firstDate' | 'lastDate'>;

export function buildRangeFilter(
  table: { siteId: PgColumn; date: PgColumn },
  { siteId, firstDate, lastDate }: DateRange & { siteId: string },
): SQL | undefined {
  return and(eq(table.siteId, siteId), between(table.date, firstDate, lastDate));
}

export function formatRange({ firstDate, lastDate }: DateRange): string {
  return firstDate === lastDate ? firstDate : `${firstDate} ~ ${lastDate}`;
}

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}
