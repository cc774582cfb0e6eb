import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestCrew, createTestEquipment, signTestDay } from '../../test/dayFactories';
import {
  createTestEntry,
  createTestFile,
  createTestPhoto,
  createTestProject,
} from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { transcriptionJobs } from '../database/schema';
import { getDaySummary, updateCrew, updateDaySheet, updateEquipment } from '../daySheet';
import { closeDefect } from '../defects';
import { deleteEntry, removeEntryPhoto, updateEntryTitle } from '../entries';
import { appendPhoto } from '../entries/entryPhotos';
import { registerFile } from '../media/storedFiles';
import { applyChange } from '../sync/applyChange';
import { editTranscript, retryTranscription } from '../transcription';
import { completeJob } from '../transcription/jobResults';
import { getSignOffPreview, getSignOffView } from '.';

/** Signs a day with one entry, whose transcript is still pending, a crew and a crane. */
async function createSignedDay(entryValues = {}) {
  const account = await openTestStore();
  const { store } = account;
  const projectId = await createTestProject(account);
  const day = { projectId, date: '2027-01-11' };
  const photo = await createTestPhoto(account);
  const entryId = await createTestEntry(account, projectId, { photos: [photo], ...entryValues });
  const crewId = await createTestCrew(account, day);
  const equipmentId = await createTestEquipment(account, day);
  await signTestDay(account, day);

  return {
    ...{ account, store, projectId, day, entryId, photo, crewId, equipmentId },
    getView: () => getSignOffView(store, day),
    writeChange: (name, rowId, values) =>
      store.write((transaction) => applyChange(transaction, { name, rowId, values })),
    deliverTranscript: (text) =>
      store.write(async (transaction) => {
        const job = await transaction.db.select().from(transcriptionJobs).get();
        await completeJob(transaction, { ...job, clipTexts: [{ text, original: text }] });
      }),
  };
}

const EDITED_ENTRY = { changes: [{ type: 'edited', kind: 'entry' }], followUps: [] };

it('keeps the format of an entry’s hash, on which stored sign-offs depend', async () => {
  const { entryId, photo, getView } = await createSignedDay({ title: 'Bay 4', clips: [] });
  const time = '2027-01-11T10:42:00.000Z';
  const content =
    `["entry",["${time}",0],["Bay 4",null],null,null,[null,53.79312,-1.53874],["",null],[],` +
    `[["${time}",null,"${photo.original.sha256}",null]]]`;

  const { items } = (await getView()).current;

  const sha256 = createHash('sha256').update(content).digest('hex');
  expect(items[0]).toMatchObject({ id: entryId, sha256 });
});

