import type { Content } from 'pdfmake/interfaces.js';
import type { SignedDocumentRow } from '../signedDocuments/tables.js';
import { formatInstant, KIND_TITLES } from './formats.js';
import { createText } from './pdf/elements.js';
import type { PdfSection } from './pdf/renderPdf.js';
import { createPhotoTable } from './photos.js';
import { createRecordForm } from './recordForm.js';
import type { DocumentReport } from './reportData.js';
import { createTbmForm } from './tbmForm.js';

function formatStatus({ lockedAt, lockedByName }: SignedDocumentRow): string {
  if (!lockedAt) {
    return '서명 진행 중';
  }
  return `확정 ${formatInstant(lockedAt)} (${lockedByName ?? '전원 서명'})`;
}

function createProvenance({ copy, contentSha256 }: SignedDocumentRow): Content {
  const sourceLines = copy.sources.map(source => `근거 문서: ${source.title}`);
  const lines = [...sourceLines, `서명한 내용의 SHA-256: ${contentSha256}`];
  return createText(lines.join('\n'), { style: 'caption', marginTop: 8 });
}

export function createDocumentSection(report: DocumentReport): PdfSection {
  const { siteName, document } = report;
  const kindTitle = KIND_TITLES[document.kind];
  return {
    header: [document.date, kindTitle, document.title].join(' · '),
    content: [
      createText(kindTitle, { style: 'title', marginBottom: 8 }),
      {
        columns: [
          createText(`현장명: ${siteName}`),
          createText(formatStatus(document), { alignment: 'right' }),
        ],
        marginBottom: 4,
      },
      document.kind === 'tbm' ? createTbmForm(report) : createRecordForm(report),
      createPhotoTable('사진', document.photoIds, report.images),
      createProvenance(document),
    ],
  };
}
