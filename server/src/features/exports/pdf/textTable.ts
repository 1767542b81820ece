import type { Content } from 'pdfmake/interfaces.js';
import { createTable, createText } from '../../reports/index.js';

export type Column = [label: string, widthPercentage: number, alignment?: 'center'];

export function createTextTable(heading: string, columns: Column[], rows: string[][]): Content {
  return createTable({
    heading,
    widthPercentages: columns.map(([, widthPercentage]) => widthPercentage),
    columnLabels: columns.map(([label]) => label),
    rows: rows.map(row =>
      columns.map(([, , alignment], index) => createText(row[index] ?? '', { alignment })),
    ),
  });
}

export function createTitle(title: string): Content {
  return createText(title, { style: 'title', marginBottom: 10 });
}
