import {
  createFieldRow,
  createPhotoTable,
  formatInstant,
  type PdfSection,
} from '../../reports/index.js';
import type { FindingRow, InspectionRow, StopWorkRow } from './rangeRecords.js';
import { createTextTable, createTitle } from './textTable.js';

type Photos = Map<string, Buffer>;

const ITEM_RESULT_LABELS = { pass: '양호', fail: '불량', na: '해당 없음' };
const STOP_WORK_STATUS_LABELS = { sent: '미확인', acknowledged: '조치 중', resolved: '조치 완료' };

function formatVerdict({ hasFailure, clearedById }: InspectionRow): string {
  if (!hasFailure) {
    return '적합';
  }
  return clearedById ? '부적합 (이후 재점검 적합)' : '부적합 (사용 금지)';
}

export function createInspectionSection(inspection: InspectionRow, photos: Photos): PdfSection {
  const { date, machineType, regNo, items, occurredAt, receivedAt } = inspection;
  const title = inspection.reinspectionOfId ? '건설기계 재점검표' : '건설기계 점검표';
  return {
    header: `${date} · ${title} · ${machineType} ${regNo}`,
    content: [
      createTitle(title),
      createFieldRow(['기종', machineType], ['등록번호', regNo]),
      createFieldRow(['운전원', inspection.operatorName], ['점검자', inspection.inspectorName]),
      createFieldRow(
        ['점검 일시', formatInstant(occurredAt)],
        ['접수 일시', formatInstant(receivedAt)],
      ),
      createFieldRow(['판정', formatVerdict(inspection)]),
      createTextTable(
        '점검 항목',
        [
          ['항목', 52],
          ['결과', 12, 'center'],
          ['비고', 36],
        ],
        items.map(({ label, result, note }) => [label, ITEM_RESULT_LABELS[result], note]),
      ),
      createPhotoTable('사진', inspection.photoIds, photos),
    ],
  };
}

export function createFindingSection(finding: FindingRow, photos: Photos): PdfSection {
  const { date, location, createdAt, receivedAt, resolution, resolvedAt, resolverName } = finding;
  const title = '위험요인 조치 기록';
  return {
    header: `${date} · ${title}`,
    content: [
      createTitle(title),
      createFieldRow(['위험요인', finding.hazard]),
      createFieldRow(['장소', location]),
      createFieldRow(
        ['발견 일시', formatInstant(createdAt)],
        ['접수 일시', formatInstant(receivedAt)],
      ),
      createFieldRow(
        ['작성자', finding.authorName],
        ['상태', finding.status === 'resolved' ? '조치 완료' : '미조치'],
      ),
      createFieldRow(['개선 대책', finding.measure]),
      resolution ? createFieldRow(['조치 결과', resolution]) : [],
      resolvedAt
        ? createFieldRow(['조치 일시', formatInstant(resolvedAt)], ['조치자', resolverName ?? ''])
        : [],
      createPhotoTable('발견 당시 사진', finding.photoIds, photos),
      createPhotoTable('조치 후 사진', finding.afterPhotoIds, photos),
    ],
  };
}

/** Events keep the order in which they can occur, because the request time is on another clock. */
function listTimelineRows(request: StopWorkRow): string[][] {
  const events: [instant: Date | null, label: string, actorName: string | null, text?: string][] = [
    [request.createdAt, '요청', request.requesterName],
    [request.receivedAt, '서버 접수', null],
    [request.acknowledgedAt, '확인', request.acknowledgedByName],
  ];
  for (const { createdAt, authorName, text } of request.responses) {
    events.push([new Date(createdAt), '답변', authorName, text]);
  }
  events.push([request.resolvedAt, '조치 완료', request.resolvedByName]);
  return events.flatMap(([instant, label, actorName, text]) =>
    instant ? [[formatInstant(instant), label, actorName ?? '', text ?? '']] : [],
  );
}

export function createStopWorkSection(request: StopWorkRow, photos: Photos): PdfSection {
  const title = '작업중지 요청 기록';
  return {
    header: `${request.date} · ${title}`,
    content: [
      createTitle(title),
      createFieldRow(
        ['요청자', request.requesterName],
        ['상태', STOP_WORK_STATUS_LABELS[request.status]],
      ),
      createFieldRow(['장소', request.location]),
      createFieldRow(['위험 내용', request.description]),
      createTextTable(
        '처리 경과',
        [
          ['일시', 20, 'center'],
          ['단계', 12, 'center'],
          ['처리자', 16, 'center'],
          ['내용', 52],
        ],
        listTimelineRows(request),
      ),
      createPhotoTable('사진', request.photoIds, photos),
    ],
  };
}
