import { getEntry, IncompleteEntryError, listMoveTargets, moveEntry } from '../../../src';
import { entries } from '../../../src/database/schema';
import { readPhoneRows } from '../snapshots';
import { FAILING_TEXT_PREFIX } from '../world';
import { defineRowAction } from './action';

/** Adds the copy to the model as a new entry of `phone`, with the bytes that the old files had. */
async function recordCopy(model, phone, entry, newId) {
  const { projectId, title, siteLocation, clips, photos } = await getEntry(phone.store, newId);
  const rows = await readPhoneRows(phone, ['mediaFiles', 'transcriptEdits']);
  const [clipBytes] = entry.files.values();
  const copiedTexts = rows.transcriptEdits
    .filter((edit) => edit.entryId === newId)
    .map(({ text }) => text);
  const files = new Map([[clips[0].fileId, clipBytes]]);
  const values = { id: newId, projectId, phone, title, siteLocation, files, copiedTexts };
  model.entries.set(newId, { ...entry, ...values });

  for (const photo of photos) {
    const owner = { ...photo, phone };
    model.photos.set(photo.id, owner);
    for (const file of rows.mediaFiles.filter(({ photoId }) => photoId === photo.id)) {
      const { bytes } = [...model.addedFiles.values()].find(({ sha256 }) => sha256 === file.sha256);
      model.addedFiles.set(file.id, { ...file, owner, phone, bytes });
    }
  }
}

export const moveActions = [
  defineRowAction('moveEntry', 2, entries, 'entries', async (model, phone, entry) => {
    const target = (await listMoveTargets(phone.store)).find(({ id }) => id !== entry.projectId);
    // The model follows a failing title only as an edit, not as part of a creation.
    const { title } = await getEntry(phone.store, entry.id);
    if (!target || title?.startsWith(FAILING_TEXT_PREFIX)) return;
    try {
      const newId = await moveEntry(phone.account, entry.id, target.id);
      model.recordDeletion(phone, entry.id);
      await recordCopy(model, phone, entry, newId);
    } catch (error) {
      if (error instanceof IncompleteEntryError) return;
      // The move syncs first, and can learn that its target is deleted or over the limit.
      if ((await listMoveTargets(phone.store)).some(({ id }) => id === target.id)) throw error;
    }
  }),
];
