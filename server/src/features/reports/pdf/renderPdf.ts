import type { Content, TDocumentDefinitions, TFontDictionary } from 'pdfmake/interfaces.js';
import { createConcurrencyLimit } from '../../../utils/concurrencyLimit.js';
import { LOW_MEMORY_FLAGS, runChildProcess } from '../../../utils/runChildProcess.js';
import { createText, styles } from './elements.js';
import { fontPaths, fonts } from './fonts.js';

const MAX_WORKER_COUNT = 2;
/** pdfmake allocates objects for each Hangul syllable; a larger young generation collects less often. */
const HIGH_SPEED_FLAGS = ['--max-semi-space-size=64'];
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

function runPdfWorker(job: PdfJob, flags: string[]): Promise<Buffer> {
  const workerUrl = new URL('./pdfWorker.js', import.meta.url);
  return runLimited(() => runChildProcess(workerUrl, job, flags));
}

/** Lays out `sections` (at least one) in a child process, so that other requests do not wait. */
export function renderPdf(title: string, sections: PdfSection[]): Promise<Buffer> {
  const definition = createDefinition(title, sections);
  return runPdfWorker({ definition, fonts, fontPaths }, HIGH_SPEED_FLAGS);
}

/** As `renderPdf` with less memory, for the pages that follow `pageOffset` pages of a long PDF. */
export function renderPdfPart(sections: PdfSection[], pageOffset: number): Promise<Buffer> {
  const definition = createDefinition('', sections);
  return runPdfWorker({ definition, fonts, fontPaths, pageOffset }, LOW_MEMORY_FLAGS);
}
