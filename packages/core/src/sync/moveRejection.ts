import { getFileName, MAX_UPLOAD_CHUNK_BYTES, type MediaFile } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { projects } from '../database/schema';
import type { Store } from '../database/store';
import { queueFileDeletions } from '../media/fileDeletions';
import type { FileStore } from '../ports';
import { selectContent, writeCopies } from './copyContent';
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

/** Lists the projects that `moveRejection` accepts as a target, by name. */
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
 * Saves the entries, reports and days of a `Rejection` in the project `projectId`, under new ids,
 * with their times and every file that is on this phone. A failure leaves them as they were.
 */
export async function moveRejection(
  { store, files }: { store: Store; files: FileStore },
  rejectionId: string,
  projectId: string,
): Promise<void> {
  const copies = await store.write(async ({ db, createId }) => {
    const content = await selectContent(db, rejectionId);
    return content.files.map((file) => ({ file, id: createId() }));
  });
  try {
    for (const { file, id } of copies) await copyFile(files, file, id);
    await store.write(async (transaction) => {
      const targets = await selectMoveTargets(transaction.db);
      if (!targets.some(({ id }) => id === projectId)) {
        throw new Error(`projectId ${projectId} is not a project that syncs`);
      }
      const content = await selectContent(transaction.db, rejectionId);
      // Also stops the second of two moves that run at once.
      if (content.files.length !== copies.length) {
        throw new Error(`the files of rejection ${rejectionId} changed during the move`);
      }
      const newIds = new Map(copies.map(({ file, id }) => [file.id, id]));
      await writeCopies(transaction, content, projectId, newIds);
      await deleteRows(transaction, 'entries', content.entryIds);
      await deleteRows(transaction, 'reports', content.reportIds);
      await deleteRows(transaction, 'photos', content.photoIds);
      await deleteDays(
        transaction.db,
        rejectionId,
        content.days.map(({ date }) => date),
      );
    });
  } catch (error) {
    const fileNames = copies.map(({ file, id }) => getFileName({ ...file, id }));
    await store.write(({ db }) => queueFileDeletions(db, fileNames));
    throw error;
  }
}

/** Saves a photo that another phone removed in its entry again, under a new id. */
export async function keepRejectedPhoto(
  account: { store: Store; files: FileStore },
  rejectionId: string,
): Promise<void> {
  const group = (await account.store.read(selectProblemGroups)).get(rejectionId);
  if (group?.subject === 'photo' && group.projectId !== null) {
    await moveRejection(account, rejectionId, group.projectId);
  }
}
