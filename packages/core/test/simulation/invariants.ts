import { createHash } from 'node:crypto';

import { getFileName } from '@sitelog/protocol';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import { countWaitingEntries, listRejections } from '../../src';
import { entries } from '../../src/database/schema';
import { selectPosition } from '../../src/sync/syncPosition';
import { entrySyncState } from '../../src/sync/syncState';
import { listStoredFileNames, readMediaFile } from '../syncFixtures';
import { readPhoneRows, readServerRows } from './snapshots';

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function listEdits(model, row) {
  return [...model.edits.values()].filter((edit) => edit.row === row);
}

/** An entry shown as synced is on the server, with its files and this phone's edits. */
export async function checkSyncedIsNotEarly(world, phone) {
  const { model, server } = world;
  const { rows } = await server.context.db.execute(sql`select epoch from sync_epoch`);
  const { epoch } = await phone.store.read(selectPosition);
  // A phone cannot know of a restore before the server has told it.
  if (epoch !== null && epoch !== rows[0].epoch) return;

  const syncedRows = await phone.store.read((db) =>
    db.select({ id: entries.id }).from(entries).where(eq(entrySyncState, 'synced')),
  );
  const { mediaFiles: knownFiles } = await readPhoneRows(phone, ['mediaFiles']);
  const { mediaFiles: serverFiles } = await readServerRows(world, ['mediaFiles']);
  const uploadedIds = serverFiles.filter((file) => file.uploadedAt).map((file) => file.id);

  for (const entry of syncedRows.map(({ id }) => model.entries.get(id))) {
    if (model.isDeleted(entry)) continue;
    const fileIds = knownFiles
      .filter((file) => file.entryId === entry.id && !model.isDeleted({ id: file.photoId }))
      .map((file) => file.id);
    expect(uploadedIds, 'files of a synced entry').toEqual(expect.arrayContaining(fileIds));
    const livePhotos = [...model.photos.values()].filter(
      (photo) => photo.entryId === entry.id && !model.isDeleted(photo),
    );
    const unsent = [entry, ...livePhotos].flatMap((row) => model.listUnsentEdits(phone, row));
    expect(
      unsent.map((edit) => edit.value),
      'unsent edits of a synced entry',
    ).toEqual([]);
  }
}

/** What a phone never got to the server, and its user did not delete, is still offered to them. */
export async function checkUnsyncedContentIsKept({ model }, phone) {
  const rejections = await listRejections(phone.store);
  const offeredIds = rejections.flatMap((rejection) => rejection.entries.map(({ id }) => id));

  for (const entry of model.entries.values()) {
    if (!model.isDeleted(entry) || model.listDeleters(entry).includes(phone)) continue;
    const hasUnsentFile =
      entry.phone === phone &&
      [...entry.files.keys()].some((id) => !model.confirmedFileIds.has(id));
    const hasUnsentEdit = model.listUnsentEdits(phone, entry).length > 0;
    if (hasUnsentFile || hasUnsentEdit) expect(offeredIds, 'unsynced content').toContain(entry.id);
  }
}

export async function checkConvergence(world) {
  const serverRows = await readServerRows(world);
  const fileNames = serverRows.mediaFiles.map(getFileName);
  for (const phone of world.phones) {
    expect(await readPhoneRows(phone), 'rows of a phone and the server').toEqual(serverRows);
    expect(await listRejections(phone.store), 'rejections').toEqual([]);
    expect(await countWaitingEntries(phone.store), 'waiting entries').toBe(0);
    const strayNames = (await listStoredFileNames(phone)).filter(
      (name) => !fileNames.includes(name),
    );
    expect(strayNames, 'files without a row').toEqual([]);
    expect(phone.reportedErrors, 'reported errors').toEqual([]);
  }
}

/** The rows are exactly those that no one deleted, and the copies that `moves` made. */
export async function checkNothingIsLostOrResurrected(world, moves) {
  const { model } = world;
  const rows = await readServerRows(world);
  const listLiveRows = (modelRows) =>
    [...modelRows.values()].filter((row) => !model.isDeleted(row));
  const sortField = (list, field) => list.map((row) => row[field]).sort();

  expect(sortField(rows.projects, 'id'), 'projects').toEqual(
    sortField(listLiveRows(model.projects), 'id'),
  );
  const originals = rows.entries.filter(({ id }) => model.entries.has(id));
  expect(sortField(originals, 'id'), 'entries').toEqual(
    sortField(listLiveRows(model.entries), 'id'),
  );
  const copies = rows.entries.filter(({ id }) => !model.entries.has(id));
  expect(sortField(copies, 'accuracyM'), 'moved entries').toEqual(
    sortField(
      moves.map((move) => move.entry),
      'accuracyM',
    ),
  );
}

export async function checkNoEditIsLost(world) {
  const { model } = world;
  const rows = await readServerRows(world);
  for (const row of rows.projects) {
    for (const field of ['name', 'client']) {
      expect(model.listFinalValues(model.projects.get(row.id), field), field).toContain(row[field]);
    }
  }
  for (const row of rows.entries.filter(({ id }) => model.entries.has(id))) {
    const entry = model.entries.get(row.id);
    for (const field of ['title', 'siteLocation']) {
      expect(model.listFinalValues(entry, field), field).toContain(row[field]);
    }
    const texts = rows.transcriptEdits
      .filter((edit) => edit.entryId === row.id)
      .map(({ text }) => text);
    const expected = listEdits(model, entry).filter((edit) => edit.field === 'transcript');
    expect(texts.sort(), 'transcript edits').toEqual(
      [...entry.copiedTexts, ...expected.map(({ value }) => value)].sort(),
    );
  }
}

/** Downloads every file to a phone that did not record it, and compares it with what was saved. */
export async function checkMediaIsIdentical(world, moves) {
  const { model, phones } = world;
  const rows = await readServerRows(world);

  const addedHashes = [...model.addedFiles.values()].map((file) => file.sha256);

  async function downloadHashes(entryId, sourcePhone) {
    const phone = phones.find((candidate) => candidate !== sourcePhone);
    const files = rows.mediaFiles.filter(
      (file) => file.entryId === entryId && !addedHashes.includes(file.sha256),
    );
    return (await Promise.all(files.map(({ id }) => readMediaFile(phone, id))))
      .map(hashBytes)
      .sort();
  }

  const recorded = [...model.entries.values()].filter(
    (entry) =>
      !model.isDeleted(entry) ||
      moves.some((move) => move.entry === entry && move.phone === entry.phone),
  );
  for (const entry of recorded) {
    const candidates = rows.entries.filter((row) => row.accuracyM === entry.accuracyM);
    const hashLists = await Promise.all(
      candidates.map(({ id }) => downloadHashes(id, entry.phone)),
    );
    expect(hashLists, 'media').toContainEqual([...entry.files.values()].map(hashBytes).sort());
  }
}
