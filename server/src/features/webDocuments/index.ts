import type { Feature } from '../../feature.js';
import { importWebDocumentsCommand } from './importCommand.js';
import { webDocumentRoutes } from './routes.js';
import { webDocumentType } from './schemas.js';

export type { WebDocumentInput } from './inputSchemas.js';
export {
  findWebDocument,
  getWorkPlanTitles,
  listLinkedRiskAssessments,
  type WebDocumentRow,
} from './queries.js';
export { documentSectionSchema, riskRowSchema } from './schemas.js';
export { saveWebDocuments } from './service.js';
export type { RiskRow } from './tables.js';

export const webDocumentsFeature: Feature = {
  routes: webDocumentRoutes,
  recordTypes: [webDocumentType],
  commands: [importWebDocumentsCommand],
};
