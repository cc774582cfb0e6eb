import { getFileName, MAX_UPLOAD_CHUNK_BYTES, type MediaFile } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { projects } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { queueFileDeletions } from '../media/fileDeletions';
import type { FileStore } from '../ports';
import { selectContent, writeCopies, type ContentScope } from './copyContent';
import { deleteDays } from './dayRows';
import { deleteRows } from './discardRejection';
import { selectProblemGroups } from './problemGroups';

async function copyFile(files: FileStore, file: MediaFile, newId: string): Promise<void> {
  const newName = getFileName({ ...file, id: newId });
  for (let offset = 0; offset < file.sizeBytes; offset += MAX_UPLOAD_CHUNK_BYTES) {
    const length = Math.min(MAX_UPLOAD_CHUNK_BYTES, file.sizeBytes - offset);
    await files.appendBytes(newName, await files.readBytes(getFileName(file), offset, length));
  }
}

/** Lists the projects that can be the target of a move, by name. */
export function listMoveTargets(store: Store): Promise<{ id: string; name: string }[]> {
  return store.read(selectMoveTargets);
}

async function selectMoveTargets(db: Database): Promise<{ id: string; name: string }[]> {
  const groups = await selectProblemGroups(db);
  const rows = await db
    .select({ id: projects.id, name: projects.name })
    .from(projects)
    .orderBy(projects.name);
  return rows.filter(({ id }) => !groups.get(id)?.isSubjectUnsynced);
}

/**
 * Saves rows in the project `projectId` under new ids, with their times and every file that is on
 * this phone, and deletes the old ones. Returns each new id by its old one. A failure changes
 * nothing. `selectScope` runs before the files are copied, and again when the rows are moved.
 */
export async function moveContent(
  { store, files }: { store: Store; files: FileStore },
  selectScope: (db: Database) => Promise<ContentScope>,
  projectId: string,
  deleteEntries = (transaction: Transaction, entryIds: string[]): Promise<void> =>
    deleteRows(transaction, 'entries', entryIds),
): Promise<Map<unknown, string>> {
  const copies = await store.write(async ({ db, createId }) => {
    const content = await selectContent(db, await selectScope(db));
    return content.files.map((file) => ({ file, id: createId() }));
  });
  try {
    for (const { file, id } of copies) await copyFile(files, file, id);
    return await store.write(async (transaction) => {
      const targets = await selectMoveTargets(transaction.db);
      if (!targets.some(({ id }) => id === projectId)) {
        throw new Error(`projectId ${projectId} is not a project that syncs`);
      }
      const content = await selectContent(transaction.db, await selectScope(transaction.db));
      // Also stops the second of two moves that run at once.
      if (content.files.length !== copies.length) {
        throw new Error(
          `the file count changed from ${copies.length} to ${content.files.length} during the move`,
        );
      }
      const newIds = new Map(copies.map(({ file, id }) => [file.id, id]));
      await writeCopies(transaction, content, projectId, newIds);
      await deleteEntries(transaction, content.entryIds);
      await deleteRows(transaction, 'reports', content.reportIds);
      await deleteRows(transaction, 'photos', content.photoIds);
      for (const day of content.days) await deleteDays(transaction.db, day.projectId, [day.date]);
      return newIds;
    });
  } catch (error) {
    const fileNames = copies.map(({ file, id }) => getFileName({ ...file, id }));
    await store.write(({ db }) => queueFileDeletions(db, fileNames));
    throw error;
  }
}
