import { serveParentProcess } from '../../../utils/serveParentProcess.js';
import pdfmake from 'pdfmake';

/** @param {import('./renderPdf.js').PdfJob} job */
function createPdf({ definition, fonts, fontPaths, pageOffset }) {
  pdfmake.setFonts(fonts);
  pdfmake.setLocalAccessPolicy(path => fontPaths.includes(path));
  pdfmake.setUrlAccessPolicy(() => false);

  // Table layouts and the footer are functions, which cannot be passed between processes.
  pdfmake.setTableLayouts({
    form: {
      hLineWidth: () => 0.5,
      vLineWidth: () => 0.5,
      hLineColor: () => '#64748b',
      vLineColor: () => '#64748b',
      paddingTop: () => 3.5,
      paddingBottom: () => 2.5,
    },
  });
  const document = pdfmake.createPdf({
    ...definition,
    footer: (pageNumber, pageCount) => ({
      text:
        pageOffset === undefined ? `${pageNumber} / ${pageCount}` : `${pageOffset + pageNumber}`,
      style: 'caption',
      alignment: 'center',
      marginTop: 14,
    }),
  });

  return document.getBuffer();
}

serveParentProcess(createPdf);
