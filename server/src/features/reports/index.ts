import type { Feature } from '../../feature.js';
import { reportRoutes } from './routes.js';

export { createDocumentSection } from './documentSection.js';
export { formatDate, formatInstant, formatTimeRelativeTo } from './formats.js';
export { createFieldRow, createTable, createText } from './pdf/elements.js';
export type { PdfSection } from './pdf/renderPdf.js';
export { streamPdf } from './pdf/streamPdf.js';
export { createPhotoTable, loadPhotos } from './photos.js';
export { loadDocumentReports } from './reportData.js';

export const reportsFeature: Feature = { routes: reportRoutes };
