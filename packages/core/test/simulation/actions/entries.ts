import { randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';

import {
  deleteEntry,
  editTranscript,
  getEntry,
  updateEntryDetails,
  updateEntryTitle,
  updatePhotoCaption,
} from '../../../src';
import { entries, projects } from '../../../src/database/schema';
import { createTestEntry, createTestFile } from '../../factories';
import { FAILING_TEXT_PREFIX } from '../world';
import { chooseRow, defineAction, defineRowAction, rowIndex } from './action';

const PHOTO_FIELDS = {
  takenAt: '2027-01-11T10:42:00.000Z',
  isImported: false,
  width: 64,
  height: 48,
  annotation: null,
  annotated: null,
};

export async function addEntry(
  { model },
  phone,
  projectId,
  { hasPhoto, sizeBytes, category = null },
) {
  const files = new Map();
  async function addFile(kind, extension) {
    const bytes = randomBytes(kind === 'audio' ? sizeBytes : 100);
    const file = await createTestFile(phone, kind, extension, bytes);
    files.set(file.id, bytes);
    return file;
  }

  const clip = {
    id: randomUUID(),
    durationSec: 5,
    waveform: [],
    file: await addFile('audio', 'm4a'),
  };
  const photos = [];
  if (hasPhoto) {
    const photo = { id: randomUUID(), ...PHOTO_FIELDS };
    for (const kind of ['original', 'thumbnail', 'print']) photo[kind] = await addFile(kind, 'jpg');
    photos.push(photo);
  }
  // The accuracy is unique, so it identifies the entry also after a move to new ids.
  const accuracyM = model.createNumber();
  const recordedAt = new Date(phone.clock.getTimeMs()).toISOString();
  const id = await createTestEntry(phone, projectId, {
    accuracyM,
    recordedAt,
    category,
    clips: [clip],
    photos,
  });
  const fields = { title: null, siteLocation: null, caption: null, annotatedFileId: null };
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

  defineEntryAction('editCaption', 2, async (model, phone, entry) => {
    const [photo] = (await getEntry(phone.store, entry.id)).photos;
    if (!photo) return;
    await updatePhotoCaption(phone.store, photo.id, model.recordEdit(phone, entry, 'caption'));
  }),

  defineEntryAction('editTranscript', 2, (model, phone, entry) =>
    editTranscript(phone.store, entry.id, model.recordEdit(phone, entry, 'transcript')),
  ),

  defineEntryAction('deleteEntry', 2, (model, phone, entry) => {
    model.recordDeletion(phone, entry.id);
    return deleteEntry(phone.store, entry.id);
  }),
];
