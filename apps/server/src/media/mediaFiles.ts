import path from 'node:path';

import { getRemotePath, type MediaFile } from '@sitelog/protocol';
import { and, eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database/database';
import { prepareQuery } from '../database/prepareQuery';
import { mediaFiles } from '../sync/schema';
import { findFileStats } from './disk';

export interface StoredMediaFile extends MediaFile {
  userId: string;
  /** Holds the verified file once `uploadedAt` is set. */
  diskPath: string;
}

function getDiskPath(mediaDirectory: string, userId: string, file: MediaFile): string {
  return path.join(mediaDirectory, getRemotePath(userId, file));
}

/** Takes the placeholders `userId` and `fileId`. */
export const isMediaFile = and(
  eq(mediaFiles.userId, sql.placeholder('userId')),
  eq(mediaFiles.id, sql.placeholder('fileId')),
);

const getFileQuery = prepareQuery((db) => db.select().from(mediaFiles).where(isMediaFile));

/** Returns undefined when the file's row has not been pushed, or its owner has been deleted. */
export async function findMediaFile(
  db: Database | Transaction,
  mediaDirectory: string,
  userId: string,
  fileId: string,
): Promise<StoredMediaFile | undefined> {
  const [file] = await getFileQuery(db).execute({ userId, fileId });
  return file && { ...file, diskPath: getDiskPath(mediaDirectory, userId, file) };
}

/** A file reaches its disk path only once verified, but a partial copy of the volume may cut it. */
export async function isFileOnDisk(
  mediaDirectory: string,
  userId: string,
  file: MediaFile,
): Promise<boolean> {
  const stats = await findFileStats(getDiskPath(mediaDirectory, userId, file));
  return stats?.size === file.sizeBytes;
}

export function getUserDirectory(mediaDirectory: string, userId: string): string {
  return path.join(mediaDirectory, 'users', userId);
}
