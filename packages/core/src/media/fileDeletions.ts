import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { fileDeletions, localFiles, mediaFiles } from '../database/schema';
import type { Store } from '../database/store';
import type { FileStore } from '../ports';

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
}

/** Removes each queued file and then its queue row, so an interrupted run continues later. */
export async function deleteQueuedFiles(store: Store, files: FileStore): Promise<void> {
  const queue = await store.read((db) => db.select().from(fileDeletions));
  for (const { fileName } of queue) {
    await files.deleteFile(fileName);
    await store.write(({ db }) =>
      db.delete(fileDeletions).where(eq(fileDeletions.fileName, fileName)),
    );
  }
}
