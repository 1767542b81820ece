import { eq } from 'drizzle-orm';
import { defineProblem, ProblemError } from '../../http/problem.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { createDownloadLink, downloadLinkSchema } from '../files/index.js';
import { signedDocuments } from '../signedDocuments/tables.js';
import { createDocumentSection } from './documentSection.js';
import { KIND_TITLES } from './formats.js';
import { renderPdf } from './pdf/renderPdf.js';
import { loadDocumentReports } from './reportData.js';

const draftHasNoPdf = defineProblem(409, 'draft_has_no_pdf', 'A draft has no PDF');

export const reportRoutes = [
  defineRoute({
    name: 'createSignedDocumentPdfLink',
    summary: "Renders a document's PDF, and returns a short-lived link to it",
    method: 'post',
    path: '/signed-documents/{id}/pdf-link',
    access: 'admin',
    siteOf: signedDocuments,
    params: idParamsSchema,
    status: 201,
    response: downloadLinkSchema,
    problems: [draftHasNoPdf],
    async handle({ dependencies, caller, params }) {
      const filter = eq(signedDocuments.id, params.id);
      const [report] = await loadDocumentReports(dependencies, caller.siteId, filter);
      if (!report) {
        throw new ProblemError(draftHasNoPdf);
      }
      const title = `${report.document.date} ${KIND_TITLES[report.document.kind]}`;
      return createDownloadLink(dependencies, caller, {
        content: await renderPdf(title, createDocumentSection(report)),
        mime: 'application/pdf',
        fileName: `${title}.pdf`,
      });
    },
  }),
];
