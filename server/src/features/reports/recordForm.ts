import type { Content } from 'pdfmake/interfaces.js';
import { createAttendeeSheet, createLeaderRow } from './attendeeSheet.js';
import { formatPeriod } from './formats.js';
import { createNoteTable } from './noteTable.js';
import { createFieldRow } from './pdf/elements.js';
import type { DocumentReport } from './reportData.js';
import { createRiskTable, getNumberedRiskRows } from './riskTable.js';

/** The form of a risk assessment, an education, a council or a safety inspection. */
export function createRecordForm(report: DocumentReport): Content[] {
  const { document, notes } = report;
  const riskRows = getNumberedRiskRows(document);
  const optionalFields: [string, string][] = [
    ['장소', document.location],
    ['내용', document.description],
    ...document.copy.sections.map(({ heading, body }): [string, string] => [heading, body]),
    ['교육내용', document.copy.trainingContent],
    ['점검 결과', document.inspectionResult],
    ['특이사항', document.notes],
  ];
  return [
    createFieldRow(['제목', document.title]),
    createFieldRow(['일시', formatPeriod(document)]),
    optionalFields.filter(([, value]) => value).map(field => createFieldRow(field)),
    createLeaderRow(report, '진행자 확인'),
    createAttendeeSheet(report),
    notes.length > 0 ? createNoteTable('추가 기록', notes) : [],
    riskRows.length > 0
      ? createRiskTable(riskRows, `잠재위험요인과 대책 (${riskRows.length}건)`)
      : [],
  ];
}
