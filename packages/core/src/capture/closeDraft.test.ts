import { cp } from 'node:fs/promises';

import { describe, expect, it, vi } from 'vitest';

import { createNodeAccountStorage } from '../../dev/nodeStorage';
import { openTestCapture } from '../../test/testCapture';
import { createTemporaryDirectory } from '../../test/testStore';
import { updateUser } from '../account/user';
import { entries } from '../database/schema';
import { getEntry } from '../entries/entries';
import { formatTime } from '../time/localTime';
import { getDrafts, listDraftSummaries } from './draft';

describe('saveDraft', () => {
  it('makes one entry with the running clip when Save is tapped twice', async () => {
    const { capture, recorder, projectId, store } = await openTestCapture();
    await capture.startRecording(projectId);
    recorder.feedAudio(12);

    const [entryId] = await Promise.all([
      capture.saveDraft(projectId),
      capture.saveDraft(projectId),
    ]);

    expect(await store.read((db) => db.$count(entries))).toBe(1);
    expect((await getEntry(store, entryId)).clips).toMatchObject([{ durationSec: 12 }]);
    expect(await listDraftSummaries(store)).toEqual([]);
  });

  it('saves nothing without a clip or a photo', async () => {
    const { capture, projectId } = await openTestCapture();
    await capture.setLanguages(projectId, { spokenLang: 'pl' });

    expect(await capture.saveDraft(projectId)).toBeNull();
  });

  it('uses the chosen language, and the default for the other', async () => {
    const phone = await openTestCapture();
    await updateUser(phone.store, { defaultTranscriptLang: 'de' });
    await phone.recordClip(1);

    await phone.capture.setLanguages(phone.projectId, { spokenLang: 'pl' });

    expect(await phone.saveEntry()).toMatchObject({ spokenLang: 'pl', transcriptLang: 'de' });
  });

  it('keeps the draft when the transaction fails', async () => {
    const phone = await openTestCapture();
    await phone.recordClip(4);
    const { write } = phone.store;
    vi.spyOn(phone.store, 'write').mockImplementationOnce((work) =>
      write(async (transaction) => {
        await work(transaction);
        throw new Error('disk I/O error');
      }),
    );

    await expect(phone.capture.saveDraft(phone.projectId)).rejects.toThrow('disk I/O error');

    expect((await phone.saveEntry()).clips).toMatchObject([{ durationSec: 4 }]);
  });

  it('finds the media after the container path changes', async () => {
    const phone = await openTestCapture();
    await phone.recordClip(2);
    await phone.capture.addPhotos(phone.projectId, [await phone.createPickedPhoto()]);
    const { clips, photos } = await phone.saveEntry();
    const newDirectory = await createTemporaryDirectory();

    await cp(phone.directory, newDirectory, { recursive: true });
    const { files, connection } = await createNodeAccountStorage(newDirectory).openAccount(
      phone.userId,
    );
    await connection.close();

    expect(await files.getSizeBytes(`${clips[0].fileId}.wav`)).toBeGreaterThan(0);
    expect(await files.getSizeBytes(`${photos[0].originalFileId}.jpg`)).toBeGreaterThan(0);
    expect(JSON.stringify({ clips, photos })).not.toContain(phone.directory);
  });
});

describe('the time of an entry', () => {
  async function saveEntryAt(phone, time, tzOffsetMin) {
    phone.clock.setTime(time, tzOffsetMin);
    await phone.recordClip(1);
    return phone.saveEntry();
  }

  it('is when its first clip began', async () => {
    const phone = await openTestCapture();
    await phone.capture.setLanguages(phone.projectId, { spokenLang: 'pl' });
    phone.clock.setTime('2027-01-11T12:00:00.000Z');
    await phone.recordClip(1);

    const entry = await saveEntryAt(phone, '2027-01-11T12:30:00.000Z', 0);

    expect(entry.recordedAt).toBe('2027-01-11T12:00:00.000Z');
  });

  it('stays 14:00 in Stockholm when the phone is in New York', async () => {
    const phone = await openTestCapture();
    phone.clock.setTime('2027-01-11T13:00:00.000Z', 60);
    await phone.recordClip(1);

    const entry = await saveEntryAt(phone, '2027-01-12T09:00:00.000Z', -300);

    expect(formatTime(entry.recordedAt, entry.tzOffsetMin, 'en-GB')).toBe('14:00');
    expect(entry.localDate).toBe('2027-01-11');
  });

  it('puts 23:59 and 00:01 on two days', async () => {
    const phone = await openTestCapture();

    const first = await saveEntryAt(phone, '2027-01-11T22:59:00.000Z', 60);
    const second = await saveEntryAt(phone, '2027-01-11T23:01:00.000Z', 60);

    expect([first.localDate, second.localDate]).toEqual(['2027-01-11', '2027-01-12']);
  });

  it('gives one valid day when daylight saving skips midnight, as in Santiago', async () => {
    const phone = await openTestCapture();

    const first = await saveEntryAt(phone, '2027-09-05T04:00:00.000Z', -180);
    const last = await saveEntryAt(phone, '2027-09-06T02:59:00.000Z', -180);

    expect([first.localDate, last.localDate]).toEqual(['2027-09-05', '2027-09-05']);
  });
});

describe('discardDraft', () => {
  it('stops the recording and deletes every file', async () => {
    const phone = await openTestCapture();
    await phone.capture.addPhotos(phone.projectId, [await phone.createPickedPhoto()]);
    await phone.capture.startRecording(phone.projectId);
    phone.recorder.feedAudio(3);

    await phone.capture.discardDraft(phone.projectId);

    expect(phone.recorder.isRecording()).toBe(false);
    expect(await phone.listFileNames()).toEqual([]);
  });
});

it('deletes an empty draft at the next launch', async () => {
  const phone = await openTestCapture();
  await phone.capture.setLanguages(phone.projectId, { spokenLang: 'pl' });

  await phone.launch();

  expect(await getDrafts(phone.store)).toEqual([]);
});

describe('releaseDraft', () => {
  it('forgets the languages of a draft without media', async () => {
    const phone = await openTestCapture();
    await phone.capture.setLanguages(phone.projectId, { spokenLang: 'pl' });

    await phone.capture.releaseDraft(phone.projectId);

    expect((await phone.getDraft()).spokenLang).toBe('en');
  });

  it('ends a recording that is still starting', async () => {
    const { capture, recorder, projectId } = await openTestCapture();

    await Promise.all([capture.startRecording(projectId), capture.releaseDraft(projectId)]);

    expect(recorder.isRecording()).toBe(false);
  });
});
