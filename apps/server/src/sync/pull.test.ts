import { randomUUID } from 'node:crypto';

import { MAX_PUSH_MUTATION_COUNT, MAX_TRANSCRIPT_LENGTH } from '@sitelog/protocol';
import { beforeEach, expect, it } from 'vitest';

import { buildEntry, buildMutation, buildProject, buildTranscriptEdit } from '../../test/mutations';
import { applyMutations, pullPage, pullRows } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { MAX_PAGE_BYTES, MAX_PAGE_ROW_COUNT } from './pull';

const server = useTestServer({ runsWorkers: false });
let account, project;

beforeEach(async () => {
  account = await server.createAccount();
  project = buildProject();
  await applyMutations(account, [project]);
});

async function pushEntries(entryCount) {
  const entries = Array.from({ length: entryCount }, () => buildEntry(project));
  for (let index = 0; index < entryCount; index += MAX_PUSH_MUTATION_COUNT) {
    await applyMutations(account, entries.slice(index, index + MAX_PUSH_MUTATION_COUNT));
  }
  return entries;
}

async function pullAllPages(limit, cursor = 0) {
  const { body } = await account.sendRequest('GET', `/sync/pull?cursor=${cursor}&limit=${limit}`);
  const isLastPage = body.cursor === body.latestVersion;
  return isLastPage ? [body] : [body, ...(await pullAllPages(limit, body.cursor))];
}

function countChanges(page) {
  return Object.values(page.rows).flat().length + page.tombstones.length;
}

it('returns only the rows that changed after the cursor', async () => {
  const [entry] = await pushEntries(3);
  const { cursor } = await pullPage(account);
  await applyMutations(account, [buildMutation('updateEntry', entry.rowId, { title: 'B2' })]);

  const rows = await pullRows(account, cursor);

  expect(Object.values(rows).flat()).toMatchObject([{ id: entry.rowId, title: 'B2' }]);
});

it('returns the user and the same cursor when nothing changed', async () => {
  const { cursor } = await pullPage(account);

  const page = await pullPage(account, cursor);

  expect(countChanges(page)).toBe(0);
  expect(page).toMatchObject({ cursor, user: { email: account.user.email, plan: 'free' } });
});

it("returns none of another account's rows", async () => {
  const otherAccount = await server.createAccount();
  const otherProject = buildProject();
  await applyMutations(otherAccount, [otherProject]);

  expect((await pullRows(otherAccount)).projects).toMatchObject([{ id: otherProject.rowId }]);
});

it('pages through rows and tombstones without a gap or a repeat', async () => {
  const entries = await pushEntries(8);
  const deletions = entries.slice(2, 5).map(({ rowId }) => buildMutation('deleteEntry', rowId));
  await applyMutations(account, deletions);

  const pages = await pullAllPages(2);

  const changes = pages.flatMap((page) => [...page.rows.entries, ...page.tombstones]);
  expect(changes.map(({ id }) => id).sort()).toEqual(entries.map(({ rowId }) => rowId).sort());
  expect(Math.max(...pages.map(countChanges))).toBe(2);
});

it('spends no page on the versions of deleted rows', async () => {
  await pushEntries(8);
  await applyMutations(account, [buildMutation('deleteProject', project.rowId)]);

  expect(await pullAllPages(2)).toHaveLength(1);
});

it('limits a page to its maximum row count, whatever the phone asks', async () => {
  await pushEntries(MAX_PAGE_ROW_COUNT);

  const pages = await pullAllPages(1_000_000);

  expect(pages.map(countChanges)).toEqual([MAX_PAGE_ROW_COUNT, 1]);
});

it('ends a page with the row that reaches its size limit', async () => {
  const [entry] = await pushEntries(1);
  const text = '裂'.repeat(MAX_TRANSCRIPT_LENGTH);
  const edits = Array.from({ length: 6 }, () => buildTranscriptEdit(entry, { text }));
  await applyMutations(account, edits);

  const { transcriptEdits } = await pullRows(account);

  expect(transcriptEdits).toHaveLength(Math.ceil(MAX_PAGE_BYTES / Buffer.byteLength(text)));
});

it('misses no row while other phones push', async () => {
  const pulledIds = new Set();
  let cursor = 0;
  async function pullNextPage() {
    const page = await pullPage(account, cursor);
    for (const { id } of page.rows.entries) pulledIds.add(id);
    cursor = page.cursor;
  }

  for (let round = 0; round < 10; round += 1) {
    await Promise.all([pushEntries(5), pullNextPage(), pushEntries(1)]);
  }
  await pullNextPage();

  expect(pulledIds.size).toBe(60);
});

it.each([
  ['another epoch', `epoch=${randomUUID()}`],
  ['a cursor above the latest version', 'cursor=99'],
])('answers %s with epoch_changed', async (_, query) => {
  const response = await account.sendRequest('GET', `/sync/pull?${query}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'epoch_changed' } });
});
