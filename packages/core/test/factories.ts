import { randomBytes, randomUUID } from 'node:crypto';

import { getFileName } from '@sitelog/protocol';
import sharp from 'sharp';

import { createEntry } from '../src/entries/createEntry';
import { describeFile } from '../src/media/storedFiles';
import { createProject } from '../src/projects';

// Each factory takes anything with `store` and `files`: an account, or a test store.

export function createTestProject({ store }, details = {}) {
  const defaults = { name: 'Dock Street Block B', client: null, siteLabel: null, vocabulary: null };
  return createProject(store, { ...defaults, ...details });
}

export async function createTestFile({ files }, kind, extension, bytes = randomBytes(2000)) {
  const identity = { id: randomUUID(), kind, extension };
  await files.appendBytes(getFileName(identity), bytes);
  return describeFile(files, identity);
}

export function createTestJpeg({ width = 64, height = 48, color = '#8a949e' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

export async function createTestClip(account, { bytes, extension = 'm4a', ...values } = {}) {
  const file = await createTestFile(account, 'audio', extension, bytes);
  return { id: randomUUID(), durationSec: 24, waveform: [20, 80, 50], file, ...values };
}

export async function createTestPhoto(account, values = {}) {
  const { width = 64, height = 48 } = values;
  const jpeg = await createTestJpeg({ width, height });
  return {
    id: randomUUID(),
    takenAt: '2027-01-11T10:42:00.000Z',
    isImported: false,
    width,
    height,
    annotation: null,
    annotated: null,
    original: await createTestFile(account, 'original', 'jpg', jpeg),
    thumbnail: await createTestFile(account, 'thumbnail', 'jpg', jpeg),
    print: await createTestFile(account, 'print', 'jpg', jpeg),
    ...values,
  };
}

/** Saves an entry with one clip, unless `values` says otherwise, and returns its id. */
export async function createTestEntry(account, projectId, values = {}) {
  const entry = {
    id: randomUUID(),
    projectId,
    title: null,
    recordedAt: '2027-01-11T10:42:00.000Z',
    tzOffsetMin: 0,
    lat: 53.79312,
    lng: -1.53874,
    accuracyM: 4,
    locationStatus: 'ok',
    spokenLang: 'en',
    transcriptLang: 'en',
    clips: values.clips ?? [await createTestClip(account)],
    photos: [],
    ...values,
  };
  await account.store.write((transaction) => createEntry(transaction, entry));
  return entry.id;
}
