import type { Annotation, Entry, Language, TranscriptErrorCode } from '@sitelog/protocol';

import type { PictureName } from './pictures';

/** Annotations are in pixels of the picture, which is 1600 by 1200. */
export type PhotoDescription = PictureName | { picture: PictureName; annotation: Annotation };

export interface EntryDescription {
  title?: string;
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

export interface ProjectDescription {
  name: string;
  client?: string;
  siteLabel?: string;
  vocabulary?: string;
  isArchived?: boolean;
  entries?: EntryDescription[];
}
