// The invariants of reports and of the files of photos.

import { expect } from 'vitest';

import { getEntry, listRejections } from '../../src';
import { readMediaFile } from '../syncFixtures';
import { readServerRows } from './snapshots';

/** Lists the rows that the phone's rejections offer, with the photos of a whole entry. */
export async function listOfferedIds({ store }) {
  const rows = [];
  for (const { id, subject, entries, reports } of await listRejections(store)) {
    rows.push({ id }, ...reports);
    if (subject === 'photo') continue;
    for (const entry of entries) rows.push(...(await getEntry(store, entry.id)).photos);
  }
  return rows.map(({ id }) => id);
}

/** The report or photo of a file that never reached the server is still offered to its user. */
export async function checkUnsyncedFilesAreKept({ model }, phone) {
  const offeredIds = await listOfferedIds(phone);
  for (const { id, owner, phone: author } of model.addedFiles.values()) {
    if (author !== phone || model.confirmedFileIds.has(id)) continue;
    if (model.listDeleters(owner).includes(phone)) continue;
    expect(offeredIds, 'owners of unsynced files').toContain(owner.id);
  }
}

export async function checkReports(world) {
  const { model } = world;
  const { reports } = await readServerRows(world, ['reports']);
  const liveReports = [...model.reports.values()].filter((report) => !model.isDeleted(report));
  const movedReports = model.movedReports.map(({ title }) => ({ title, audioLinkToken: null }));
  const summarize = (rows) => rows.map((row) => `${row.title}, ${row.audioLinkToken}`).sort();

  expect(summarize(reports), 'reports').toEqual(summarize([...liveReports, ...movedReports]));
}

export async function checkAddedFilesAreIdentical({ model, phones }) {
  for (const { id, owner, phone, bytes } of model.addedFiles.values()) {
    if (model.isDeleted(owner)) continue;
    const otherPhone = phones.find((candidate) => candidate !== phone);
    expect(await readMediaFile(otherPhone, id), 'added file').toEqual(bytes);
  }
}
