// Hermes has no Intl.PluralRules, and without it i18next picks wrong Ukrainian plurals.
import 'intl-pluralrules';

import type { Language } from '@miska/core/language';
import { createInstance, type i18n as I18n } from 'i18next';

import en from '@/locales/en.json';
import uk from '@/locales/uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: en }, uk: { translation: uk } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
