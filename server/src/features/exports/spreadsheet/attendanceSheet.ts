import { and, eq, getTableColumns } from 'drizzle-orm';
import { attendance, type AttendanceRow } from '../../attendance/tables.js';
import { memberships } from '../../members/tables.js';
import { formatInstant } from '../../reports/index.js';
import { listDates, type ExportContext } from '../exportContext.js';
import {
  createColumn,
  createDateColumn,
  createInstantColumn,
  createSheet,
  type Column,
  type Sheet,
} from './sheet.js';

type Row = AttendanceRow & { crew: string | null; job: string | null };

/** The rest of the progress is the other sheets and writing the file. */
const LOADING_PROGRESS_SHARE = 0.6;
const HISTORY_LABELS = {
  manualCheckIn: '관리자 출근 입력',
  manualCheckOut: '관리자 퇴근 입력',
  acceptedCheckIn: '출근 스캔 승인',
  acceptedCheckOut: '퇴근 스캔 승인',
  correction: '정정',
};
const HEALTH_STATUS_LABELS = { normal: '정상', abnormal: '이상' };

/** A reason is free text that can name an illness, so it counts as a health note. */
function formatRemarks(row: Row, includesReasons: boolean): string {
  const { checkInReceivedAt, checkOutReceivedAt } = row;
  return [
    !row.checkOutAt && '퇴근 기록 없음',
    row.isCheckInSyncedLate && `출근 지연 접수 ${formatInstant(checkInReceivedAt)}`,
    row.isCheckOutSyncedLate &&
      checkOutReceivedAt &&
      `퇴근 지연 접수 ${formatInstant(checkOutReceivedAt)}`,
    (row.isCheckInClockSkewed || row.isCheckOutClockSkewed) && '휴대전화 시계 오차',
    ...row.history.map(({ action, actorName, reason }) => {
      const details = includesReasons && reason ? `${actorName}: ${reason}` : actorName;
      return `${HISTORY_LABELS[action]} (${details})`;
    }),
  ]
    .filter(Boolean)
    .join(' / ');
}

function listColumns(includesHealthNotes: boolean): Column<Row>[] {
  const healthColumns: Column<Row>[] = [
    createColumn(
      '건강 상태',
      10,
      row => row.healthStatus && HEALTH_STATUS_LABELS[row.healthStatus],
    ),
    createColumn('부상', 8, row => (row.injured === null ? null : row.injured ? '있음' : '없음')),
  ];
  return [
    createDateColumn(),
    createColumn('이름', 20, row => row.workerName),
    createColumn('소속', 18, row => row.crew),
    createColumn('직종', 16, row => row.job),
    createInstantColumn('출근', row => row.checkInAt),
    createInstantColumn('퇴근', row => row.checkOutAt),
    ...(includesHealthNotes ? healthColumns : []),
    createColumn('비고', 50, row => formatRemarks(row, includesHealthNotes)),
  ];
}

/** Reads one date per query, because parsing a month's rows at once would delay other requests. */
export async function loadAttendanceSheet(context: ExportContext): Promise<Sheet> {
  const { dependencies, request } = context;
  const columns = listColumns(request.includesHealthNotes);
  const sheet = createSheet('출역', columns, []);
  const dates = listDates(request);
  for (const [index, date] of dates.entries()) {
    const rows = await dependencies.database
      .select({ ...getTableColumns(attendance), crew: memberships.crew, job: memberships.lowerJob })
      .from(attendance)
      .leftJoin(
        memberships,
        and(eq(memberships.siteId, attendance.siteId), eq(memberships.userId, attendance.userId)),
      )
      .where(and(eq(attendance.siteId, request.siteId), eq(attendance.date, date)))
      .orderBy(memberships.crew, attendance.workerName, attendance.id);
    sheet.rows.push(...createSheet(sheet.name, columns, rows).rows);
    await context.reportProgress((LOADING_PROGRESS_SHARE * (index + 1)) / dates.length);
  }
  return sheet;
}
