import type {
  Annotation,
  Category,
  Entry,
  Language,
  MediaFile,
  Project,
  TableName,
  Transcript,
  TranscriptErrorCode,
} from '@sitelog/protocol';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../database/columns';
import {
  createEntryChildIndexes,
  createRowIndexes,
  entryChildColumns,
  keyColumns,
  rowColumns,
} from './rowColumns';

export * from './daySchema';

export const projects = pgTable(
  'projects',
  {
    ...rowColumns,
    name: text().notNull(),
    client: text(),
    siteLabel: text(),
    vocabulary: text(),
    status: text().$type<Project['status']>().notNull(),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => createRowIndexes('projects', table),
);

export const entries = pgTable(
  'entries',
  {
    ...rowColumns,
    projectId: uuid().notNull(),
    title: text(),
    category: text().$type<Category>(),
    siteLocation: text(),
    delayMin: integer(),
    delayCause: text(),
    defectNumber: integer(),
    defectCompany: text(),
    defectDueDate: date(),
    defectClosedAt: isoTimestamp(),
    defectClosingEntryId: uuid(),
    recordedAt: isoTimestamp().notNull(),
    tzOffsetMin: smallint().notNull(),
    localDate: date().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    accuracyM: doublePrecision(),
    locationStatus: text().$type<Entry['locationStatus']>().notNull(),
    spokenLang: text().$type<Language>().notNull(),
    transcriptLang: text().$type<Language>().notNull(),
    updatedAt: isoTimestamp().notNull(),
    photoRemovedAt: isoTimestamp(),
    receivedAt: isoTimestamp().notNull(),
  },
  (table) => createRowIndexes('entries', table),
);

export const audioClips = pgTable(
  'audio_clips',
  {
    ...entryChildColumns,
    position: smallint().notNull(),
    fileId: uuid().notNull(),
    durationSec: integer().notNull(),
    waveform: smallint().array().notNull(),
  },
  (table) => createEntryChildIndexes('audio_clips', table),
);

export const photos = pgTable(
  'photos',
  {
    ...entryChildColumns,
    position: smallint().notNull(),
    takenAt: isoTimestamp().notNull(),
    addedAt: isoTimestamp(),
    caption: text(),
    isImported: boolean().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    originalFileId: uuid().notNull(),
    annotation: jsonb().$type<Annotation>(),
    annotatedFileId: uuid(),
    thumbnailFileId: uuid().notNull(),
    printFileId: uuid().notNull(),
  },
  (table) => createEntryChildIndexes('photos', table),
);

export const transcripts = pgTable(
  'transcripts',
  {
    ...entryChildColumns,
    text: text().notNull(),
    originalText: text(),
    status: text().$type<Transcript['status']>().notNull(),
    errorCode: text().$type<TranscriptErrorCode>(),
    attempts: integer().notNull(),
    supersededEditIds: uuid().array().notNull(),
  },
  (table) => createEntryChildIndexes('transcripts', table),
);

export const transcriptEdits = pgTable(
  'transcript_edits',
  {
    ...entryChildColumns,
    revision: integer().notNull(),
    text: text().notNull(),
    editedAt: isoTimestamp().notNull(),
  },
  (table) => createEntryChildIndexes('transcript_edits', table),
);

export const reports = pgTable(
  'reports',
  {
    ...rowColumns,
    projectId: uuid().notNull(),
    title: text().notNull(),
    inspectorName: text().notNull(),
    fromDate: date().notNull(),
    toDate: date().notNull(),
    entryIds: uuid().array().notNull(),
    includePhotos: boolean().notNull(),
    includeGps: boolean().notNull(),
    includeAudioLinks: boolean().notNull(),
    audioLinkToken: text(),
    fileIds: uuid().array().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createRowIndexes('reports', table),
);

export const mediaFiles = pgTable(
  'media_files',
  {
    ...rowColumns,
    projectId: uuid().notNull(),
    entryId: uuid(),
    reportId: uuid(),
    photoId: uuid(),
    kind: text().$type<MediaFile['kind']>().notNull(),
    extension: text().$type<MediaFile['extension']>().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    uploadedAt: isoTimestamp(),
  },
  (table) => createEntryChildIndexes('media_files', table),
);

export const supportRequests = pgTable(
  'support_requests',
  {
    ...rowColumns,
    message: text().notNull(),
    priority: boolean().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createRowIndexes('support_requests', table),
);

export const companyProfiles = pgTable(
  'company_profiles',
  { ...rowColumns, name: text(), logo: text() },
  (table) => createRowIndexes('company_profiles', table),
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...keyColumns,
    tableName: text().$type<TableName>().notNull(),
    /** The project that the row belonged to, when the server had the row. */
    projectId: uuid(),
    /**
     * Null for a descendant of the deleted row. Phones never pull such a tombstone. It exists
     * because an update names no parent, yet must be told apart from one whose row is missing.
     */
    version: bigint({ mode: 'number' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.tableName] }),
    index('tombstones_version').on(table.userId, table.version).where(isNotNull(table.version)),
  ],
);

/** The idempotency records: a mutation whose id is here is acknowledged and not applied again. */
export const appliedMutations = pgTable(
  'applied_mutations',
  {
    ...keyColumns,
    appliedAtUs: bigint({ mode: 'number' }).notNull(),
    /** What an update wrote, which an older update must not overwrite when it is replayed. */
    rowId: uuid().notNull(),
    fields: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('applied_mutations_row').on(table.rowId),
  ],
);

/** Holds one row. A restore replaces its epoch, which tells phones to send their changes again. */
export const syncEpoch = pgTable('sync_epoch', {
  isSingleton: boolean().primaryKey().default(true),
  epoch: uuid().notNull(),
});
