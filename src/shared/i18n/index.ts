import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {en} from './en';
import {es} from './es';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    fallbackNS: 'common';
    resources: typeof en;
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en, es},
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // Keys are typed, so one can only be missing for a value from a newer server.
    parseMissingKeyHandler: (_, fallback) =>
      fallback ?? i18n.t('states.unknown'),
    // Values end up in <Text>, which never reads them as markup.
    interpolation: {escapeValue: false},
  });
  return i18n;
}
