// Each partial file holds the first bytes of an upload. Only a private one is ever published.

import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { findFileStats, listDirectory } from './disk';
import { getUserDirectory, type StoredMediaFile } from './mediaFiles';

export interface PartialFile {
  fileId: string;
  filePath: string;
  sizeBytes: number;
  modifiedAt: Date;
}

function getUploadDirectory(mediaDirectory: string, userId: string): string {
  return path.join(getUserDirectory(mediaDirectory, userId), 'uploads');
}

/** Returns the path in which any request can add to the bytes of `file`. */
export function getSharedPath(mediaDirectory: string, file: StoredMediaFile): string {
  return path.join(getUploadDirectory(mediaDirectory, file.userId), file.id);
}

/** Returns a path to which no other request writes. */
export function createPrivatePath(mediaDirectory: string, file: StoredMediaFile): string {
  return `${getSharedPath(mediaDirectory, file)}.${randomUUID()}`;
}

export function findLongestPartialFile(
  partialFiles: PartialFile[],
  fileId: string,
): PartialFile | undefined {
  return partialFiles
    .filter((file) => file.fileId === fileId)
    .sort((first, second) => second.sizeBytes - first.sizeBytes)[0];
}

export async function listPartialFiles(
  mediaDirectory: string,
  userId: string,
): Promise<PartialFile[]> {
  const directory = getUploadDirectory(mediaDirectory, userId);
  const files = await Promise.all(
    (await listDirectory(directory)).map(async (name) => {
      const filePath = path.join(directory, name);
      const stats = await findFileStats(filePath);
      const fileId = path.parse(name).name;
      return stats ? [{ fileId, filePath, sizeBytes: stats.size, modifiedAt: stats.mtime }] : [];
    }),
  );
  return files.flat();
}

export async function removePartialFiles(
  mediaDirectory: string,
  userId: string,
  shouldRemove: (file: PartialFile) => boolean | Promise<boolean>,
): Promise<void> {
  for (const file of await listPartialFiles(mediaDirectory, userId)) {
    if (await shouldRemove(file)) await rm(file.filePath, { force: true });
  }
}
