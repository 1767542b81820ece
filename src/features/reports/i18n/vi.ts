import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  pdf: 'PDF',
  openPdf: 'Mở bản PDF',
  errors: {
    draft_has_no_pdf: 'Có thể mở PDF sau khi yêu cầu ký.',
  },
};
