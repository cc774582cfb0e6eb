import { ApiError } from '../api/apiError';
import type { Database } from '../database/database';
import type { Store } from '../database/store';
import type { MediaDownloader } from '../media/mediaDownloader';
import type { FileStore } from '../ports';
import { EMPTY_SCOPE, selectContent, type ContentScope } from './copyContent';
import { moveContent } from './moveContent';
import { selectPosition } from './syncPosition';

/** Part of the entry is only on the server, and a move would lose it. */
export class IncompleteEntryError extends Error {
  override readonly name = 'IncompleteEntryError';
}

/** A pull that has stopped half-way may not have delivered every row of the entry. */
async function selectMissingFileIds(db: Database, scope: ContentScope): Promise<string[]> {
  const { cursor, latestVersion, hasCompletedPull } = await selectPosition(db);
  if (!hasCompletedPull || cursor < latestVersion) {
    throw new IncompleteEntryError(`the pull is at cursor ${cursor} of ${latestVersion}`);
  }
  return (await selectContent(db, scope)).missingFileIds;
}

/**
 * Moves a saved entry to the project `projectId`, and returns its new id. It downloads the entry's
 * files first, and rejects with `IncompleteEntryError` when that is not possible now.
 */
export async function moveEntry(
  account: { store: Store; files: FileStore; media: Pick<MediaDownloader, 'ensureLocalFile'> },
  entryId: string,
  projectId: string,
): Promise<string> {
  const scope = { ...EMPTY_SCOPE, entryIds: [entryId] };
  const fileIds = await account.store.read((db) => selectMissingFileIds(db, scope));
  try {
    await Promise.all(fileIds.map((fileId) => account.media.ensureLocalFile(fileId)));
  } catch (cause) {
    if (!(cause instanceof ApiError)) throw cause;
    throw new IncompleteEntryError(`a file of entry ${entryId} cannot be downloaded`, { cause });
  }

  async function selectCompleteScope(db: Database): Promise<ContentScope> {
    const [missingId] = await selectMissingFileIds(db, scope);
    if (missingId) throw new IncompleteEntryError(`file ${missingId} is not on this phone`);
    return scope;
  }
  const newId = (await moveContent(account, selectCompleteScope, projectId)).get(entryId);
  if (newId === undefined) throw new Error(`entries has no row ${entryId}`);
  return newId;
}
