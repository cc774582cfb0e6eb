// Hermes has no Intl.PluralRules, and i18next would silently fall back to one/other.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
