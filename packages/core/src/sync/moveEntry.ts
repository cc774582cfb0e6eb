import { getFileName } from '@sitelog/protocol';
import { and, eq, gt, isNull, lte, ne } from 'drizzle-orm';

import { ApiError } from '../api/apiError';
import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  acknowledgedMutations,
  entries,
  localFiles,
  outbox,
  photoDrafts,
  rejectedMutations,
} from '../database/schema';
import type { Store, Transaction } from '../database/store';
import type { MediaDownloader } from '../media/mediaDownloader';
import { isFileIntact } from '../media/uploadFile';
import type { FileStore } from '../ports';
import { applyChange } from './applyChange';
import { EMPTY_SCOPE, selectContent, type ContentScope } from './copyContent';
import { moveContent } from './moveContent';
import type { SyncEngine } from './syncEngine';
import { selectPosition } from './syncPosition';

const MAX_DOWNLOAD_ROUND_COUNT = 3;

/** This phone cannot be sure to have all of the entry, and a move would lose the rest. */
export class IncompleteEntryError extends Error {
  override readonly name: string = 'IncompleteEntryError';
}

/** If the server kept the original beside its copy, that one would never get its files. */
export class UploadingEntryError extends IncompleteEntryError {
  override readonly name = 'UploadingEntryError';
}

interface MoveDependencies {
  store: Store;
  files: FileStore;
  media: Pick<MediaDownloader, 'ensureLocalFile'>;
  sync: Pick<SyncEngine, 'syncRows' | 'status'>;
}

/** A creation that has left the phone may have been applied, even though no answer came. */
async function isCreationUnsent(db: Database, entryId: string): Promise<boolean> {
  const { sentSequence } = await selectPosition(db);
  const isUnsent = and(eq(outbox.rowId, entryId), gt(outbox.sequence, sentSequence));
  const isRejected = and(
    eq(rejectedMutations.rowId, entryId),
    isNull(rejectedMutations.appliedAtUs),
    ne(rejectedMutations.code, 'server_failed'),
  );
  const rows = [
    ...(await db.select().from(outbox).where(isUnsent)),
    ...(await db.select().from(rejectedMutations).where(isRejected)),
  ];
  return rows.some(({ mutation }) => mutation.name === 'createEntry');
}

/** The copy must include whatever another phone has added. */
async function pullEntry({ store, sync }: MoveDependencies, entryId: string): Promise<void> {
  if (await store.read((db) => isCreationUnsent(db, entryId))) return;
  await sync.syncRows();
  const { activity } = sync.status.getState();
  if (activity !== 'idle') throw new IncompleteEntryError(`sync activity is ${activity}, not idle`);
}

/**
 * Returns whether this phone has sent a change of the entry after `sequence`. The pull cursor may
 * not cover it, and the server would then keep the original. It ignores machine text.
 */
async function hasSentChange(db: Database, entryId: string, sequence: number): Promise<boolean> {
  const { sentSequence } = await selectPosition(db);
  for (const table of [outbox, acknowledgedMutations]) {
    const isSent = and(gt(table.sequence, sequence), lte(table.sequence, sentSequence));
    const rows = await db
      .select()
      .from(table)
      .where(and(eq(table.entryId, entryId), isSent));
    if (rows.some(({ mutation }) => mutation.name !== 'updateTranscript')) return true;
  }
  return false;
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
  const { db } = transaction;
  const isOfOriginal = inList(acknowledgedMutations.entryId, entryIds);
  const acknowledged = await db.select().from(acknowledgedMutations).where(isOfOriginal);
  const values = { copiedAtVersion: (await selectPosition(db)).cursor };
  for (const rowId of entryIds) {
    await applyChange(transaction, { name: 'deleteEntry', rowId, values });
  }
  // Until its tombstone is pulled, an original must be replayed after a restore.
  if (acknowledged.length > 0) await db.insert(acknowledgedMutations).values(acknowledged);
}

/**
 * Moves a saved entry to the project `projectId`, and returns its new id. An entry that the server
 * may have is brought up to date first. If that fails, its files are still uploading, or this phone
 * sends a change of it while the files are copied, this rejects with `IncompleteEntryError`.
 */
export async function moveEntry(
  dependencies: MoveDependencies,
  entryId: string,
  projectId: string,
): Promise<string> {
  const scope = { ...EMPTY_SCOPE, entryIds: [entryId] };
  await pullEntry(dependencies, entryId);
  // A download can take minutes, in which any phone may change the entry or add a photo.
  for (let roundIndex = 0; roundIndex < MAX_DOWNLOAD_ROUND_COUNT; roundIndex++) {
    await downloadFiles(dependencies, scope);
    await pullEntry(dependencies, entryId);
    const { missingFileIds } = await dependencies.store.read((db) => selectContent(db, scope));
    if (missingFileIds.length === 0) break;
  }
  const { sentSequence } = await dependencies.store.read(selectPosition);

  async function selectCompleteScope(db: Database): Promise<ContentScope> {
    if ((await db.$count(entries, eq(entries.id, entryId))) === 0) {
      throw new IncompleteEntryError(`entry ${entryId} has been deleted`);
    }
    const content = await selectContent(db, scope);
    const [missingId] = content.missingFileIds;
    if (missingId) throw new IncompleteEntryError(`file ${missingId} is not on this phone`);
    const unconfirmedFile = content.files.find((file) => file.uploadedAt === null);
    if (unconfirmedFile && !(await isCreationUnsent(db, entryId))) {
      throw new UploadingEntryError(`file ${unconfirmedFile.id} has not been uploaded`);
    }
    if (await hasSentChange(db, entryId, sentSequence)) {
      throw new IncompleteEntryError(`entry ${entryId} changed after sentSequence ${sentSequence}`);
    }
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
