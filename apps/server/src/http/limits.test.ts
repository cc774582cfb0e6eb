import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { buildEntry, buildMutation, buildProject, buildTranscript } from '../../test/mutations';
import { applyMutations, pushMutations } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const server = useTestServer({ runsWorkers: false });

function buildFile(entry, values) {
  return buildMutation('createMediaFile', randomUUID(), {
    projectId: entry.values.projectId,
    entryId: entry.rowId,
    reportId: null,
    sha256: '0'.repeat(64),
    ...values,
  });
}

/** For each input, its documented limit and the mutation that carries it at a given size. */
const LIMIT_CASES = {
  'an M4A file': [
    25e6,
    (entry, sizeBytes) => buildFile(entry, { kind: 'audio', extension: 'm4a', sizeBytes }),
  ],
  'a WAV file': [
    25e6,
    (entry, sizeBytes) => buildFile(entry, { kind: 'audio', extension: 'wav', sizeBytes }),
  ],
  'a photo file': [
    40e6,
    (entry, sizeBytes) => buildFile(entry, { kind: 'original', extension: 'jpg', sizeBytes }),
  ],
  'a transcript': [
    100_000,
    (entry, length) => buildTranscript(entry, { text: 'a'.repeat(length) }),
  ],
  'a title': [
    200,
    (entry, length) => buildMutation('updateEntry', entry.rowId, { title: 'a'.repeat(length) }),
  ],
};

it.each(Object.keys(LIMIT_CASES))('accepts %s up to its limit and no further', async (input) => {
  const [limit, buildAtSize] = LIMIT_CASES[input];
  const account = await server.createAccount();
  const project = buildProject();
  const entry = buildEntry(project);
  await applyMutations(account, [project, entry]);

  const outcomes = await pushMutations(account, [
    buildAtSize(entry, limit + 1),
    buildAtSize(entry, limit),
  ]);

  expect(outcomes).toEqual(['invalid_mutation', 'applied']);
});
