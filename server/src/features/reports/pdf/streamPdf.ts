import { serialize } from 'node:v8';
import { LOW_MEMORY_FLAGS, startTaskProcess } from '../../../utils/childProcess.js';
import { PdfConcatenator } from './PdfConcatenator.js';
import { createPdfJob, PDF_WORKER_URL, type PdfJob, type PdfSection } from './renderPdf.js';

/** A part ends at either limit. Its serialized size counts both text and images. */
const MAX_PART_BYTES = 2_000_000;
const MAX_PART_SECTION_COUNT = 12;

async function* groupIntoParts(sections: AsyncIterable<PdfSection>): AsyncGenerator<PdfSection[]> {
  let part: PdfSection[] = [];
  let byteCount = 0;
  for await (const section of sections) {
    part.push(section);
    byteCount += serialize(section).length;
    if (byteCount >= MAX_PART_BYTES || part.length >= MAX_PART_SECTION_COUNT) {
      yield part;
      part = [];
      byteCount = 0;
    }
  }
  if (part.length > 0) {
    yield part;
  }
}

/** Yields the bytes of one PDF. Its memory use depends on the largest section, not on their count. */
export async function* streamPdf(
  title: string,
  sections: AsyncIterable<PdfSection>,
): AsyncGenerator<Buffer> {
  const concatenator = new PdfConcatenator();
  // One process for all parts: in a new one, a part takes three times as long.
  const worker = startTaskProcess<PdfJob, Buffer>(PDF_WORKER_URL, LOW_MEMORY_FLAGS);
  try {
    yield concatenator.serializeHeader();
    const parts = groupIntoParts(sections);
    let part = await parts.next();
    while (!part.done) {
      const job = { ...createPdfJob(title, part.value), pageOffset: concatenator.pageCount };
      const [pdf, nextPart] = await Promise.all([worker.runTask(job), parts.next()]);
      yield await concatenator.serializePages(pdf);
      part = nextPart;
    }
    yield concatenator.serializeTrailer(title);
  } finally {
    await worker.stop();
  }
}
