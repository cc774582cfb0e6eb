import { createHash } from 'node:crypto';
import { constants } from 'node:fs';
import { mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';

import type { UploadStatus } from '@sitelog/protocol';

import { copyAndHash, completeUpload, type UploadServices } from './completeUpload';
import { createDirectoryDurably, ignoreMissingPath, readBlocks } from './disk';
import type { StoredMediaFile } from './mediaFiles';
import {
  createPrivatePath,
  findLongestPartialFile,
  getSharedPath,
  listPartialFiles,
  type PartialFile,
} from './partialFiles';
import { checkStorageLimit } from './storageUsage';
import { writeChunk, type Chunk } from './writeChunk';

export async function getUploadStatus(
  mediaDirectory: string,
  file: StoredMediaFile,
): Promise<UploadStatus> {
  if (file.uploadedAt) return { uploadedBytes: file.sizeBytes, uploadedAt: file.uploadedAt };
  const longest = findLongestPartialFile(
    await listPartialFiles(mediaDirectory, file.userId),
    file.id,
  );
  // After a crash during verification every byte is here. Asking for the last again restarts it.
  return { uploadedBytes: Math.min(longest?.sizeBytes ?? 0, file.sizeBytes - 1), uploadedAt: null };
}

/** Unfinished uploads count too, or an account could fill the volume by finishing none. */
function checkRoomForFile(
  { db, storageLimitBytes }: UploadServices,
  file: StoredMediaFile,
  partialFiles: PartialFile[],
): Promise<void> {
  const otherIds = new Set(partialFiles.map(({ fileId }) => fileId).filter((id) => id !== file.id));
  const partialBytes = [...otherIds]
    .map((id) => findLongestPartialFile(partialFiles, id)?.sizeBytes ?? 0)
    .reduce((total, sizeBytes) => total + sizeBytes, 0);
  return checkStorageLimit(db, storageLimitBytes, file.userId, partialBytes + file.sizeBytes);
}

/**
 * Runs when a chunk starts. Later, its flush would hold the user's lock, or it could recreate the
 * directory of an entry that was deleted during the upload.
 */
function createFileDirectory(mediaDirectory: string, file: StoredMediaFile): Promise<void> {
  return createDirectoryDurably(mediaDirectory, path.dirname(file.diskPath));
}

/** Most files arrive in one request, and are then hashed on the way and written only once. */
async function receiveFirstChunk(
  services: UploadServices,
  file: StoredMediaFile,
  chunk: Chunk,
): Promise<string | null> {
  const privatePath = createPrivatePath(services.mediaDirectory, file);
  const hash = createHash('sha256');
  const target = await open(privatePath, 'wx');
  try {
    const [uploadedBytes] = await Promise.all([
      writeChunk(target, file.sizeBytes, chunk, hash),
      createFileDirectory(services.mediaDirectory, file),
    ]);
    if (uploadedBytes < file.sizeBytes) return null;
    await target.sync();
  } finally {
    await target.close();
  }
  return completeUpload(services, file, privatePath, hash.digest('hex'));
}

/** Does nothing when another request has just published or removed `source`. */
async function copyPartialFile(
  source: PartialFile,
  target: FileHandle,
  sizeBytes: number,
): Promise<void> {
  const handle = await ignoreMissingPath(open(source.filePath));
  if (!handle) return;
  try {
    await writeChunk(target, sizeBytes, { offset: 0, body: readBlocks(handle) });
  } finally {
    await handle.close();
  }
}

/** Continues after `longest`, in the partial file that all requests share. */
async function receiveLaterChunk(
  services: UploadServices,
  file: StoredMediaFile,
  chunk: Chunk,
  longest: PartialFile,
): Promise<string | null> {
  const sharedPath = getSharedPath(services.mediaDirectory, file);
  const privatePath = createPrivatePath(services.mediaDirectory, file);
  await createFileDirectory(services.mediaDirectory, file);
  const shared = await open(sharedPath, constants.O_RDWR | constants.O_CREAT);
  try {
    if (longest.filePath !== sharedPath) await copyPartialFile(longest, shared, file.sizeBytes);
    if ((await writeChunk(shared, file.sizeBytes, chunk)) < file.sizeBytes) return null;
    // A request in any process may still be writing to the shared file, so a copy is verified.
    const sha256 = await copyAndHash(shared, privatePath);
    return await completeUpload(services, file, privatePath, sha256);
  } finally {
    await shared.close();
    await rm(privatePath, { force: true });
  }
}

/** Stores one chunk, and completes the upload if the chunk ends the file. */
export async function receiveChunk(
  services: UploadServices,
  file: StoredMediaFile,
  chunk: Chunk,
): Promise<UploadStatus> {
  const { mediaDirectory } = services;
  if (file.uploadedAt) return getUploadStatus(mediaDirectory, file);
  const partialFiles = await listPartialFiles(mediaDirectory, file.userId);
  await checkRoomForFile(services, file, partialFiles);

  await mkdir(path.dirname(getSharedPath(mediaDirectory, file)), { recursive: true });
  const longest = findLongestPartialFile(partialFiles, file.id);
  const uploadedAt = longest
    ? await receiveLaterChunk(services, file, chunk, longest)
    : await receiveFirstChunk(services, file, chunk);
  return getUploadStatus(mediaDirectory, { ...file, uploadedAt });
}
