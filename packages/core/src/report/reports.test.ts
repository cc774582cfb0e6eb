import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { reports } from '../database/schema';
import { getReportPage } from './reports';

const REPORT = {
  title: 'Daily site report',
  inspectorName: 'Site manager',
  fromDate: '2027-01-11',
  toDate: '2027-01-11',
  entryIds: [],
  includePhotos: true,
  includeGps: true,
  includeAudioLinks: false,
  fileIds: [],
  createdAt: '2027-01-11T17:00:00.000Z',
};

it('pages through reports that share a timestamp, returning each once', async () => {
  const { store, clock } = await openTestStore();
  const projectId = await createTestProject({ store });
  const ids = Array.from({ length: 41 }, () => randomUUID());
  const rows = ids.map((id) => ({ ...REPORT, id, projectId }));
  await store.write(({ db }) => db.insert(reports).values(rows));

  const firstPage = await getReportPage(store, clock, projectId, null);
  const lastPage = await getReportPage(store, clock, projectId, firstPage.nextCursor);

  const listedIds = [...firstPage.reports, ...lastPage.reports].map(({ id }) => id);
  expect(listedIds).toEqual(ids.sort().reverse());
});
