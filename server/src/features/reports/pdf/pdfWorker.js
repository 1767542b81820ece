// JavaScript, because a worker thread does not inherit the TypeScript loader of tsx or Vitest.
import { parentPort, workerData } from 'node:worker_threads';
import pdfmake from 'pdfmake';

/** @type {import('./renderPdf.js').PdfJob} */
const { definition, fonts, fontPaths } = workerData;

pdfmake.setFonts(fonts);
pdfmake.setLocalAccessPolicy(path => fontPaths.includes(path));
pdfmake.setUrlAccessPolicy(() => false);

// Table layouts and the footer are functions, which cannot be passed between threads.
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
    text: `${pageNumber} / ${pageCount}`,
    style: 'caption',
    alignment: 'center',
    marginTop: 14,
  }),
});

parentPort?.postMessage(await document.getBuffer());
