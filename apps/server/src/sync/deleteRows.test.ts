import { beforeEach, expect, it } from 'vitest';

import {
  buildCrew,
  buildEntry,
  buildMediaFile,
  buildMutation,
  buildPhoto,
  buildProject,
  buildReport,
  buildTranscript,
} from '../../test/mutations';
import { applyMutations, pullPage, pullRows, pushMutations } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const server = useTestServer({ runsWorkers: false });
let account, project, entry, transcript, deleteEntry, deleteProject;

beforeEach(async () => {
  account = await server.createAccount();
  project = buildProject();
  entry = buildEntry(project);
  transcript = buildTranscript(entry);
  deleteEntry = buildMutation('deleteEntry', entry.rowId);
  deleteProject = buildMutation('deleteProject', project.rowId);
  await applyMutations(account, [project, entry, transcript]);
});

it('replaces a project and all its descendants with one tombstone', async () => {
  const report = buildReport(project);
  await applyMutations(account, [buildPhoto(entry), report, buildMediaFile(report)]);

  await applyMutations(account, [deleteProject]);

  const { rows, tombstones } = await pullPage(account);
  expect(Object.values(rows).flat()).toEqual([]);
  expect(tombstones).toEqual([{ table: 'projects', id: project.rowId }]);
});

it("deletes an entry's rows and leaves those of other entries", async () => {
  const otherEntry = buildEntry(project);
  await applyMutations(account, [otherEntry, buildTranscript(otherEntry)]);

  await applyMutations(account, [deleteEntry]);

  expect((await pullRows(account)).transcripts).toMatchObject([{ entryId: otherEntry.rowId }]);
});

it('deletes a descendant that the same batch created', async () => {
  await applyMutations(account, [buildPhoto(entry), deleteEntry]);

  expect((await pullRows(account)).photos).toEqual([]);
});

it("leaves another account's row with the same id", async () => {
  await applyMutations(await server.createAccount(), [project, entry, deleteProject]);

  expect((await pullRows(account)).entries).toHaveLength(1);
});

it('writes one tombstone when two phones delete the same entry', async () => {
  await applyMutations(account, [deleteEntry]);

  await applyMutations(account, [buildMutation('deleteEntry', entry.rowId)]);

  expect((await pullPage(account)).tombstones).toHaveLength(1);
});

it('keeps an entry deleted when its creation arrives after its deletion', async () => {
  const lateEntry = buildEntry(project);
  await applyMutations(account, [buildMutation('deleteEntry', lateEntry.rowId)]);

  await applyMutations(account, [lateEntry]);

  expect((await pullRows(account)).entries).toMatchObject([{ id: entry.rowId }]);
});

it('acknowledges repeated creations after their project was deleted', async () => {
  await applyMutations(account, [deleteProject]);

  const outcomes = await pushMutations(account, [project, entry, transcript]);

  expect(outcomes).toEqual(['applied', 'applied', 'applied']);
});

it("rejects another phone's creation of a deleted row with a derived id", async () => {
  const crew = buildCrew(project);
  await applyMutations(account, [crew, deleteProject]);

  const outcomes = await pushMutations(account, [
    crew,
    buildMutation(crew.name, crew.rowId, crew.values),
  ]);

  expect(outcomes).toEqual(['applied', 'project_deleted']);
});

const CHANGES = [
  ['an update to the entry', () => buildMutation('updateEntry', entry.rowId, { title: 'B2' })],
  ['a new child of the entry', () => buildPhoto(entry)],
  ['an update to its child', () => buildMutation('updateTranscript', transcript.rowId)],
];

it.each(CHANGES)('rejects %s after the entry was deleted', async (_, buildChange) => {
  await applyMutations(account, [deleteEntry]);

  expect(await pushMutations(account, [buildChange()])).toEqual(['row_deleted']);
});

it.each(CHANGES)('rejects %s after the project was deleted', async (_, buildChange) => {
  await applyMutations(account, [deleteProject]);

  expect(await pushMutations(account, [buildChange()])).toEqual(['project_deleted']);
});

it.each(CHANGES)('names the project for %s after both were deleted', async (_, buildChange) => {
  await applyMutations(account, [deleteEntry]);
  await applyMutations(account, [deleteProject]);

  expect(await pushMutations(account, [buildChange()])).toEqual(['project_deleted']);
});

it.each(CHANGES)('rejects %s that follows the deletion in its batch', async (_, buildChange) => {
  const outcomes = await pushMutations(account, [deleteEntry, buildChange()]);

  expect(outcomes).toEqual(['applied', 'row_deleted']);
});
