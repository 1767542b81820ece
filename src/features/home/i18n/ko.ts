import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  settings: '설정',
  greeting: '{{name}} 님',
  anonymousGreeting: '반갑습니다',
};
