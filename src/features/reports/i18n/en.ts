export const en = {
  pdf: 'PDF',
  openPdf: 'Open as PDF',
  errors: {
    draft_has_no_pdf: 'The PDF is available once signatures are requested.',
  },
};
