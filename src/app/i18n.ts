import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '../shared/i18n/languages';
import { namespaces } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function getResources(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
}

/** Synchronous, because every resource is in the bundle. */
export function initializeI18n(language: Language): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: Object.fromEntries(LANGUAGES.map(code => [code, getResources(code)])),
    interpolation: { escapeValue: false },
    initAsync: false,
  });
}
