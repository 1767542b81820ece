import type { Content } from 'pdfmake/interfaces.js';
import type { SignedDocumentRow } from '../signedDocuments/tables.js';
import type { RiskRow } from '../webDocuments/index.js';
import { createTable, createText, LABEL_WIDTH_PERCENTAGE } from './pdf/elements.js';

/** `rowNumber` is the position in the whole document, so that it is the same in every table. */
export type NumberedRiskRow = RiskRow & { rowNumber: number };

export function getNumberedRiskRows({ copy }: SignedDocumentRow): NumberedRiskRow[] {
  return copy.riskRows.map((row, index) => ({ ...row, rowNumber: index + 1 }));
}

export function createRiskTable(rows: NumberedRiskRow[], heading?: string): Content {
  const cells = rows.map(({ rowNumber, level, hazard, control }) => [
    createText(String(rowNumber), { alignment: 'center' }),
    createText(String(level), { alignment: 'center', bold: true }),
    createText(hazard),
    createText(control),
  ]);
  return createTable({
    heading,
    widthPercentages: [LABEL_WIDTH_PERCENTAGE / 2, LABEL_WIDTH_PERCENTAGE / 2, 28, 56],
    columnLabels: ['번호', '위험도', '잠재위험요인', '대책 (※ 제거 → 대체 → 통제 순서 고려)'],
    rows: cells.length > 0 ? cells : [[' ', ' ', ' ', ' ']],
  });
}
