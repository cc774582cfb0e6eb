import { readFile } from 'node:fs/promises';

import { exportProject } from '../src';
import { createTestProject } from './factories';
import { readArchive } from './readArchive';
import { openTestStore } from './testStore';

export async function openTestProject(details = {}) {
  const account = await openTestStore();
  return { account, projectId: await createTestProject(account, details) };
}

/** Exports from a test store or a test phone, and opens the archive. */
export async function exportAndRead(source, projectId, { signal, onProgress, ...request } = {}) {
  const { store, files, clock, account } = source;
  const result = await exportProject(
    { store, files, clock, media: account?.media },
    { projectId, csvFormat: 'decimalPoint', ...request },
    { signal, onProgress },
  );
  return { ...result, ...readArchive(await readFile(new URL(result.uri))) };
}
