import { findLanguage, type Language } from '@sitelog/protocol';
import type { i18n } from 'i18next';

import type { Services } from '../services';

const STORAGE_KEY = 'interfaceLanguage';

export const INTERFACE_LANGUAGES: Language[] = ['en'];

export function getInterfaceLanguage(i18n: i18n): Language {
  return findLanguage(i18n.language) ?? 'en';
}

/** Selects the stored language, or else the first of the phone's that the app has. */
export async function restoreInterfaceLanguage(
  i18n: i18n,
  { secureStorage, deviceLocales }: Pick<Services, 'secureStorage' | 'deviceLocales'>,
): Promise<void> {
  const storedLanguage = await secureStorage.getItem(STORAGE_KEY);
  const language = [storedLanguage ?? '', ...deviceLocales]
    .map(findLanguage)
    .find((candidate) => candidate && INTERFACE_LANGUAGES.includes(candidate));
  await i18n.changeLanguage(language ?? 'en');
}

export async function changeInterfaceLanguage(
  i18n: i18n,
  { secureStorage }: Pick<Services, 'secureStorage'>,
  language: Language,
): Promise<void> {
  await secureStorage.setItem(STORAGE_KEY, language);
  await i18n.changeLanguage(language);
}
