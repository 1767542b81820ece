import type {
  Content,
  ContentImage,
  ContentText,
  StyleDictionary,
  TableCell,
  TableCellProperties,
} from 'pdfmake/interfaces.js';
import { splitIntoFontRuns } from './fonts.js';

export const styles = {
  title: { fontSize: 18, bold: true, alignment: 'center' },
  heading: { fontSize: 10, bold: true },
  label: { bold: true, alignment: 'center', fillColor: '#e8edf4' },
  caption: { fontSize: 7.5, color: '#475569' },
  flag: { fontSize: 7.5, bold: true, color: '#b91c1c' },
} satisfies StyleDictionary;

type TextOptions = Omit<ContentText, 'text' | 'style'> &
  TableCellProperties & { style?: keyof typeof styles };

/**
 * pdfmake copies a run for each Hangul syllable and then adds these properties, which is slow in
 * V8 unless they exist already. Null inherits the value, so only the layout time changes: a long
 * document takes 40% less.
 */
const INHERITED_RUN_STYLE = Object.fromEntries(
  [
    'alignment',
    'fontSize',
    'fontFeatures',
    'characterSpacing',
    'color',
    'decoration',
    'decorationColor',
    'decorationStyle',
    'decorationThickness',
    'background',
    'link',
    'linkToPage',
    'linkToDestination',
    'noWrap',
    'opacity',
    'sup',
    'sub',
  ].map(property => [property, null]),
);

/** Use this for all text, because it selects the font of each character. */
export function createText(text: string, options: TextOptions = {}): ContentText {
  const runs = splitIntoFontRuns(text).map(run => ({ ...INHERITED_RUN_STYLE, ...run }));
  return { text: text ? runs : ' ', ...options };
}

export function createLabel(text: string, options: TextOptions = {}): ContentText {
  return createText(text, { style: 'label', ...options });
}

export function createJpeg(jpeg: Buffer, widthPt: number, heightPt: number): ContentImage {
  const image = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return { image, fit: [widthPt, heightPt], alignment: 'center' };
}

interface TableDefinition {
  /** Starts a new block of the form. A table without it continues the table above. */
  heading?: string;
  widthPercentages: number[];
  columnLabels?: string[];
  rows: TableCell[][];
  /** Moves a row to the next page whole, instead of splitting it. */
  keepsRowsWhole?: boolean;
}

/** The heading and the column labels repeat on each page of the table. */
export function createTable(definition: TableDefinition): Content {
  const { heading, widthPercentages, columnLabels, rows, keepsRowsWhole = false } = definition;
  const headerRows: TableCell[][] = [];
  if (heading) {
    const headingCell = createText(`■ ${heading}`, {
      style: 'heading',
      colSpan: widthPercentages.length,
      border: [false, false, false, false],
    });
    headerRows.push(widthPercentages.map((_width, index) => (index === 0 ? headingCell : {})));
  }
  if (columnLabels) {
    headerRows.push(columnLabels.map(label => createLabel(label)));
  }
  return {
    layout: 'form',
    // The negative margin merges the borders of adjacent tables.
    marginTop: heading ? 8 : -0.5,
    table: {
      widths: widthPercentages.map(percentage => `${percentage}%`),
      headerRows: headerRows.length,
      keepWithHeaderRows: headerRows.length > 0 ? 1 : 0,
      dontBreakRows: keepsRowsWhole,
      body: [...headerRows, ...rows],
    },
  };
}

export const LABEL_WIDTH_PERCENTAGE = 16;

/** Returns one row of equally wide `[label, value]` pairs. */
export function createFieldRow(...fields: [label: string, value: string][]): Content {
  const valuePercentage = 100 / fields.length - LABEL_WIDTH_PERCENTAGE;
  return createTable({
    widthPercentages: fields.flatMap(() => [LABEL_WIDTH_PERCENTAGE, valuePercentage]),
    rows: [fields.flatMap(([label, value]) => [createLabel(label), createText(value)])],
  });
}

export function createTextBlock(heading: string, text: string): Content {
  return createTable({
    heading,
    widthPercentages: [100],
    rows: [[createText(text, { marginBottom: text ? 0 : 12 })]],
  });
}

export function splitIntoRows<Item>(
  items: Item[],
  columnCount: number,
  minRowCount = 0,
): (Item | undefined)[][] {
  const rowCount = Math.max(minRowCount, Math.ceil(items.length / columnCount));
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: columnCount }, (_cell, index) => items[rowIndex * columnCount + index]),
  );
}
