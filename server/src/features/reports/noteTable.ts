import type { Content } from 'pdfmake/interfaces.js';
import { formatInstant } from './formats.js';
import { createTable, createText } from './pdf/elements.js';
import type { DocumentNote } from './reportData.js';

export function createNoteTable(heading: string, notes: DocumentNote[]): Content {
  return createTable({
    heading,
    widthPercentages: [20, 80],
    rows: notes.map(({ createdAt, authorName, text }) => [
      createText(`${formatInstant(createdAt)}\n${authorName}`, { alignment: 'center' }),
      createText(text),
    ]),
  });
}
