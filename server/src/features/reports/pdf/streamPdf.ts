import { PdfConcatenator } from './PdfConcatenator.js';
import { renderPdfPart, type PdfSection } from './renderPdf.js';

/** A part ends at either limit. Its JSON length counts both text and images. */
const MAX_PART_JSON_LENGTH = 2_000_000;
const MAX_PART_SECTION_COUNT = 12;

async function* groupIntoParts(sections: AsyncIterable<PdfSection>): AsyncGenerator<PdfSection[]> {
  let part: PdfSection[] = [];
  let jsonLength = 0;
  for await (const section of sections) {
    part.push(section);
    jsonLength += JSON.stringify(section).length;
    if (jsonLength >= MAX_PART_JSON_LENGTH || part.length >= MAX_PART_SECTION_COUNT) {
      yield part;
      part = [];
      jsonLength = 0;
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
  yield concatenator.serializeHeader();
  for await (const part of groupIntoParts(sections)) {
    yield await concatenator.serializePages(await renderPdfPart(part, concatenator.pageCount));
  }
  yield concatenator.serializeTrailer(title);
}
