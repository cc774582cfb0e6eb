import { searchLanguages } from '@sitelog/core';
import { LANGUAGE_CODES, type Language } from '@sitelog/protocol';
import { useTranslation } from 'react-i18next';

function containsText(collator: Intl.Collator, text: string, part: string): boolean {
  return [...text].some(
    (_, index) => collator.compare(text.slice(index, index + part.length), part) === 0,
  );
}

/** Also matches `query` against the names in the interface language, and sorts by those. */
export function useLanguageSearch(query: string): Language[] {
  const { t, i18n } = useTranslation();
  const getName = (language: Language): string => t(`languageNames.${language}`);
  const collator = new Intl.Collator(i18n.language, { sensitivity: 'base' });
  const matches = searchLanguages(query);
  return LANGUAGE_CODES.filter(
    (code) => matches.includes(code) || containsText(collator, getName(code), query.trim()),
  ).sort((left, right) => collator.compare(getName(left), getName(right)));
}
