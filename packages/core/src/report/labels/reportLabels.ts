import type { Category, Language, Weather } from '@sitelog/protocol';

import type { DefectStatus } from '../../defects/defectStatus';
import type { DayChange, DayFollowUp } from '../../signOff';

/** One text for each CLDR plural category that the language has. */
export type PluralForms = Partial<Record<Intl.LDMLPluralRule, string>> & { other: string };

/** Every word that a report prints. Counts arrive formatted for the report's locale. */
export interface ReportLabels {
  /** Formats dates and numbers when the phone has no regional variant of this language. */
  defaultLocale: string;
  direction: 'ltr' | 'rtl';
  /** Follows the name of a field. French puts a space before it. */
  colon: string;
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
  addedLater(time: string): string;
  photoRemoved(time: string): string;
  photoUnavailable: string;
  /** Under a count on the cover. */
  openDefects: PluralForms;
  /** Under a duration on the cover. */
  ofDelay: string;
  /** Under the sum of people times hours on the cover. */
  hoursWorked: string;
  unrecordedHours: string;
  hours(hours: string): string;
  minutes(minutes: string): string;
  categories: Record<Category, string>;
  delayCause: string;
  defect: {
    numbered(defectNumber: number): string;
    statuses: Record<DefectStatus, string>;
    company: string;
    dueDate: string;
    closedAt: string;
    repairEntry: string;
    /** Tags the entry that shows a repair. */
    numberedRepair(defectNumber: number): string;
    unnumberedRepair: string;
    /** Precedes the number of the defect's own entry. */
    defectEntry: string;
  };
  defectTable: {
    title: string;
    reportScope: string;
    volumeScope: string;
    earlierTitle: string;
    earlierScope: string;
    description: string;
    siteLocation: string;
    entry: string;
  };
  daySheet: {
    noWork: string;
    crew: string;
    trade: string;
    people: string;
    hoursEach: string;
    totalHours: string;
    total: string;
    weather: string;
    conditions: Record<Weather, string>;
    equipment: string;
    working(duration: string): string;
    idle(duration: string): string;
    note: string;
    /** Each form contains `{count}`. */
    omittedEntries: PluralForms;
  };
  signOff: {
    signedBy(signerName: string): string;
    typedName: string;
    unchanged: string;
    changesTitle: string;
    changes: Record<DayChange['kind'], Record<DayChange['type'], string>>;
    /** Each form contains `{count}`. */
    omittedChanges: PluralForms;
    /** Identifies a deleted entry. */
    recordedAt(time: string): string;
    /** Each precedes a list of entry numbers. */
    followUps: Record<DayFollowUp['type'], string>;
    earlier: string;
  };
}
