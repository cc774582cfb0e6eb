import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import ar from './ar.json';
import de from './de.json';
import { en } from './en';
import es from './es.json';
import fr from './fr.json';
import { selectInterfaceLanguage, type InterfaceLanguage } from './interfaceLanguage';
import pl from './pl.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  pl: { translation: pl },
  ar: { translation: ar },
} satisfies Record<InterfaceLanguage, object>;

export function createI18n(localeTag = 'en'): i18n {
  const instance = createInstance({
    lng: selectInterfaceLanguage([localeTag]),
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
