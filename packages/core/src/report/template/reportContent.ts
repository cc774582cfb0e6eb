import type { Project, Report } from '@sitelog/protocol';

import type { EntryView } from '../../entries';
import type { ReportLocale } from '../reportLocale';
import type { OutlineEntry } from '../reportOutline';

/** What every part of the template can print, apart from the entries of the current chunk. */
export interface ReportContent {
  report: Omit<Report, 'entryIds' | 'fileIds'>;
  project: Project;
  locale: ReportLocale;
  /** The device's offset when the report was issued. */
  tzOffsetMin: number;
  apiUrl: string;
  /** Every entry of the report, by local date. */
  days: Map<string, OutlineEntry[]>;
  omittedEntryCount: number;
}

export interface VolumeContent {
  volumeNumber: number;
  volumeCount: number;
  outline: OutlineEntry[];
}

/** Data URIs by file id. Neither print engine can load a local file. */
export type PhotoSources = Map<string, string>;

export type NumberedEntry = EntryView & Pick<OutlineEntry, 'entryNumber'>;
