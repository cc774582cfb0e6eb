import { and, count, eq, inArray, isNotNull, notExists, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { downloads, keptProjects, localFiles, mediaFiles } from '../database/schema';
import type { Store } from '../database/store';
import type { FileStore } from '../ports';

/** Background downloads leave this much free, so that they never stop a recording. */
const RESERVED_BYTES = 500_000_000;

export async function hasSpaceToKeepFiles(files: FileStore): Promise<boolean> {
  return (await files.getAvailableBytes()) > RESERVED_BYTES;
}

/** Queues the download of the files that match `condition` and belong to a kept project. */
export async function queueKeptFiles(db: Database, condition: SQL): Promise<void> {
  const missingFiles = db
    .select({ fileId: mediaFiles.id })
    .from(mediaFiles)
    .where(
      and(
        condition,
        inArray(mediaFiles.projectId, db.select().from(keptProjects)),
        isNotNull(mediaFiles.uploadedAt),
        notExists(db.select().from(localFiles).where(eq(localFiles.id, mediaFiles.id))),
      ),
    );
  await db.insert(downloads).select(missingFiles).onConflictDoNothing();
}

/**
 * Turns "Keep on this phone" on or off. While it is on, every file of the project is downloaded,
 * also those that other phones add later. Turning it off removes nothing from the phone.
 */
export function setProjectKept(store: Store, projectId: string, isKept: boolean): Promise<void> {
  const isInProject = eq(mediaFiles.projectId, projectId);
  return store.write(async (transaction) => {
    const { db } = transaction;
    if (isKept) {
      await db.insert(keptProjects).values({ id: projectId }).onConflictDoNothing();
      await queueKeptFiles(db, isInProject);
      transaction.hasMutations = true;
    } else {
      await db.delete(keptProjects).where(eq(keptProjects.id, projectId));
      const fileIds = db.select({ id: mediaFiles.id }).from(mediaFiles).where(isInProject);
      await db.delete(downloads).where(inArray(downloads.fileId, fileIds));
    }
  });
}

export interface ProjectStorage {
  isKept: boolean;
  /** The size of the project's files. Progress is `localBytes / totalBytes`. */
  totalBytes: number;
  localBytes: number;
  /** Files that are not on this phone, including any that another phone has yet to upload. */
  missingFileCount: number;
  /** True when the download is paused because the phone is nearly full. */
  isOutOfSpace: boolean;
}

/** Sums the project's files, so use it only on the screen that shows the result. */
export async function getProjectStorage(
  { store, files }: { store: Store; files: FileStore },
  projectId: string,
): Promise<ProjectStorage> {
  const storage = await store.read(async (db) => {
    const [sums] = await db
      .select({
        totalBytes: sql<number>`total(${mediaFiles.sizeBytes})`,
        localBytes: sql<number>`total(${mediaFiles.sizeBytes}) filter (where ${isNotNull(localFiles.id)})`,
        missingFileCount: sql<number>`${count()} - ${count(localFiles.id)}`,
      })
      .from(mediaFiles)
      .leftJoin(localFiles, eq(localFiles.id, mediaFiles.id))
      .where(eq(mediaFiles.projectId, projectId));
    const isKept = (await db.$count(keptProjects, eq(keptProjects.id, projectId))) > 0;
    return { totalBytes: 0, localBytes: 0, missingFileCount: 0, ...sums, isKept };
  });
  const isDownloading = storage.isKept && storage.missingFileCount > 0;
  return { ...storage, isOutOfSpace: isDownloading && !(await hasSpaceToKeepFiles(files)) };
}
