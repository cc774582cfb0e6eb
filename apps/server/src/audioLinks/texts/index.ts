import { findLanguage, type Language } from '@sitelog/protocol';

import { ar } from './ar';
import { de } from './de';
import { en, type PageTexts } from './en';
import { es } from './es';
import { fr } from './fr';
import { pl } from './pl';

export type { PageTexts };

const PAGE_TEXTS: Partial<Record<Language, PageTexts>> = { en, de, es, fr, pl, ar };

/** Takes the first language that has texts. Browsers list `acceptLanguage` by preference. */
export function selectPageTexts(acceptLanguage = ''): PageTexts {
  const languages = acceptLanguage.split(/[,;]/).map(findLanguage);
  return languages.map((language) => language && PAGE_TEXTS[language]).find(Boolean) ?? en;
}
