import { createFieldError, ProblemError } from '../../http/problem.js';
import type { SiteWrite } from '../../records/siteWrite.js';
import { getSiteDate } from '../../utils/siteTime.js';
import { getDailyWork, type DailyWorkRow } from '../dailyWorks/index.js';
import {
  findWebDocument,
  listLinkedRiskAssessments,
  type WebDocumentRow,
} from '../webDocuments/index.js';
import type { DocumentCopy } from './content.js';
import { isMeetingKind, type DocumentKind } from './kinds.js';
import { sourceTooLarge, sourceUnavailable } from './problems.js';

/** A phone caches a record as one SQLite row, and Android reads at most 2 MB per row. */
const MAX_COPY_BYTES = 1.5 * 1024 * 1024;

interface SourceFields {
  copy: DocumentCopy;
  title: string;
  date: string;
  dailyWorkId?: string;
  description?: string;
  location?: string;
}

function copyWebDocuments(documents: WebDocumentRow[]): DocumentCopy {
  return {
    workType: null,
    detailType: null,
    sources: documents.map(({ id, kind, title, version }) => ({ id, kind, title, version })),
    trainingContent: documents[0]?.trainingContent ?? '',
    sections: [],
    // A row's id is unique within its web document only.
    riskRows: documents.flatMap((document, sourceIndex) =>
      document.riskRows.map(row => ({ ...row, id: `${sourceIndex}:${row.id}` })),
    ),
  };
}

/** Throws `source_unavailable` for a work that was deleted or belongs to another site. */
export function getSourceWork(write: SiteWrite, id: string): Promise<DailyWorkRow> {
  return getDailyWork(write.transaction, write.siteId, id, sourceUnavailable);
}

/** A work whose plan was deleted on the web still gets a log, without training content. */
async function copyDailyWork(write: SiteWrite, id: string): Promise<SourceFields> {
  const { transaction, siteId } = write;
  const { date, workType, detailType, location, workPlanId, workPlanTitle } = await getSourceWork(
    write,
    id,
  );
  const plan = await findWebDocument(transaction, siteId, workPlanId);
  const assessments = await listLinkedRiskAssessments(transaction, siteId, workPlanId);
  return {
    copy: {
      ...copyWebDocuments(plan ? [plan, ...assessments] : assessments),
      trainingContent: plan?.trainingContent ?? '',
      workType,
      detailType,
    },
    title: detailType,
    date,
    dailyWorkId: id,
    description: workPlanTitle,
    location,
  };
}

async function copyRiskAssessment(write: SiteWrite, id: string): Promise<SourceFields> {
  const assessment = await findWebDocument(write.transaction, write.siteId, id);
  if (assessment?.kind !== 'riskAssessment') {
    throw new ProblemError(sourceUnavailable);
  }
  return {
    copy: { ...copyWebDocuments([assessment]), sections: assessment.sections },
    title: assessment.title,
    date: getSiteDate(write.now),
  };
}

/** Returns the fields that a new document of `kind` takes from its source. */
export async function copySource(
  write: SiteWrite,
  kind: DocumentKind,
  sourceId: string | undefined,
): Promise<SourceFields> {
  if (isMeetingKind(kind)) {
    return { copy: copyWebDocuments([]), title: '', date: getSiteDate(write.now) };
  }
  if (!sourceId) {
    throw createFieldError('sourceId', `Required for kind ${kind}`);
  }
  const fields = await (kind === 'tbm' ? copyDailyWork : copyRiskAssessment)(write, sourceId);
  if (Buffer.byteLength(JSON.stringify(fields.copy)) > MAX_COPY_BYTES) {
    throw new ProblemError(sourceTooLarge);
  }
  return fields;
}
