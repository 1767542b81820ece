import type { Content, TDocumentDefinitions, TFontDictionary } from 'pdfmake/interfaces.js';
import { createConcurrencyLimit } from '../../../utils/concurrencyLimit.js';
import { runChildProcess } from '../../../utils/childProcess.js';
import { createText, styles } from './elements.js';
import { fontPaths, fonts } from './fonts.js';

export const PDF_WORKER_URL = new URL('./pdfWorker.js', import.meta.url);
const MAX_WORKER_COUNT = 2;
/** For one document, inlining takes the compiler more CPU time than it saves. */
const SHORT_RUN_FLAGS = ['--no-turbo-inlining'];
const SIDE_MARGIN_PT = 36;

/** One document within a PDF. It starts on a new page, and `header` repeats on each of its pages. */
export interface PdfSection {
  header: string;
  content: Content[];
}

export interface PdfJob {
  definition: TDocumentDefinitions;
  fonts: TFontDictionary;
  fontPaths: string[];
  /** Set for a part of a long PDF, whose footer has no page count. */
  pageOffset?: number;
}

const runLimited = createConcurrencyLimit(MAX_WORKER_COUNT);

function createDefinition(title: string, sections: PdfSection[]): TDocumentDefinitions {
  return {
    info: { title, creator: 'Musahi' },
    language: 'ko-KR',
    pageSize: 'A4',
    pageMargins: [SIDE_MARGIN_PT, 48, SIDE_MARGIN_PT, 44],
    defaultStyle: { font: 'primary', fontSize: 9, lineHeight: 1.15 },
    styles,
    content: sections.map(({ header, content }) => ({
      header: createText(header, { style: 'caption', margin: [SIDE_MARGIN_PT, 22] }),
      section: content,
    })),
  };
}

export function createPdfJob(title: string, sections: PdfSection[]): PdfJob {
  return { definition: createDefinition(title, sections), fonts, fontPaths };
}

/** Lays out `section` in a child process, so that other requests do not wait. */
export function renderPdf(title: string, section: PdfSection): Promise<Buffer> {
  return runLimited(() =>
    runChildProcess(PDF_WORKER_URL, createPdfJob(title, [section]), SHORT_RUN_FLAGS),
  );
}
