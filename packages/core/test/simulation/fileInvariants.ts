// The invariants of reports and annotations.

import { expect } from 'vitest';

import { listRejections } from '../../src';
import { readMediaFile } from '../syncFixtures';
import { readServerRows } from './snapshots';

/** The report or entry of a file that never reached the server is still offered to its user. */
export async function checkUnsyncedFilesAreKept({ model }, phone) {
  const offeredIds = (await listRejections(phone.store))
    .flatMap(({ entries, reports }) => [...entries, ...reports])
    .map(({ id }) => id);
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
