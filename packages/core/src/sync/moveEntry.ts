import { getFileName } from '@sitelog/protocol';
import { and, eq, isNull } from 'drizzle-orm';

import { ApiError } from '../api/apiError';
import type { Database } from '../database/database';
import { entries, localFiles, outbox, photoDrafts, rejectedMutations } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import type { MediaDownloader } from '../media/mediaDownloader';
import { isFileIntact } from '../media/uploadFile';
import type { FileStore } from '../ports';
import { applyChange } from './applyChange';
import { EMPTY_SCOPE, selectContent, type ContentScope } from './copyContent';
import { moveContent } from './moveContent';
import type { SyncEngine } from './syncEngine';
import { selectPosition } from './syncPosition';

/** This phone cannot be sure to have all of the entry, and a move would lose the rest. */
export class IncompleteEntryError extends Error {
  override readonly name = 'IncompleteEntryError';
}

interface MoveDependencies {
  store: Store;
  files: FileStore;
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
  sync: Pick<SyncEngine, 'syncRows' | 'status'>;
}

async function isCreationUnsent(db: Database, entryId: string): Promise<boolean> {
  for (const table of [outbox, rejectedMutations]) {
    const isUnsent = and(eq(table.rowId, entryId), isNull(table.appliedAtUs));
    const rows = await db.select({ mutation: table.mutation }).from(table).where(isUnsent);
    if (rows.some(({ mutation }) => mutation.name === 'createEntry')) return true;
  }
  return false;
}

/** The copy must include whatever another phone has added. */
async function pullEntry({ store, sync }: MoveDependencies, entryId: string): Promise<void> {
  if (await store.read((db) => isCreationUnsent(db, entryId))) return;
  await sync.syncRows();
  const { activity } = sync.status.getState();
  if (activity !== 'idle') throw new IncompleteEntryError(`sync activity is ${activity}, not idle`);
}

/** Downloads the files that this phone lacks, and those whose copy here is damaged. */
async function downloadFiles(
  { store, files, media }: MoveDependencies,
  scope: ContentScope,
): Promise<void> {
  const content = await store.read((db) => selectContent(db, scope));
  const fileIds = [...content.missingFileIds];
  for (const file of content.files) {
    if (file.uploadedAt === null || (await isFileIntact(files, getFileName(file), file))) continue;
    await store.write(({ db }) => db.delete(localFiles).where(eq(localFiles.id, file.id)));
    fileIds.push(file.id);
  }
  try {
    await Promise.all(fileIds.map((fileId) => media.ensureLocalFile(fileId)));
  } catch (cause) {
    if (!(cause instanceof ApiError)) throw cause;
    throw new IncompleteEntryError(`not all of files ${fileIds.join()} can be downloaded`, {
      cause,
    });
  }
}

/** The server keeps an original that another phone changes before this deletion arrives. */
async function deleteOriginals(transaction: Transaction, entryIds: string[]): Promise<void> {
  const { cursor } = await selectPosition(transaction.db);
  for (const rowId of entryIds) {
    const isUnsent = await isCreationUnsent(transaction.db, rowId);
    const values = isUnsent ? {} : { copiedAtVersion: cursor };
    await applyChange(transaction, { name: 'deleteEntry', rowId, values });
  }
}

/**
 * Moves a saved entry to the project `projectId`, and returns its new id. An entry that the server
 * has is brought up to date first. If that fails, it rejects with `IncompleteEntryError`.
 */
export async function moveEntry(
  dependencies: MoveDependencies,
  entryId: string,
  projectId: string,
): Promise<string> {
  const scope = { ...EMPTY_SCOPE, entryIds: [entryId] };
  await pullEntry(dependencies, entryId);
  await downloadFiles(dependencies, scope);

  async function selectCompleteScope(db: Database): Promise<ContentScope> {
    if ((await db.$count(entries, eq(entries.id, entryId))) === 0) {
      throw new IncompleteEntryError(`entry ${entryId} has been deleted`);
    }
    const [missingId] = (await selectContent(db, scope)).missingFileIds;
    if (missingId) throw new IncompleteEntryError(`file ${missingId} is not on this phone`);
    const isImporting = and(
      eq(photoDrafts.entryId, entryId),
      eq(photoDrafts.isAwaitingPhoto, true),
    );
    if ((await db.$count(photoDrafts, isImporting)) > 0) {
      throw new IncompleteEntryError(`photos are still being added to entry ${entryId}`);
    }
    return scope;
  }
  const newIds = await moveContent(dependencies, selectCompleteScope, projectId, deleteOriginals);
  const newId = newIds.get(entryId);
  if (newId === undefined) throw new Error(`entry ${entryId} has no copy`);
  return newId;
}
