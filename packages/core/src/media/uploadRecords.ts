import { getFileName, type ErrorCode, type MediaFile } from '@sitelog/protocol';
import { and, asc, eq, gte, inArray, isNull, not, sql } from 'drizzle-orm';

import { ApiError, getErrorCode } from '../api/apiError';
import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  mediaFiles,
  outbox,
  rejectedMutations,
  uploads,
  type UploadErrorCode,
} from '../database/schema';
import type { FileStore } from '../ports';
import { selectPosition } from '../sync/syncPosition';
import { isFileIntact } from './uploadFile';

/** `session_expired` and `forbidden` reach the queue only after one session refresh. */
const FINAL_ERROR_CODES: Partial<Record<ErrorCode, UploadErrorCode>> = {
  storage_limit_exceeded: 'storage_limit_exceeded',
  session_expired: 'upload_refused',
  forbidden: 'upload_refused',
};

export interface Upload {
  file: MediaFile;
  epoch: string | null;
  /** How often the server has failed or refused the file. */
  failureCount: number;
}

export async function hasQueuedUploads(db: Database): Promise<boolean> {
  const query = db.select({ id: uploads.fileId }).from(uploads).where(isNull(uploads.errorCode));
  return (await query.limit(1)).length > 0;
}

/** Returns the next file whose row is on the server. Files that have failed go last. */
export async function selectNextUpload(
  db: Database,
  isAudioOnly: boolean,
  excludedIds: string[],
): Promise<Upload | null> {
  const { epoch, hasCompletedPull } = await selectPosition(db);
  const isRowAcknowledged = [outbox, rejectedMutations].map(
    (table) => sql`not exists (select 1 from ${table} where ${table.rowId} = ${uploads.fileId})`,
  );
  const row = await db
    .select({ file: mediaFiles, failureCount: uploads.failureCount })
    .from(uploads)
    .innerJoin(mediaFiles, eq(mediaFiles.id, uploads.fileId))
    .where(
      and(
        isNull(uploads.errorCode),
        isAudioOnly ? eq(uploads.kind, 'audio') : undefined,
        not(inList(uploads.fileId, excludedIds)),
        // After a restore, the pull tells which of these files the server still has.
        hasCompletedPull ? undefined : not(uploads.wasConfirmed),
        ...isRowAcknowledged,
      ),
    )
    .orderBy(asc(uploads.failureCount), asc(uploads.priority), sql`${uploads}.rowid`)
    .limit(1)
    .get();
  return row ? { ...row, epoch } : null;
}

/** Stores the server's confirmation, unless a restore has made it void meanwhile. */
export async function confirmUpload(
  db: Database,
  { file, epoch }: Upload,
  uploadedAt: string,
): Promise<void> {
  if ((await selectPosition(db)).epoch !== epoch) return;
  await db.update(mediaFiles).set({ uploadedAt }).where(eq(mediaFiles.id, file.id));
  await db.delete(uploads).where(eq(uploads.fileId, file.id));
}

/** Returns why the upload cannot succeed as things are, or null when a retry can. */
export async function getUploadErrorCode(
  files: FileStore,
  file: MediaFile,
  error: unknown,
): Promise<UploadErrorCode | null> {
  const code = getErrorCode(error);
  if (error instanceof ApiError && code !== 'upload_checksum_mismatch') {
    return (code && FINAL_ERROR_CODES[code]) ?? null;
  }
  return (await isFileIntact(files, getFileName(file), file)) ? null : 'file_damaged';
}

/** A file that exceeds the storage limit also stops every queued file that is at least as large. */
export async function recordUploadFailure(
  db: Database,
  file: MediaFile,
  errorCode: UploadErrorCode | null,
): Promise<void> {
  const largerFileIds = db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(isNull(mediaFiles.uploadedAt), gte(mediaFiles.sizeBytes, file.sizeBytes)));
  const isQueued = isNull(uploads.errorCode);
  if (errorCode === 'storage_limit_exceeded') {
    await db
      .update(uploads)
      .set({ errorCode })
      .where(and(isQueued, inArray(uploads.fileId, largerFileIds)));
  } else {
    await db
      .update(uploads)
      .set({ errorCode, failureCount: sql`${uploads.failureCount} + 1` })
      .where(and(isQueued, eq(uploads.fileId, file.id)));
  }
}
