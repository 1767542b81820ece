import { formatRange, type ExportContext } from './exportContext.js';
import { generatePdf } from './pdf/generatePdf.js';
import { generateWorkbook } from './spreadsheet/generateWorkbook.js';
import type { ExportRow } from './tables.js';

interface FileFormat {
  title: string;
  mime: string;
  generateChunks(context: ExportContext): AsyncIterable<Buffer>;
}

export const FILE_FORMATS: Record<ExportRow['format'], FileFormat> = {
  pdf: { title: '안전보건 기록', mime: 'application/pdf', generateChunks: generatePdf },
  xlsx: {
    title: '출역 및 교육시간',
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    generateChunks: generateWorkbook,
  },
};

export function getExportTitle(row: ExportRow): string {
  return `${FILE_FORMATS[row.format].title} ${formatRange(row)}`;
}
