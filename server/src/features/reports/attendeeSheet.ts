import type { Content } from 'pdfmake/interfaces.js';
import { MINUTE_MS } from '../../utils/siteTime.js';
import { formatTimeRelativeTo } from './formats.js';
import {
  createJpeg,
  createLabel,
  createTable,
  createText,
  LABEL_WIDTH_PERCENTAGE,
  splitIntoRows,
} from './pdf/elements.js';
import type { DocumentReport, Signer } from './reportData.js';

const PAIRS_PER_ROW = 3;
const MIN_ROW_COUNT = 4;
const SIGNATURE_WIDTH_PT = 76;
const SIGNATURE_HEIGHT_PT = 30;
/** A larger difference between the phone's time and the receipt time prints both. */
const MAX_UNREPORTED_DELAY_MS = 10 * MINUTE_MS;

function createSignatureCell(
  { document, images }: DocumentReport,
  { request, signature }: Signer,
): Content {
  if (!signature) {
    const text = request.isLate ? '미서명 (지연)' : '미서명';
    return createText(text, { style: 'flag', fontSize: 9, alignment: 'center', margin: [0, 8] });
  }
  const { fileId, signedAt, receivedAt, witnessName } = signature;
  const image = images.get(fileId);
  if (!image) {
    throw new Error(`File ${fileId} of signature request ${request.id} has no content`);
  }
  const isDelayed = Math.abs(receivedAt.getTime() - signedAt.getTime()) > MAX_UNREPORTED_DELAY_MS;
  const captions = [
    formatTimeRelativeTo(signedAt, document.date),
    isDelayed && `접수 ${formatTimeRelativeTo(receivedAt, document.date)}`,
    witnessName !== null && `입회: ${witnessName}`,
  ].filter(Boolean);
  return {
    alignment: 'center',
    stack: [
      createJpeg(image, SIGNATURE_WIDTH_PT, SIGNATURE_HEIGHT_PT),
      createText(captions.join('\n'), { style: 'caption' }),
      request.isLate ? createText('지연 서명', { style: 'flag' }) : [],
    ],
  };
}

function createAttendeeCells(report: DocumentReport, attendee: Signer | undefined): Content[] {
  if (!attendee) {
    return [createText('', { margin: [0, 6] }), createText('')];
  }
  const { userName, crew } = attendee.request;
  const stack = [createText(userName), crew ? createText(crew, { style: 'caption' }) : []];
  return [{ stack, alignment: 'center', marginTop: 8 }, createSignatureCell(report, attendee)];
}

export function createLeaderRow(report: DocumentReport, label: string): Content {
  const { leaderOrganization, leaderPosition, leaderName } = report.document;
  const leader = report.signers.find(({ request }) => request.signerRole === 'leader');
  const texts = [`소속: ${leaderOrganization}`, `직책: ${leaderPosition}`, `성명: ${leaderName}`];
  return createTable({
    widthPercentages: [LABEL_WIDTH_PERCENTAGE, 22, 20, 22, 20],
    keepsRowsWhole: true,
    rows: [
      [
        createLabel(label, { marginTop: 8 }),
        ...texts.map(text => createText(text, { marginTop: 8 })),
        leader ? createSignatureCell(report, leader) : createText('(서명)'),
      ],
    ],
  });
}

export function createAttendeeSheet(report: DocumentReport): Content[] {
  const attendees = report.signers.filter(({ request }) => request.signerRole === 'attendee');
  const signedCount = attendees.filter(({ signature }) => signature).length;
  const counts = `대상 ${attendees.length}명 · 서명 ${signedCount}명 · 미서명 ${attendees.length - signedCount}명`;
  return [
    createTable({
      heading: `참석자 확인 (${counts})`,
      widthPercentages: [15.3, 18, 15.4, 18, 15.3, 18],
      columnLabels: ['이름', '서명', '이름', '서명', '이름', '서명'],
      keepsRowsWhole: true,
      rows: splitIntoRows(attendees, PAIRS_PER_ROW, MIN_ROW_COUNT).map(row =>
        row.flatMap(attendee => createAttendeeCells(report, attendee)),
      ),
    }),
    createText(
      '지연: 문서 확정 때까지 서명이 접수되지 않음 · 입회: 관리자의 휴대전화에서 본인이 서명함 · 접수: 서버가 서명을 받은 시각',
      { style: 'caption', marginTop: 4 },
    ),
  ];
}
