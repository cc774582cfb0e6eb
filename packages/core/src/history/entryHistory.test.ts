import { createHash } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  createTestClip,
  createTestPhoto,
  createTestEntry,
  createTestProject,
} from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { setUpTranscription } from '../../test/transcriptionSetup';
import { editTranscript, retryTranscription } from '../transcription';
import { getEntryHistory } from './entryHistory';

it('has no machine transcript before the first result', async () => {
  const { store, entryId } = await setUpTranscription();

  expect((await getEntryHistory(store, entryId)).machineTranscript).toBeNull();
});

it('keeps the machine transcript after an edit', async () => {
  const { store, entryId, runQueue } = await setUpTranscription();
  await runQueue();

  await editTranscript(store, entryId, 'Crack in wall B3');

  expect((await getEntryHistory(store, entryId)).machineTranscript.text).toBe('Crack in wall B2');
});

it('lists every edit in order, with what replaced it', async () => {
  const { store, entryId, runQueue, getTranscript } = await setUpTranscription();
  await runQueue();
  await editTranscript(store, entryId, 'First');
  const confirmedEditIds = (await getTranscript()).editIds;
  await retryTranscription(store, {
    entryId,
    spokenLang: 'en',
    transcriptLang: 'en',
    confirmedEditIds,
  });
  await runQueue();
  await editTranscript(store, entryId, 'Second');
  await editTranscript(store, entryId, 'Third');

  const { edits } = await getEntryHistory(store, entryId);

  expect(edits).toMatchObject([
    { text: 'First', state: 'superseded' },
    { text: 'Second', state: 'earlier' },
    { text: 'Third', state: 'current' },
  ]);
});

it('lists the checksums of the original files, and not of their copies', async () => {
  const account = await openTestStore();
  const bytes = Buffer.from('audio bytes');
  const photo = await createTestPhoto(account);
  const entryId = await createTestEntry(account, await createTestProject(account), {
    clips: [await createTestClip(account, { bytes })],
    photos: [photo],
  });

  const { originalFiles } = await getEntryHistory(account.store, entryId);

  expect(originalFiles).toMatchObject([
    { kind: 'audio', number: 1, sha256: createHash('sha256').update(bytes).digest('hex') },
    { kind: 'original', number: 1, sha256: photo.original.sha256 },
  ]);
});
