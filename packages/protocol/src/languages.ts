import { z } from 'zod';

/** The languages that both speech engines cover, keyed by BCP-47 tag. */
export const LANGUAGES = {
  ar: { englishName: 'Arabic', nativeName: 'العربية' },
  bg: { englishName: 'Bulgarian', nativeName: 'Български' },
  cs: { englishName: 'Czech', nativeName: 'Čeština' },
  da: { englishName: 'Danish', nativeName: 'Dansk' },
  de: { englishName: 'German', nativeName: 'Deutsch' },
  el: { englishName: 'Greek', nativeName: 'Ελληνικά' },
  en: { englishName: 'English', nativeName: 'English' },
  es: { englishName: 'Spanish', nativeName: 'Español' },
  et: { englishName: 'Estonian', nativeName: 'Eesti' },
  fi: { englishName: 'Finnish', nativeName: 'Suomi' },
  fr: { englishName: 'French', nativeName: 'Français' },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी' },
  hr: { englishName: 'Croatian', nativeName: 'Hrvatski' },
  hu: { englishName: 'Hungarian', nativeName: 'Magyar' },
  id: { englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  it: { englishName: 'Italian', nativeName: 'Italiano' },
  ja: { englishName: 'Japanese', nativeName: '日本語' },
  ko: { englishName: 'Korean', nativeName: '한국어' },
  lt: { englishName: 'Lithuanian', nativeName: 'Lietuvių' },
  lv: { englishName: 'Latvian', nativeName: 'Latviešu' },
  ms: { englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  nl: { englishName: 'Dutch', nativeName: 'Nederlands' },
  pl: { englishName: 'Polish', nativeName: 'Polski' },
  pt: { englishName: 'Portuguese', nativeName: 'Português' },
  ro: { englishName: 'Romanian', nativeName: 'Română' },
  ru: { englishName: 'Russian', nativeName: 'Русский' },
  sk: { englishName: 'Slovak', nativeName: 'Slovenčina' },
  sv: { englishName: 'Swedish', nativeName: 'Svenska' },
  tr: { englishName: 'Turkish', nativeName: 'Türkçe' },
  uk: { englishName: 'Ukrainian', nativeName: 'Українська' },
  vi: { englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
  zh: { englishName: 'Chinese', nativeName: '中文' },
} as const;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as [Language, ...Language[]];

export const languageSchema = z.enum(LANGUAGE_CODES);

/** Returns the supported language of a locale tag such as `pl-PL` or `PT_br`. */
export function findLanguage(localeTag: string): Language | undefined {
  const [primarySubtag] = localeTag.trim().toLowerCase().split(/[-_]/);
  return languageSchema.safeParse(primarySubtag).data;
}
