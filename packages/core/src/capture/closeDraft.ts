import { eq } from 'drizzle-orm';

import { drafts } from '../database/schema';
import type { Transaction } from '../database/store';
import { writeDefectClosure } from '../defects/closeDefect';
import { createEntry } from '../entries/createEntry';
import { queueFileDeletions } from '../media/fileDeletions';
import { getDraftFileNames, hasDraftMedia, selectDraft, toNewPhoto } from './draft';

/** Turns the project's draft into an entry and returns its id, or null if there is nothing to save. */
export async function commitDraft(
  transaction: Transaction,
  projectId: string,
): Promise<string | null> {
  const draft = await selectDraft(transaction.db, projectId);
  if (!draft || !hasDraftMedia(draft.content)) return null;
  const { location, photos, recordingId, isAwaitingPhoto, repairedDefectId, ...values } =
    draft.content;
  await createEntry(transaction, {
    ...values,
    ...location,
    id: draft.id,
    projectId,
    title: null,
    photos: photos.map(toNewPhoto),
  });
  if (repairedDefectId !== null) await writeDefectClosure(transaction, repairedDefectId, draft.id);
  await transaction.db.delete(drafts).where(eq(drafts.id, draft.id));
  return draft.id;
}

export async function deleteDraft({ db }: Transaction, projectId: string): Promise<void> {
  const draft = await selectDraft(db, projectId);
  if (!draft) return;
  await queueFileDeletions(db, getDraftFileNames(draft.content));
  await db.delete(drafts).where(eq(drafts.id, draft.id));
}

/** A draft row keeps its project from being removed by a pull, so an unused one must go. */
export async function deleteEmptyDraft(transaction: Transaction, projectId: string): Promise<void> {
  const content = (await selectDraft(transaction.db, projectId))?.content;
  if (content && !hasDraftMedia(content) && !content.isAwaitingPhoto) {
    await deleteDraft(transaction, projectId);
  }
}
