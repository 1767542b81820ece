import { eq } from 'drizzle-orm';
import {
  createDocumentSection,
  loadDocumentReports,
  loadPhotos,
  streamPdf,
  type PdfSection,
} from '../../reports/index.js';
import { signedDocuments } from '../../signedDocuments/tables.js';
import { formatRange, listDates, type ExportContext } from '../exportContext.js';
import { createCoverSection, createDaySection, PDF_TITLE } from './overviewSections.js';
import { loadRangeRecords, selectDate, type RangeRecords } from './rangeRecords.js';
import {
  createFindingSection,
  createInspectionSection,
  createStopWorkSection,
} from './recordSections.js';

type LoadSections = () => Promise<PdfSection[]>;

function listDayLoaders(context: ExportContext, date: string, day: RangeRecords): LoadSections[] {
  const { dependencies, request } = context;
  // At print size, the photos of a large site's week exceed the server's memory budget.
  const photoSize = request.firstDate === request.lastDate ? 'print' : 'thumbnail';
  if (Object.values(day).flat().length === 0) {
    return [];
  }
  return [
    () => Promise.resolve([createDaySection(date, day)]),
    ...day.documents.map(({ id }) => async () => {
      const filter = eq(signedDocuments.id, id);
      const reports = await loadDocumentReports(dependencies, request.siteId, filter, photoSize);
      return reports.map(createDocumentSection);
    }),
    ...day.inspections.map(inspection => async () => [
      createInspectionSection(
        inspection,
        await loadPhotos(dependencies, inspection.photoIds, photoSize),
      ),
    ]),
    ...day.findings.map(finding => async () => {
      const photoIds = [...finding.photoIds, ...finding.afterPhotoIds];
      return [createFindingSection(finding, await loadPhotos(dependencies, photoIds, photoSize))];
    }),
    ...day.stopWorkRequests.map(stopWork => async () => [
      createStopWorkSection(stopWork, await loadPhotos(dependencies, stopWork.photoIds, photoSize)),
    ]),
  ];
}

async function* generateSections(context: ExportContext): AsyncGenerator<PdfSection> {
  const records = await loadRangeRecords(context);
  const days = listDates(context.request).map(date => ({ date, day: selectDate(records, date) }));
  const loaders = days.flatMap(({ date, day }) => listDayLoaders(context, date, day));
  yield createCoverSection(context, days);
  for (const [index, loadSections] of loaders.entries()) {
    await context.reportProgress(index / loaders.length);
    yield* await loadSections();
  }
}

export function generatePdf(context: ExportContext): AsyncIterable<Buffer> {
  return streamPdf(`${PDF_TITLE} ${formatRange(context.request)}`, generateSections(context));
}
