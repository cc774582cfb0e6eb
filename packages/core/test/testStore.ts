import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createNodeAccountStorage } from '../dev/nodeStorage';
import { createSharpImageProcessor } from '../dev/sharpImageProcessor';
import { users } from '../src/database/schema';
import { openStore } from '../src/database/store';
import { createTestClock } from './testClock';

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitelog-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Opens one account's SQLite file and media directory, with no server and no background work. */
export async function openTestStore({ plan = 'free', clock = createTestClock() } = {}) {
  const directory = await createTemporaryDirectory();
  const userId = randomUUID();
  const { connection, files } = await createNodeAccountStorage(directory).openAccount(userId);
  const store = await openStore(connection, clock, randomUUID);
  onTestFinished(() => store.close());
  await store.write(({ db, timestamp }) =>
    db.insert(users).values({
      id: userId,
      email: 'foreman@example.com',
      plan,
      defaultSpokenLang: 'en',
      defaultTranscriptLang: 'en',
      createdAt: timestamp,
    }),
  );
  const imageProcessor = createSharpImageProcessor(directory);
  return { userId, store, files, clock, imageProcessor, createId: randomUUID, directory };
}
