import { constants } from 'node:fs';
import { open, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import type { UploadStatus } from '@sitelog/protocol';

import { HttpError } from '../http/httpError';
import { completeUpload, type UploadServices } from './completeUpload';
import { createDirectoryDurably, findFileStats } from './disk';
import type { StoredMediaFile } from './mediaFiles';
import { getPartialPath, listPartialFiles } from './partialFiles';
import { checkStorageLimit } from './storageUsage';

export interface Chunk {
  offset: number;
  body: AsyncIterable<Buffer>;
}

export async function getUploadStatus(
  mediaDirectory: string,
  file: StoredMediaFile,
): Promise<UploadStatus> {
  if (file.uploadedAt) return { uploadedBytes: file.sizeBytes, uploadedAt: file.uploadedAt };
  const stats = await findFileStats(getPartialPath(mediaDirectory, file));
  // After a crash during verification every byte is here. Asking for the last again restarts it.
  return { uploadedBytes: Math.min(stats?.size ?? 0, file.sizeBytes - 1), uploadedAt: null };
}

/** Unfinished uploads count too, or an account could fill the volume by finishing none. */
async function checkRoomForFile(
  { db, mediaDirectory, storageLimitBytes }: UploadServices,
  file: StoredMediaFile,
): Promise<void> {
  const partialBytes = (await listPartialFiles(mediaDirectory, file.userId))
    .filter(({ fileId }) => fileId !== file.id)
    .reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  await checkStorageLimit(db, storageLimitBytes, file.userId, partialBytes + file.sizeBytes);
}

/**
 * Writes each piece at its own position as it arrives, and returns the position after the last.
 * A file's content is fixed, so requests that overlap write the same bytes and need no lock.
 */
async function writeChunk(partial: FileHandle, sizeBytes: number, chunk: Chunk): Promise<number> {
  const { size: uploadedBytes } = await partial.stat();
  if (chunk.offset > uploadedBytes) {
    const message = `chunk offset ${chunk.offset} exceeds uploadedBytes ${uploadedBytes}`;
    throw new HttpError('upload_offset_mismatch', message);
  }

  let position = chunk.offset;
  for await (const bytes of chunk.body) {
    if (position + bytes.length > sizeBytes) {
      const message = `chunk at offset ${chunk.offset} ends beyond sizeBytes ${sizeBytes}`;
      throw new HttpError('invalid_request', message);
    }
    const { bytesWritten } = await partial.write(bytes, 0, bytes.length, position);
    if (bytesWritten < bytes.length) {
      const message = `wrote ${bytesWritten} of ${bytes.length} bytes: the media volume is full`;
      throw new HttpError('service_unavailable', message);
    }
    position += bytesWritten;
  }
  return position;
}

/** Stores one chunk, and completes the upload if the chunk ends the file. */
export async function receiveChunk(
  services: UploadServices,
  file: StoredMediaFile,
  chunk: Chunk,
): Promise<UploadStatus> {
  if (file.uploadedAt) return getUploadStatus(services.mediaDirectory, file);
  await checkRoomForFile(services, file);

  const partialPath = getPartialPath(services.mediaDirectory, file);
  await createDirectoryDurably(path.dirname(partialPath));
  const partial = await open(partialPath, constants.O_RDWR | constants.O_CREAT);
  try {
    const endPosition = await writeChunk(partial, file.sizeBytes, chunk);
    if (endPosition < file.sizeBytes) return await getUploadStatus(services.mediaDirectory, file);

    const uploadedAt = await completeUpload(services, file, partial);
    await rm(partialPath, { force: true });
    return { uploadedBytes: file.sizeBytes, uploadedAt };
  } catch (error) {
    const isCorrupt = error instanceof HttpError && error.code === 'upload_checksum_mismatch';
    if (isCorrupt) await rm(partialPath, { force: true });
    throw error;
  } finally {
    await partial.close();
  }
}
