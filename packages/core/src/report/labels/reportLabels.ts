import type { Language } from '@sitelog/protocol';

/** One text for each CLDR plural category that the language has. */
export type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

/** Every word that a report prints. Counts arrive formatted for the report's locale. */
export interface ReportLabels {
  /** Formats dates and numbers when the phone has no regional variant of this language. */
  defaultLocale: string;
  dailyTitle: string;
  periodTitle: string;
  reference(code: string): string;
  volume(volumeNumber: number, volumeCount: number): string;
  client: string;
  site: string;
  period: string;
  inspector: string;
  issued: string;
  thisVolume: string;
  entryRange(firstNumber: number, lastNumber: number): string;
  entries: PluralForms;
  days: PluralForms;
  photos: PluralForms;
  recordings: PluralForms;
  /** Each form contains `{count}`. */
  omittedEntries: PluralForms;
  continued: string;
  timeZone(utcOffset: string): string;
  entryNumber(entryNumber: number): string;
  locationNotRecorded: string;
  transcriptEdited(time: string): string;
  transcriptNotEdited: string;
  transcriptPending: string;
  transcriptFailed: string;
  noSpeech: string;
  photosNotIncluded: string;
  asSpoken(language: Language): string;
  audioLink(duration: string, expiryDate: string): string;
  photoNumber(photoNumber: string): string;
  imported: string;
  markedUp: string;
  photoUnavailable: string;
}
