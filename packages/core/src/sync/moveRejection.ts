import type { Database } from '../database/database';
import type { Store } from '../database/store';
import type { FileStore } from '../ports';
import { EMPTY_SCOPE, getGroupScope, type ContentScope } from './copyContent';
import { moveContent } from './moveContent';
import { selectProblemGroups } from './problemGroups';

/** Saves the entries, reports and days of a `Rejection` in the project `projectId`. */
export async function moveRejection(
  account: { store: Store; files: FileStore },
  rejectionId: string,
  projectId: string,
): Promise<void> {
  async function selectScope(db: Database): Promise<ContentScope> {
    const group = (await selectProblemGroups(db)).get(rejectionId);
    return group ? getGroupScope(group) : EMPTY_SCOPE;
  }
  await moveContent(account, selectScope, projectId);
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
