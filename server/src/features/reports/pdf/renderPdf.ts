import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Content, TDocumentDefinitions, TFontDictionary } from 'pdfmake/interfaces.js';
import { createConcurrencyLimit } from '../../../utils/concurrencyLimit.js';
import { createText, styles } from './elements.js';
import { fontPaths, fonts } from './fonts.js';

const MAX_WORKER_COUNT = 2;
/** pdfmake allocates objects for each Hangul syllable; a larger young generation collects less often. */
const WORKER_LIMITS = { maxYoungGenerationSizeMb: 192 };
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

/** Lays out `sections` (at least one) in a worker thread, so that other requests do not wait. */
export function renderPdf(title: string, sections: PdfSection[]): Promise<Buffer> {
  const workerData: PdfJob = { definition: createDefinition(title, sections), fonts, fontPaths };
  return runLimited(async () => {
    const worker = new Worker(new URL('./pdfWorker.js', import.meta.url), {
      workerData,
      resourceLimits: WORKER_LIMITS,
    });
    const [bytes] = (await once(worker, 'message')) as [Uint8Array];
    return Buffer.from(bytes);
  });
}
