import type { CompanyProfile, Project, Report } from '@sitelog/protocol';

import type { DaySheetView } from '../../daySheet/daySheetViews';
import type { EntryView } from '../../entries';
import type { SignOffView } from '../../signOff';
import type { ReportLocale } from '../reportLocale';
import type { OutlineDay, OutlineEntry } from '../reportOutline';
import type { Html } from './html';

/** What every part of the template can print, apart from the entries of the current chunk. */
export interface ReportContent {
  report: Omit<Report, 'entryIds' | 'fileIds'>;
  project: Project;
  company: CompanyProfile;
  includeDaySheets: boolean;
  locale: ReportLocale;
  issueDate: string;
  apiUrl: string;
  /** Every day of the report, in order, by local date. */
  days: Map<string, OutlineDay>;
  /** By entry id. An entry that is not in the report is absent. */
  entryNumbers: Map<string, number>;
  /** Empty unless the user has chosen to list them. */
  earlierDefects: EntryView[];
  labourHours: number;
  /** Whether `labourHours` lacks a crew that has no hours. */
  hasUnrecordedHours: boolean;
  omittedEntryCount: number;
}

export interface VolumeContent {
  volumeNumber: number;
  volumeCount: number;
  outline: OutlineDay[];
}

/** Data URIs by file id. Neither print engine can load a local file. */
export type PhotoSources = Map<string, Html>;

export type NumberedEntry = EntryView & Pick<OutlineEntry, 'entryNumber'>;

/** All of a day, or the part of it that one chunk prints. */
export interface DayContent {
  date: string;
  entries: NumberedEntry[];
  sheet: DaySheetView | null;
  signOff: SignOffView | null;
}