describe('changes since signing', () => {
  it('leave out what happens on another day', async () => {
    const { account, store, projectId, day } = await createSignedDay();

    await createTestEntry(account, projectId, { recordedAt: '2027-01-12T08:00:00.000Z' });

    expect((await getDaySummary(store, day)).signOffState).toBe('signed');
  });

  it('mark the day in the diary', async () => {
    const { account, store, projectId, day } = await createSignedDay();

    await createTestEntry(account, projectId);

    expect((await getDaySummary(store, day)).signOffState).toBe('changed');
  });

  it.each([
    ['progress', { title: 'Bay 4' }],
    ['progress', { category: 'safety' }],
    ['progress', { siteLocation: 'Level 2' }],
    ['delay', { delayMin: 90 }],
    ['delay', { delayCause: 'Late pump' }],
    ['defect', { defectCompany: 'Apex' }],
    ['defect', { defectDueDate: '2027-01-13' }],
  ])('include a %s entry that gets %o', async (category, values) => {
    const { entryId, writeChange, getView } = await createSignedDay({ category });

    await writeChange('updateEntry', entryId, values);

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('include a photo that was added later', async () => {
    const { account, store, projectId, entryId, getView } = await createSignedDay();
    const photo = await createTestPhoto(account);

    await store.write((transaction) => appendPhoto(transaction, { id: entryId, projectId }, photo));

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('include a photo that was removed', async () => {
    const { store, entryId, photo, getView } = await createSignedDay();

    await removeEntryPhoto(store, entryId, photo.id);

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('include a new caption', async () => {
    const { photo, writeChange, getView } = await createSignedDay();

    await writeChange('updatePhotoCaption', photo.id, { caption: 'Toe board' });

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('include a photo that was drawn on', async () => {
    const { account, store, projectId, entryId, photo, writeChange, getView } =
      await createSignedDay();
    const file = await createTestFile(account, 'annotated', 'jpg');
    const owner = { projectId, entryId, reportId: null };
    await store.write((transaction) => registerFile(transaction, file, owner));

    await writeChange('updatePhotoAnnotation', photo.id, {
      annotation: { crop: { x: 0, y: 0, width: 32, height: 24 }, shapes: [] },
      annotatedFileId: file.id,
      thumbnailFileId: photo.thumbnail.id,
      printFileId: photo.print.id,
    });

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('leave out an edit that was undone', async () => {
    const { store, entryId, getView } = await createSignedDay({ title: 'Bay 4' });

    await updateEntryTitle(store, entryId, 'Bay 5');
    await updateEntryTitle(store, entryId, 'Bay 4');

    expect((await getView()).changes).toEqual([]);
  });

  it('name a deleted entry by its time', async () => {
    const { store, entryId, getView } = await createSignedDay();

    await deleteEntry(store, entryId);

    expect((await getView()).changes).toMatchObject([
      { type: 'deleted', kind: 'entry', recordedAt: '2027-01-11T10:42:00.000Z' },
    ]);
  });

  it('list each item of the day sheet', async () => {
    const { store, day, crewId, equipmentId, getView } = await createSignedDay();

    await updateDaySheet(store, day, { weather: 'rain' });
    await updateCrew(store, crewId, { peopleCount: 2 });
    await updateEquipment(store, equipmentId, { isRemoved: true });

    expect((await getView()).changes).toMatchObject([
      { type: 'added', kind: 'daySheet' },
      { type: 'edited', kind: 'crew', name: 'Harlow Concrete' },
      { type: 'deleted', kind: 'equipment', name: 'Tower crane' },
    ]);
  });
});

describe('a transcript', () => {
  it('that arrives after signing is a follow-up', async () => {
    const { deliverTranscript, getView } = await createSignedDay();

    await deliverTranscript('Crack in wall B2');

    expect(await getView()).toMatchObject({ changes: [], followUps: [{ type: 'transcribed' }] });
  });

  it('that a person corrects after signing is an edit', async () => {
    const { store, entryId, deliverTranscript, getView } = await createSignedDay();
    await deliverTranscript('Crack in wall B2');

    await editTranscript(store, entryId, 'No crack in wall B2');

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });

  it('that the machine replaces after it was signed is an edit', async () => {
    const { account, store, day, entryId, deliverTranscript, getView } = await createSignedDay();
    await deliverTranscript('Crack in wall B2');
    await signTestDay(account, day);
    const request = { entryId, spokenLang: 'en', transcriptLang: 'en', confirmedEditIds: [] };

    await retryTranscription(store, request);
    await deliverTranscript('Rack in hall B2');

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });
});

describe('closing a defect', () => {
  it('is a follow-up, also beside a late transcript', async () => {
    const signedDay = await createSignedDay({ category: 'defect' });
    await signedDay.deliverTranscript('Toe board missing');

    await closeDefect(signedDay.store, signedDay.entryId);

    expect(await signedDay.getView()).toMatchObject({
      changes: [],
      followUps: [{ type: 'transcribed' }, { type: 'defectClosed' }],
    });
  });

  it('does not hide an edit', async () => {
    const { store, entryId, getView } = await createSignedDay({ category: 'defect' });
    await updateEntryTitle(store, entryId, 'Not ours');

    await closeDefect(store, entryId);

    expect(await getView()).toMatchObject(EDITED_ENTRY);
  });
});

describe('signing again', () => {
  it('covers the changes, whatever the clock says, and keeps the earlier sign-off', async () => {
    const { account, day, getView } = await createSignedDay();
    await createTestCrew(account, day);
    account.clock.setTime('2027-01-09T10:00:00.000Z');

    await signTestDay(account, day, { signerName: 'B. Foreman' });

    expect(await getView()).toMatchObject({
      current: { signerName: 'B. Foreman' },
      earlier: [{ signerName: 'A. Inspector' }],
      changes: [],
    });
  });

  it('offers the last name, and counts what would be signed', async () => {
    const { store, day } = await createSignedDay();

    expect(await getSignOffPreview(store, day)).toEqual({
      signerName: 'A. Inspector',
      itemCount: 3,
      entryCount: 1,
      photoCount: 1,
    });
  });
});
