import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  pdf: 'PDF',
  openPdf: '以 PDF 打开',
  errors: {
    draft_has_no_pdf: '请求签名后才能打开 PDF。',
  },
};
