import type {
  Annotation,
  Crew,
  DaySheet,
  Entry,
  EntryDetails,
  Equipment,
  Language,
  TranscriptErrorCode,
} from '@sitelog/protocol';

import type { PictureName } from './pictures';

/** Annotations are in pixels of the picture, which is 1600 by 1200. */
export type PhotoDescription =
  PictureName | { picture: PictureName; annotation?: Annotation; caption?: string };

export interface EntryDescription {
  title?: string;
  details?: Partial<EntryDetails>;
  /** A defect's due date, counted from today. */
  dueInDays?: number;
  /** Defaults to today. */
  daysAgo?: number;
  /** Local time as `HH:MM`. Defaults to now. */
  time?: string;
  /** The finished transcript. Without it or `errorCode`, the clips wait for transcription. */
  text?: string;
  /** The words as spoken, when `spokenLang` differs from `transcriptLang`. */
  originalText?: string;
  editedText?: string;
  errorCode?: TranscriptErrorCode;
  spokenLang?: Language;
  transcriptLang?: Language;
  locationStatus?: Entry['locationStatus'];
  /** A duration in seconds gives a tone, and a name gives `public/demo/<name>.m4a`. */
  clips?: (number | string)[];
  photos?: PhotoDescription[];
}

export interface DayDescription {
  daysAgo: number;
  sheet?: Partial<Omit<DaySheet, 'id' | 'projectId' | 'date'>>;
  crews?: Pick<Crew, 'company' | 'trade' | 'peopleCount' | 'hours'>[];
  equipment?: Pick<Equipment, 'name' | 'workingHours' | 'idleHours'>[];
  /** Signs the day under this name. */
  signerName?: string;
}

export interface ProjectDescription {
  name: string;
  client?: string;
  siteLabel?: string;
  vocabulary?: string;
  isArchived?: boolean;
  entries?: EntryDescription[];
  days?: DayDescription[];
}
