import { findLanguage } from '@sitelog/protocol';

/**
 * `ar-SA` can default to the Hijri calendar, and most Arabic regions to Arabic-Indic digits, which
 * would stand beside the Latin digits of timers, codes and coordinates.
 */
const ARABIC_EXTENSION = '-u-ca-gregory-nu-latn';

/** Returns `language`, with the phone's region when the phone lists the same language. */
export function getFormatLocale(language: string, deviceLocales: string[]): string {
  const localeTag = deviceLocales.find((tag) => findLanguage(tag) === language) ?? language;
  return language === 'ar' ? localeTag.replace(/-u-.*/, '') + ARABIC_EXTENSION : localeTag;
}
