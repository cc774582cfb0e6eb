import { LANGUAGE_CODES, LANGUAGES, type Language } from '@sitelog/protocol';

/** Every interface language lists these names, because Hermes has no `Intl.DisplayNames`. */
export const languageNames = Object.fromEntries(
  LANGUAGE_CODES.map((code): [Language, string] => [code, LANGUAGES[code].englishName]),
) as Record<Language, string>;
