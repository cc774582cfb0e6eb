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

/** Returns the path that collects the bytes of `file` until all have arrived. */
export function getPartialPath(mediaDirectory: string, file: StoredMediaFile): string {
  return path.join(getUploadDirectory(mediaDirectory, file.userId), file.id);
}

/** Lists the user's unfinished uploads, and the copies of them that are being verified. */
export async function listPartialFiles(
  mediaDirectory: string,
  userId: string,
): Promise<PartialFile[]> {
  const directory = getUploadDirectory(mediaDirectory, userId);
  const files: PartialFile[] = [];
  for (const name of await listDirectory(directory)) {
    const filePath = path.join(directory, name);
    const stats = await findFileStats(filePath);
    if (!stats) continue;
    const fileId = path.parse(name).name;
    files.push({ fileId, filePath, sizeBytes: stats.size, modifiedAt: stats.mtime });
  }
  return files;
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
