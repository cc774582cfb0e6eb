import { randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  deleteEntry,
  editTranscript,
  getEntry,
  updateEntryDetails,
  updateEntryTitle,
} from '../../../src';
import { entries, projects } from '../../../src/database/schema';
import { createTestEntry, createTestFile } from '../../factories';
import { FAILING_TEXT_PREFIX } from '../world';
import { chooseRow, defineAction, defineRowAction, rowIndex } from './action';
import { buildPhoto } from './photos';

export async function addEntry(
  { model },
  phone,
  projectId,
  { hasPhoto, sizeBytes, category = null },
) {
  const id = randomUUID();
  const bytes = randomBytes(sizeBytes);
  const file = await createTestFile(phone, 'audio', 'm4a', bytes);
  const files = new Map([[file.id, bytes]]);
  const clip = { id: randomUUID(), durationSec: 5, waveform: [], file };
  const photos = hasPhoto ? [await buildPhoto(model, phone, { id, projectId })] : [];
  // The accuracy is unique, so it identifies the entry also after a move to new ids.
  const accuracyM = model.createNumber();
  const recordedAt = new Date(phone.clock.getTimeMs()).toISOString();
  await createTestEntry(phone, projectId, {
    id,
    accuracyM,
    recordedAt,
    category,
    clips: [clip],
    photos,
  });
  const fields = { title: null, siteLocation: null, copiedTexts: [] };
  model.entries.set(id, { id, projectId, phone, accuracyM, files, ...fields });
}

function defineEntryAction(name, weight, run) {
  return defineRowAction(name, weight, entries, 'entries', run);
}

export const entryActions = [
  defineAction(
    'createEntry',
    5,
    {
      index: rowIndex,
      hasPhoto: fc.boolean(),
      sizeBytes: fc.constantFrom(500, 200_000),
      category: fc.constantFrom(null, 'defect'),
    },
    async (world, phone, values) => {
      const project = await chooseRow(phone, projects, world.model.projects, values.index);
      if (project) await addEntry(world, phone, project.id, values);
    },
  ),

  defineEntryAction('editTitle', 7, (model, phone, entry) =>
    updateEntryTitle(phone.store, entry.id, model.recordEdit(phone, entry, 'title')),
  ),

  defineEntryAction('editTitleThatAlwaysFails', 1, (model, phone, entry) => {
    const title = model.recordEdit(phone, entry, 'title', FAILING_TEXT_PREFIX);
    return updateEntryTitle(phone.store, entry.id, title);
  }),

  defineEntryAction('editSiteLocation', 2, (model, phone, entry) => {
    const siteLocation = model.recordEdit(phone, entry, 'siteLocation');
    return updateEntryDetails(phone.store, entry.id, { siteLocation });
  }),

  defineEntryAction('toggleDefect', 3, async (_model, phone, entry) => {
    const isDefect = (await getEntry(phone.store, entry.id)).category === 'defect';
    await updateEntryDetails(phone.store, entry.id, { category: isDefect ? 'safety' : 'defect' });
  }),

  defineEntryAction('editTranscript', 2, (model, phone, entry) =>
    editTranscript(phone.store, entry.id, model.recordEdit(phone, entry, 'transcript')),
  ),

  defineEntryAction('deleteEntry', 2, (model, phone, entry) => {
    model.recordDeletion(phone, entry.id);
    return deleteEntry(phone.store, entry.id);
  }),
];
