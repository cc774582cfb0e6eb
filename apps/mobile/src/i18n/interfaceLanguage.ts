import { findLanguage, type Language } from '@sitelog/protocol';
import type { i18n } from 'i18next';

import type { Services } from '../services';
import { getFormatLocale } from './formatLocale';

const STORAGE_KEY = 'interfaceLanguage';

export const INTERFACE_LANGUAGES = [
  'en',
  'de',
  'es',
  'fr',
  'pl',
  'ar',
] as const satisfies Language[];

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Returns the first language of `localeTags` that the interface has, or else English. */
export function selectInterfaceLanguage(localeTags: string[]): InterfaceLanguage {
  const languages = localeTags.map((tag) =>
    INTERFACE_LANGUAGES.find((language) => language === findLanguage(tag)),
  );
  return languages.find(Boolean) ?? 'en';
}

export function getInterfaceLanguage(i18n: i18n): InterfaceLanguage {
  return selectInterfaceLanguage([i18n.language]);
}

/** Makes `{{count, number}}` follow the phone's region, as dates do. */
function setNumberFormat(i18n: i18n, deviceLocales: string[]): void {
  i18n.services.formatter?.addCached('number', (language = 'en') => {
    const numberFormat = new Intl.NumberFormat(getFormatLocale(language, deviceLocales));
    return (value: number) => numberFormat.format(value);
  });
}

/** Selects the stored language, or else the phone's. It can reload the app, so it runs first. */
export async function restoreInterfaceLanguage(
  i18n: i18n,
  services: Pick<Services, 'secureStorage' | 'deviceLocales' | 'applyLayoutDirection'>,
): Promise<void> {
  const { secureStorage, deviceLocales, applyLayoutDirection } = services;
  const storedLanguage = await secureStorage.getItem(STORAGE_KEY);
  setNumberFormat(i18n, deviceLocales);
  await i18n.changeLanguage(selectInterfaceLanguage([storedLanguage ?? '', ...deviceLocales]));
  await applyLayoutDirection(i18n.dir());
}

export async function changeInterfaceLanguage(
  i18n: i18n,
  { secureStorage }: Pick<Services, 'secureStorage'>,
  language: InterfaceLanguage,
): Promise<void> {
  await secureStorage.setItem(STORAGE_KEY, language);
  await i18n.changeLanguage(language);
}
