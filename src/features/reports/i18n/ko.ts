import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  pdf: 'PDF',
  openPdf: 'PDF로 열기',
  errors: {
    draft_has_no_pdf: '서명을 요청한 뒤에 PDF를 열 수 있습니다.',
  },
};
