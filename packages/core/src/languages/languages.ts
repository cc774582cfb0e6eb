import { LANGUAGE_CODES, LANGUAGES, type Language } from '@sitelog/protocol';

import { selectPreferences, writePreferences } from '../account/preferences';
import type { Store } from '../database/store';
import { foldText } from '../text/foldText';

const RECENT_LANGUAGE_COUNT = 4;

/** Returns the languages whose own name, English name or tag matches `query`, by English name. */
export function searchLanguages(query: string): Language[] {
  const foldedQuery = foldText(query.trim());
  return LANGUAGE_CODES.filter((code) => {
    const { englishName, nativeName } = LANGUAGES[code];
    return foldText(`${englishName} ${nativeName} ${code}`).includes(foldedQuery);
  }).sort((left, right) => (LANGUAGES[left].englishName < LANGUAGES[right].englishName ? -1 : 1));
}

export function addRecentLanguage(store: Store, language: Language): Promise<void> {
  return store.write(async ({ db }) => {
    const { recentLanguages } = await selectPreferences(db);
    const languages = [...new Set([language, ...recentLanguages])];
    await writePreferences(db, { recentLanguages: languages.slice(0, RECENT_LANGUAGE_COUNT) });
  });
}
