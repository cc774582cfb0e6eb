import { mkdir, mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createDirectoryDurably } from './disk';

vi.mock('node:fs/promises', { spy: true });

it('flushes the parents of a directory that another request has just created', async () => {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-disk-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true }));
  const directory = path.join(rootDirectory, 'entries', 'entry');
  await mkdir(directory, { recursive: true });

  await createDirectoryDurably(rootDirectory, directory);

  const flushedPaths = open.mock.calls.map(([directoryPath]) => directoryPath);
  expect(flushedPaths).toEqual([rootDirectory, path.join(rootDirectory, 'entries')]);
});
