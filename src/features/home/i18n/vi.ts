import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  settings: 'Cài đặt',
  greeting: '{{name}}',
  anonymousGreeting: 'Xin chào',
};
