import type { Translation } from '../../../shared/i18n/languages';
import type { en } from './en';

export const zh: Translation<typeof en> = {
  settings: '设置',
  greeting: '{{name}}',
  anonymousGreeting: '欢迎',
};
