import type { Content } from 'pdfmake/interfaces.js';
import { getSiteDate } from '../../utils/siteTime.js';
import type { SignedDocumentRow } from '../signedDocuments/tables.js';
import { createAttendeeSheet, createLeaderRow } from './attendeeSheet.js';
import { formatPeriod, formatYesNo } from './formats.js';
import { createNoteTable } from './noteTable.js';
import { createFieldRow, createTable, createText, createTextBlock } from './pdf/elements.js';
import type { DocumentReport } from './reportData.js';
import { createRiskTable, getNumberedRiskRows, type NumberedRiskRow } from './riskTable.js';

/** The number of hazard rows on the ministry's form. */
const FORM_ROW_COUNT = 3;
/** A longer table moves to an appendix, so that the attendee sheet stays on the first pages. */
const MAX_INLINE_ROW_COUNT = 10;
const CLOSING_MEETING_HEADING = '작업 후 종료 미팅 (중점대책의 실효성)';

/** Returns the key hazard and the checked ones, then the highest until there are three. */
function selectMainRows(document: SignedDocumentRow, rows: NumberedRiskRow[]): NumberedRiskRow[] {
  const chosenIds = [
    document.keyRiskRowId,
    ...document.controlChecks.map(check => check.riskRowId),
  ];
  const chosenRows = rows.filter(row => chosenIds.includes(row.id));
  const highestRows = rows
    .filter(row => !chosenIds.includes(row.id))
    .sort((left, right) => right.level - left.level)
    .slice(0, Math.max(0, FORM_ROW_COUNT - chosenRows.length));
  return [...chosenRows, ...highestRows].sort((left, right) => left.rowNumber - right.rowNumber);
}

function createWorkFields(document: SignedDocumentRow): Content[] {
  const { date, startsAt, copy } = document;
  const isOnWorkDate = startsAt ? getSiteDate(startsAt) === date : undefined;
  // An assessment may exist outside the web system, so its absence there is not a "no".
  const isAssessed = copy.sources.some(source => source.kind === 'riskAssessment') || undefined;
  return [
    createFieldRow([
      'TBM 일시',
      `${formatPeriod(document)}      작업날짜와 동일함 ( ${formatYesNo(isOnWorkDate)} )`,
    ]),
    createFieldRow(['작업명', [document.title, copy.workType].filter(Boolean).join(' · ')]),
    createFieldRow(['작업내용', document.description]),
    createFieldRow(
      ['TBM 장소', document.location],
      ['위험성평가 실시여부', formatYesNo(isAssessed)],
    ),
  ];
}

function createControlCheckTable(
  { controlChecks }: SignedDocumentRow,
  rows: NumberedRiskRow[],
): Content {
  const cells = rows.map(({ id, rowNumber, hazard }) => {
    const check = controlChecks.find(({ riskRowId }) => riskRowId === id);
    return [
      createText(`${rowNumber}. ${hazard}`),
      createText(formatYesNo(check?.isApplied), { alignment: 'center' }),
      createText(check?.action ?? ''),
    ];
  });
  return createTable({
    heading: '작업 전 안전조치 확인',
    widthPercentages: [44, 20, 36],
    columnLabels: ['잠재위험요소 (중점위험 포함)', '조치여부', '‘아니오’인 경우 조치 내용'],
    rows: cells.length > 0 ? cells : [[' ', ' ', ' ']],
  });
}

/** The fields of "Tool Box Meeting 회의록" (KOSHA, April 2023), plus training content and notes. */
export function createTbmForm(report: DocumentReport): Content[] {
  const { document } = report;
  const allRows = getNumberedRiskRows(document);
  const mainRows = selectMainRows(document, allRows);
  const keyRow = allRows.find(row => row.id === document.keyRiskRowId);
  const hasAppendix = allRows.length > MAX_INLINE_ROW_COUNT;
  const closingNotes = report.notes.filter(note => note.kind === 'closingMeeting');
  const otherNotes = report.notes.filter(note => note.kind !== 'closingMeeting');
  return [
    createWorkFields(document),
    createRiskTable(hasAppendix ? mainRows : allRows),
    hasAppendix ? createFieldRow(['붙임', `잠재위험요인과 대책 전체 ${allRows.length}건`]) : [],
    createFieldRow(['중점위험요인 선정', keyRow ? `${keyRow.rowNumber}. ${keyRow.hazard}` : '']),
    createFieldRow(['중점위험요인 대책', keyRow?.control ?? '']),
    createFieldRow(['교육내용', document.copy.trainingContent]),
    createFieldRow(['특이사항', document.notes]),
    createLeaderRow(report, 'TBM 리더 확인'),
    createControlCheckTable(document, mainRows),
    createTextBlock('작업 전 일일 안전점검 시행 결과', document.inspectionResult),
    closingNotes.length > 0
      ? createNoteTable(CLOSING_MEETING_HEADING, closingNotes)
      : createTextBlock(CLOSING_MEETING_HEADING, ''),
    createAttendeeSheet(report),
    otherNotes.length > 0 ? createNoteTable('추가 기록', otherNotes) : [],
    hasAppendix
      ? { pageBreak: 'before', stack: [createRiskTable(allRows, '붙임: 잠재위험요인과 대책')] }
      : [],
  ];
}
