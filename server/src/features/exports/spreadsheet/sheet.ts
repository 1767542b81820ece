import { getSiteDate, getSiteTime } from '../../../utils/siteTime.js';

export type CellValue = string | number | Date | null;

export interface Sheet {
  name: string;
  /** `format` applies to dates. `width` is in characters. */
  columns: { label: string; width: number; format?: string }[];
  rows: CellValue[][];
}

export type Column<Row> = Sheet['columns'][number] & { getValue(row: Row): CellValue };

export function createSheet<Row>(name: string, columns: Column<Row>[], rows: Row[]): Sheet {
  return {
    name,
    columns: columns.map(({ label, width, format }) => ({ label, width, format })),
    rows: rows.map(row => columns.map(column => column.getValue(row))),
  };
}

export function createColumn<Row>(
  label: string,
  width: number,
  getValue: (row: Row) => string | number | null,
): Column<Row> {
  return { label, width, getValue };
}

export function createDateColumn<Row extends { date: string }>(): Column<Row> {
  return { label: '날짜', width: 12, format: 'yyyy-mm-dd', getValue: row => new Date(row.date) };
}

/** A spreadsheet has no time zones, so the cell holds the site's local time as if it were UTC. */
export function createInstantColumn<Row>(
  label: string,
  getInstant: (row: Row) => Date | null,
): Column<Row> {
  return {
    label,
    width: 18,
    format: 'yyyy-mm-dd hh:mm',
    getValue(row) {
      const instant = getInstant(row);
      return instant && new Date(`${getSiteDate(instant)}T${getSiteTime(instant)}Z`);
    },
  };
}
