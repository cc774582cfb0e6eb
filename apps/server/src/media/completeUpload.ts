import { createHash } from 'node:crypto';
import { writeFile, type FileHandle } from 'node:fs/promises';

import { eq, sql } from 'drizzle-orm';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { prepareQuery } from '../database/prepareQuery';
import { HttpError } from '../http/httpError';
import { mediaFiles } from '../sync/schema';
import { lockUserState } from '../sync/userState';
import { moveFileDurably, readBlocks } from './disk';
import { findMediaFile, isMediaFile, type StoredMediaFile } from './mediaFiles';
import { removePartialFiles } from './partialFiles';
import { addStorageUsage, checkStorageLimit } from './storageUsage';

export type UploadServices = Pick<
  ServerContext,
  'db' | 'getTime' | 'mediaDirectory' | 'storageLimitBytes'
>;

/** Copies `source` to a flushed file, and returns the SHA-256 of exactly the bytes copied. */
export async function copyAndHash(source: FileHandle, targetPath: string): Promise<string> {
  const hash = createHash('sha256');
  async function* hashBlocks(): AsyncGenerator<Buffer> {
    for await (const block of readBlocks(source)) {
      hash.update(block);
      yield block;
    }
  }

  await writeFile(targetPath, hashBlocks(), { flush: true });
  return hash.digest('hex');
}

const getUploadedAtQuery = prepareQuery((db) => {
  const version = sql`${sql.placeholder('version')}`;
  const isUser = eq(users.id, sql.placeholder('userId'));
  const userUpdate = db.update(users).set({ latestVersion: version }).where(isUser);
  return db
    .with(db.$with('user_update').as(userUpdate))
    .update(mediaFiles)
    .set({ uploadedAt: sql`${sql.placeholder('uploadedAt')}`, version })
    .where(isMediaFile);
});

/** Sets or clears `uploadedAt` under a new version, so that every phone pulls the change. */
export async function setUploadedAt(
  transaction: Transaction,
  file: Pick<StoredMediaFile, 'userId' | 'id' | 'sizeBytes'>,
  uploadedAt: string | null,
  version: number,
): Promise<void> {
  const { userId, id: fileId, sizeBytes } = file;
  await getUploadedAtQuery(transaction).execute({ userId, fileId, uploadedAt, version });
  await addStorageUsage(transaction, userId, uploadedAt ? sizeBytes : -sizeBytes);
}

/** Holds the user's lock, so that no file appears after its entry's deletion has committed. */
function publishFile(
  { db, getTime, mediaDirectory, storageLimitBytes }: UploadServices,
  { userId, id }: StoredMediaFile,
  verifiedPath: string,
): Promise<string> {
  return db.transaction(async (transaction) => {
    const { latestVersion } = await lockUserState(transaction, userId);
    const file = await findMediaFile(transaction, mediaDirectory, userId, id);
    if (!file) throw new HttpError('file_not_registered', `file ${id} was deleted during upload`);
    if (file.uploadedAt) return file.uploadedAt;
    await checkStorageLimit(transaction, storageLimitBytes, userId, file.sizeBytes);

    await moveFileDurably(verifiedPath, file.diskPath);
    const uploadedAt = getTime().toISOString();
    await setUploadedAt(transaction, file, uploadedAt, latestVersion + 1);
    return uploadedAt;
  });
}

/**
 * Moves the flushed file at `privatePath`, whose hash is `sha256`, to its disk path, and returns
 * `uploadedAt`. A wrong hash discards all that has been uploaded.
 */
export async function completeUpload(
  services: UploadServices,
  file: StoredMediaFile,
  privatePath: string,
  sha256: string,
): Promise<string> {
  const uploadedAt = sha256 === file.sha256 ? await publishFile(services, file, privatePath) : null;
  await removePartialFiles(
    services.mediaDirectory,
    file.userId,
    ({ fileId }) => fileId === file.id,
  );
  if (uploadedAt) return uploadedAt;
  const message = `sha256 ${sha256} of the upload differs from ${file.sha256} of its row`;
  throw new HttpError('upload_checksum_mismatch', message);
}
