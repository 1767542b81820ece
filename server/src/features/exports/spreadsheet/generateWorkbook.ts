import { LOW_MEMORY_FLAGS, runChildProcess } from '../../../utils/childProcess.js';
import { formatInstant } from '../../reports/index.js';
import { formatRange, type ExportContext } from '../exportContext.js';
import {
  formatHealthKind,
  formatHealthNote,
  loadHealthFlags,
  type HealthFlagRow,
} from '../healthRecords.js';
import { loadAttendanceSheet } from './attendanceSheet.js';
import {
  createColumn,
  createDateColumn,
  createInstantColumn,
  createSheet,
  type Column,
  type Sheet,
} from './sheet.js';
import { loadTrainingSheets } from './trainingSheet.js';

const HEALTH_COLUMNS: Column<HealthFlagRow>[] = [
  createDateColumn(),
  createColumn('이름', 20, flag => flag.workerName),
  createInstantColumn('신고 일시', flag => flag.correctedAt),
  createColumn('구분', 18, formatHealthKind),
  createColumn('내용', 40, formatHealthNote),
  createColumn('후속 조치', 40, flag => flag.followUpNote),
  createColumn('조치자', 14, flag => flag.followUpAuthorName),
  createInstantColumn('조치 일시', flag => flag.followUpAt),
];

function createInfoSheet({ dependencies, request, siteName }: ExportContext): Sheet {
  return {
    name: '출력 정보',
    columns: [
      { label: '항목', width: 14 },
      { label: '내용', width: 90 },
    ],
    rows: [
      ['현장명', siteName],
      ['기간', formatRange(request)],
      ['출력 일시', formatInstant(dependencies.clock.now())],
      ['출력자', request.requesterName],
      ['건강 정보', request.includesHealthNotes ? '포함 (민감정보)' : '제외'],
      ['소속·직종', '출력 일시 기준입니다.'],
      ['교육시간', '반기 중 참석자로 서명한 TBM과 교육의 시작부터 종료까지입니다.'],
      ['중복 제외', '시간이 겹치는 회의는 겹친 시간을 한 번만 셉니다.'],
      ['시간 미기재', '시작 또는 종료 시각이 없는 문서이며, 0분으로 셉니다.'],
      ['지연 서명', '문서 확정 후에 접수된 서명이며, 시간에 포함됩니다.'],
    ],
  };
}

export async function* generateWorkbook(context: ExportContext): AsyncGenerator<Buffer> {
  const sheets = [await loadAttendanceSheet(context), ...(await loadTrainingSheets(context))];
  if (context.request.includesHealthNotes) {
    sheets.push(createSheet('건강 이상·부상', HEALTH_COLUMNS, await loadHealthFlags(context)));
  }
  sheets.push(createInfoSheet(context));
  yield await runChildProcess<Buffer>(
    new URL('./workbookWorker.js', import.meta.url),
    sheets,
    LOW_MEMORY_FLAGS,
  );
}
