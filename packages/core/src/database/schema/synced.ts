// These tables mirror the protocol's rows. They have no foreign keys, because a pull can deliver
// a child before its parent.

import type {
  Annotation,
  Category,
  Entry,
  Language,
  MediaFile,
  Plan,
  Project,
  Transcript,
  TranscriptErrorCode,
} from '@sitelog/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const entryChildColumns = {
  id: text().primaryKey(),
  projectId: text().notNull(),
  entryId: text().notNull(),
};

/** Holds one row: the account that owns this database. */
export const users = sqliteTable('users', {
  id: text().primaryKey(),
  email: text().notNull(),
  plan: text().$type<Plan>().notNull(),
  defaultSpokenLang: text().$type<Language>().notNull(),
  defaultTranscriptLang: text().$type<Language>().notNull(),
  createdAt: text().notNull(),
});

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  client: text(),
  siteLabel: text(),
  vocabulary: text(),
  status: text().$type<Project['status']>().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const entries = sqliteTable(
  'entries',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    title: text(),
    category: text().$type<Category>(),
    siteLocation: text(),
    delayMin: integer(),
    delayCause: text(),
    defectNumber: integer(),
    defectCompany: text(),
    defectDueDate: text(),
    defectClosedAt: text(),
    defectClosingEntryId: text(),
    recordedAt: text().notNull(),
    tzOffsetMin: integer().notNull(),
    localDate: text().notNull(),
    lat: real(),
    lng: real(),
    accuracyM: real(),
    locationStatus: text().$type<Entry['locationStatus']>().notNull(),
    spokenLang: text().$type<Language>().notNull(),
    transcriptLang: text().$type<Language>().notNull(),
    updatedAt: text().notNull(),
    photoRemovedAt: text(),
    receivedAt: text(),
  },
  (table) => [
    index('entries_diary_order').on(table.projectId, table.localDate, table.recordedAt, table.id),
    index('entries_category_order').on(
      table.projectId,
      table.category,
      table.localDate,
      table.recordedAt,
      table.id,
    ),
    index('entries_defect_order').on(
      table.projectId,
      table.category,
      table.defectClosedAt,
      table.defectDueDate,
      table.recordedAt,
      table.id,
    ),
    index('entries_closing_entry')
      .on(table.defectClosingEntryId)
      .where(sql`${table.defectClosingEntryId} is not null`),
    index('entries_site_location').on(table.projectId, table.siteLocation, table.recordedAt),
  ],
);

export const audioClips = sqliteTable(
  'audio_clips',
  {
    ...entryChildColumns,
    position: integer().notNull(),
    fileId: text().notNull(),
    durationSec: integer().notNull(),
    waveform: text({ mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [index('audio_clips_entry').on(table.entryId)],
);

export const photos = sqliteTable(
  'photos',
  {
    ...entryChildColumns,
    position: integer().notNull(),
    takenAt: text().notNull(),
    addedAt: text(),
    caption: text(),
    isImported: integer({ mode: 'boolean' }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    originalFileId: text().notNull(),
    annotation: text({ mode: 'json' }).$type<Annotation>(),
    annotatedFileId: text(),
    thumbnailFileId: text().notNull(),
    printFileId: text().notNull(),
  },
  (table) => [
    index('photos_entry').on(table.entryId),
    index('photos_project_order').on(table.projectId, table.takenAt),
  ],
);

export const transcripts = sqliteTable(
  'transcripts',
  {
    ...entryChildColumns,
    text: text().notNull(),
    originalText: text(),
    status: text().$type<Transcript['status']>().notNull(),
    errorCode: text().$type<TranscriptErrorCode>(),
    attempts: integer().notNull(),
    supersededEditIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [index('transcripts_entry').on(table.entryId)],
);

export const transcriptEdits = sqliteTable(
  'transcript_edits',
  {
    ...entryChildColumns,
    revision: integer().notNull(),
    text: text().notNull(),
    editedAt: text().notNull(),
  },
  (table) => [index('transcript_edits_entry').on(table.entryId)],
);

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    title: text().notNull(),
    inspectorName: text().notNull(),
    fromDate: text().notNull(),
    toDate: text().notNull(),
    entryIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    includePhotos: integer({ mode: 'boolean' }).notNull(),
    includeGps: integer({ mode: 'boolean' }).notNull(),
    includeAudioLinks: integer({ mode: 'boolean' }).notNull(),
    audioLinkToken: text(),
    fileIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('reports_list_order').on(table.projectId, table.createdAt, table.id)],
);

export const mediaFiles = sqliteTable(
  'media_files',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    entryId: text(),
    reportId: text(),
    photoId: text(),
    kind: text().$type<MediaFile['kind']>().notNull(),
    extension: text().$type<MediaFile['extension']>().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    uploadedAt: text(),
  },
  (table) => [
    index('media_files_entry').on(table.entryId),
    index('media_files_not_uploaded')
      .on(table.entryId)
      .where(sql`${table.uploadedAt} is null`),
  ],
);

export const supportRequests = sqliteTable('support_requests', {
  id: text().primaryKey(),
  message: text().notNull(),
  priority: integer({ mode: 'boolean' }),
  createdAt: text().notNull(),
});

export const companyProfiles = sqliteTable('company_profiles', {
  id: text().primaryKey(),
  name: text(),
  logo: text(),
});
