import { serveParentProcess } from '../../../utils/serveParentProcess.js';
import writeExcelFile from 'write-excel-file/node';

const HEADER_STYLE = { fontWeight: /** @type {const} */ ('bold'), backgroundColor: '#e8edf4' };
/** Keeps a string that starts with `=` as text, also after the cell is edited. */
const TEXT_FORMAT = '@';

/** @param {import('./sheet.js').Sheet[]} sheets */
function createWorkbook(sheets) {
  const workbook = writeExcelFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width }) => ({ width })),
      data: [
        columns.map(({ label }) => ({ value: label, ...HEADER_STYLE })),
        ...rows.map(row =>
          row.map((value, index) =>
            // The library refuses a format on an empty cell.
            value === null || value === ''
              ? null
              : { value, format: typeof value === 'string' ? TEXT_FORMAT : columns[index]?.format },
          ),
        ),
      ],
    })),
    { fontFamily: 'Malgun Gothic', fontSize: 10 },
  );
  return workbook.toBuffer();
}

serveParentProcess(createWorkbook);
