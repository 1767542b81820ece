import type { Content } from 'pdfmake/interfaces.js';
import {
  createFieldRow,
  createText,
  formatDate,
  formatInstant,
  formatTimeRelativeTo,
  type PdfSection,
} from '../../reports/index.js';
import { formatRange, type ExportContext } from '../exportContext.js';
import { formatHealthKind, formatHealthNote, type HealthFlagRow } from '../healthRecords.js';
import type { RangeRecords } from './rangeRecords.js';
import { createTextTable, createTitle, type Column } from './textTable.js';

export const PDF_TITLE = '안전보건 기록';

const COUNTED_RECORDS: [label: string, selectRecords: (day: RangeRecords) => unknown[]][] = [
  ['작업', day => day.works],
  ['TBM', day => day.documents.filter(document => document.kind === 'tbm')],
  ['기타 서명 문서', day => day.documents.filter(document => document.kind !== 'tbm')],
  ['장비 점검', day => day.inspections],
  ['위험요인', day => day.findings],
  ['작업중지', day => day.stopWorkRequests],
];

function createCountTable(days: { date: string; day: RangeRecords }[]): Content {
  return createTextTable(
    '기록 건수',
    [['날짜', 16, 'center'], ...COUNTED_RECORDS.map(([label]): Column => [label, 14, 'center'])],
    days.map(({ date, day }) => [
      date,
      ...COUNTED_RECORDS.map(([, selectRecords]) => String(selectRecords(day).length)),
    ]),
  );
}

export function createCoverSection(
  { dependencies, request, siteName }: ExportContext,
  days: { date: string; day: RangeRecords }[],
): PdfSection {
  return {
    header: `${PDF_TITLE} · ${formatRange(request)}`,
    content: [
      createTitle(PDF_TITLE),
      createFieldRow(['현장명', siteName]),
      createFieldRow(
        ['기간', formatRange(request)],
        ['건강 정보', request.includesHealthNotes ? '포함 (민감정보)' : '제외'],
      ),
      createFieldRow(
        ['출력 일시', formatInstant(dependencies.clock.now())],
        ['출력자', request.requesterName],
      ),
      createCountTable(days),
      createText('출력 일시까지 서버에 접수된 기록입니다. 작성 중인 문서는 제외합니다.', {
        style: 'caption',
        marginTop: 4,
      }),
    ],
  };
}

function createWorkTable({ works, documents }: RangeRecords): Content {
  return createTextTable(
    `작업 (${works.length}건)`,
    [
      ['공종', 16],
      ['세부 공종', 20],
      ['장소', 22],
      ['작업계획서', 32],
      ['TBM', 10, 'center'],
    ],
    works.map(({ id, workType, detailType, location, workPlanTitle }) => {
      const hasLog = documents.some(document => document.dailyWorkId === id);
      return [workType, detailType, location, workPlanTitle, hasLog ? '있음' : '없음'];
    }),
  );
}

function formatFollowUp({ followUpAt, followUpNote, followUpAuthorName }: HealthFlagRow): string {
  return followUpAt
    ? `${followUpNote}\n${formatInstant(followUpAt)} ${followUpAuthorName}`
    : '기록 없음';
}

function createHealthTable(flags: HealthFlagRow[]): Content {
  return createTextTable(
    `건강 이상·부상 신고 (${flags.length}건)`,
    [
      ['시각', 13, 'center'],
      ['이름', 14, 'center'],
      ['구분', 16, 'center'],
      ['내용', 28],
      ['후속 조치', 29],
    ],
    flags.map(flag => [
      formatTimeRelativeTo(flag.correctedAt, flag.date),
      flag.workerName,
      formatHealthKind(flag),
      formatHealthNote(flag),
      formatFollowUp(flag),
    ]),
  );
}

export function createDaySection(date: string, day: RangeRecords): PdfSection {
  return {
    header: `${date} · 일일 현황`,
    content: [
      createTitle(`${formatDate(date)} 일일 현황`),
      createCountTable([{ date, day }]),
      day.works.length > 0 ? createWorkTable(day) : [],
      day.healthFlags.length > 0 ? createHealthTable(day.healthFlags) : [],
    ],
  };
}
