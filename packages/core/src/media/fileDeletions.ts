import { inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { downloads, fileDeletions, localFiles, mediaFiles, uploads } from '../database/schema';
import type { Store } from '../database/store';
import type { FileStore } from '../ports';

const DELETION_BATCH_SIZE = 200;

/** Returns the name that a file has until its download is complete and verified. */
export function getPartialFileName(fileName: string): string {
  return `${fileName}.partial`;
}

export async function queueFileDeletions(db: Database, fileNames: string[]): Promise<void> {
  if (fileNames.length === 0) return;
  await db
    .insert(fileDeletions)
    .values(fileNames.map((fileName) => ({ fileName })))
    .onConflictDoNothing();
}

/** Queues the deletion of the files of the `mediaFiles` rows that match `condition`. */
export async function queueMediaFileDeletions(db: Database, condition: SQL): Promise<void> {
  const fileName = sql<string>`${mediaFiles.id} || '.' || ${mediaFiles.extension}`.as('file_name');
  await db
    .insert(fileDeletions)
    .select(db.select({ fileName }).from(mediaFiles).where(condition))
    .onConflictDoNothing();
  const fileIds = db.select({ id: mediaFiles.id }).from(mediaFiles).where(condition);
  await db.delete(localFiles).where(inArray(localFiles.id, fileIds));
  await db.delete(uploads).where(inArray(uploads.fileId, fileIds));
  await db.delete(downloads).where(inArray(downloads.fileId, fileIds));
}

/** Removes queued files and then their queue rows, so an interrupted run continues later. */
export async function deleteQueuedFiles(store: Store, files: FileStore): Promise<void> {
  for (;;) {
    const queue = await store.read((db) =>
      db.select().from(fileDeletions).limit(DELETION_BATCH_SIZE),
    );
    if (queue.length === 0) return;
    const fileNames = queue.map((row) => row.fileName);
    for (const fileName of fileNames) {
      await files.deleteFile(fileName);
      await files.deleteFile(getPartialFileName(fileName));
    }
    await store.write(({ db }) =>
      db.delete(fileDeletions).where(inArray(fileDeletions.fileName, fileNames)),
    );
  }
}
