import type { Entry } from '@sitelog/protocol';
import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { selectPreferences } from '../account/preferences';
import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  entries,
  mediaFiles,
  outbox,
  projects,
  rejectedMutations,
  uploads,
} from '../database/schema';
import type { Store } from '../database/store';
import { selectProblemGroups } from './problemGroups';
import { entrySyncState, type SyncState } from './syncState';
import type { SyncStatus } from './syncStatus';
import { selectWaitingChanges, type WaitingChanges } from './waitingChanges';

/** The entries that this phone has something to send for. It reads the queues, not the diary. */
const isEntryWaiting: SQL = inArray(
  entries.id,
  sql`(
    select ${outbox.entryId} from ${outbox}
    union select ${rejectedMutations.entryId} from ${rejectedMutations}
    union select ${mediaFiles.entryId}
      from ${uploads} cross join ${mediaFiles} on ${mediaFiles.id} = ${uploads.fileId}
  )`,
);

/** Returns the number in "N entries waiting to sync". It includes rejected entries. */
export function countWaitingEntries(store: Store): Promise<number> {
  return store.read((db) => db.$count(entries, isEntryWaiting));
}

export interface WaitingCounts {
  /** The length of `listRejections`, without describing each. */
  rejectionCount: number;
  entryCount: number;
  /** Day sheets with their sign-offs, projects, reports, deletions and settings. */
  changeCount: number;
}

export function getWaitingCounts(store: Store): Promise<WaitingCounts> {
  return store.read(async (db) => ({
    rejectionCount: (await selectProblemGroups(db)).size,
    entryCount: await db.$count(entries, isEntryWaiting),
    changeCount: (await selectWaitingChanges(db, 0)).changeCount,
  }));
}

/** The state of a set of files in the upload queue. */
interface WaitingFiles {
  /** The size of all the files, and of those among them that the server has not confirmed. */
  totalBytes: number;
  waitingBytes: number;
  /** True when the Wi-Fi preference applies to everything that is left. */
  needsWifi: boolean;
  isOverStorageLimit: boolean;
  hasFailedUpload: boolean;
}

export interface WaitingEntry
  extends Pick<Entry, 'id' | 'projectId' | 'title' | 'recordedAt' | 'tzOffsetMin'>, WaitingFiles {
  projectName: string | null;
  syncState: SyncState;
}

export interface WaitingList extends WaitingChanges {
  /** The newest of the `entryCount` waiting entries. */
  entries: WaitingEntry[];
  entryCount: number;
  /** True when the server has no room for some file, of an entry or a report. */
  isOverStorageLimit: boolean;
}

async function selectWaitingEntries(db: Database, limit: number): Promise<WaitingEntry[]> {
  const { id, projectId, title, recordedAt, tzOffsetMin } = entries;
  const rows = await db
    .select({
      id,
      projectId,
      title,
      recordedAt,
      tzOffsetMin,
      projectName: projects.name,
      syncState: entrySyncState,
    })
    .from(entries)
    .leftJoin(projects, eq(projects.id, projectId))
    .where(isEntryWaiting)
    .orderBy(desc(recordedAt), id)
    .limit(limit);
  const files = await db
    .select({ entryId: mediaFiles.entryId, sizeBytes: mediaFiles.sizeBytes, upload: uploads })
    .from(mediaFiles)
    .leftJoin(uploads, eq(uploads.fileId, mediaFiles.id))
    .where(
      inList(
        mediaFiles.entryId,
        rows.map((row) => row.id),
      ),
    );
  const { uploadsPhotosOnWifiOnly } = await selectPreferences(db);
  const sumBytes = (list: typeof files): number =>
    list.reduce((sum, file) => sum + file.sizeBytes, 0);

  return rows.map((row) => {
    const entryFiles = files.filter((file) => file.entryId === row.id);
    const waiting = entryFiles.filter((file) => file.upload !== null);
    const hasAudio = waiting.some(({ upload }) => upload?.kind === 'audio');
    return {
      ...row,
      totalBytes: sumBytes(entryFiles),
      waitingBytes: sumBytes(waiting),
      needsWifi: uploadsPhotosOnWifiOnly && row.syncState === 'uploading' && !hasAudio,
      isOverStorageLimit: waiting.some(
        ({ upload }) => upload?.errorCode === 'storage_limit_exceeded',
      ),
      hasFailedUpload: waiting.some(({ upload }) => upload !== null && upload.failureCount > 0),
    };
  });
}

/** Lists what this phone has yet to send, with at most `limit` entries and `limit` days. */
export function getWaitingList(store: Store, limit = 50): Promise<WaitingList> {
  return store.read(async (db) => ({
    entries: await selectWaitingEntries(db, limit),
    entryCount: await db.$count(entries, isEntryWaiting),
    isOverStorageLimit:
      (await db.$count(uploads, eq(uploads.errorCode, 'storage_limit_exceeded'))) > 0,
    ...(await selectWaitingChanges(db, limit)),
  }));
}

export type WaitReason =
  /** `rejected` is explained by `listRejections`. `queued` is next in line, or being sent. */
  | { type: 'rejected' | 'storageLimit' | 'offline' | 'wifiHold' | 'serverFailing' | 'queued' }
  /** `progress` is the fraction of the entry's bytes that the server has, from 0 to 1. */
  | { type: 'uploading'; progress: number };

/** Says why `entry` is waiting, given the live `account.sync.status`. */
export function getWaitReason(entry: WaitingEntry, status: SyncStatus): WaitReason {
  if (entry.isOverStorageLimit) return { type: 'storageLimit' };
  if (entry.syncState === 'error') return { type: 'rejected' };
  if (status.activity === 'offline') return { type: 'offline' };

  const active = Object.values(status.activeUploads).filter(({ ownerId }) => ownerId === entry.id);
  if (active.length > 0) {
    const sentBytes = active.reduce((sum, upload) => sum + upload.uploadedBytes, 0);
    const progress = (entry.totalBytes - entry.waitingBytes + sentBytes) / entry.totalBytes;
    return { type: 'uploading', progress: Math.min(1, progress) };
  }
  if (entry.needsWifi && status.isMetered) return { type: 'wifiHold' };
  const isFailing = status.activity === 'failing' || entry.hasFailedUpload;
  return { type: isFailing ? 'serverFailing' : 'queued' };
}
