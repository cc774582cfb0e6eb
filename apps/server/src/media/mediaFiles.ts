import path from 'node:path';

import { getRemotePath, type MediaFile } from '@sitelog/protocol';
import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { mediaFiles } from '../sync/schema';

export interface StoredMediaFile extends MediaFile {
  userId: string;
  /** Holds the verified file once `uploadedAt` is set. */
  diskPath: string;
}

export function getDiskPath(mediaDirectory: string, userId: string, file: MediaFile): string {
  return path.join(mediaDirectory, getRemotePath(userId, file));
}

/** Returns undefined when the file's row has not been pushed, or its owner has been deleted. */
export async function findMediaFile(
  db: Database | Transaction,
  mediaDirectory: string,
  userId: string,
  fileId: string,
): Promise<StoredMediaFile | undefined> {
  const [file] = await db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), eq(mediaFiles.id, fileId)));
  return file && { ...file, diskPath: getDiskPath(mediaDirectory, userId, file) };
}
