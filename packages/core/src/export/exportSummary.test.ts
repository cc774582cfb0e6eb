import { expect, it } from 'vitest';

import { createTestCrew } from '../../test/dayFactories';
import { openTestProject } from '../../test/exportFixtures';
import { createTestEntry, createTestFile, createTestPhoto } from '../../test/factories';
import { registerFile } from '../media/storedFiles';
import { getExportSummary } from './exportSummary';

it('summarises what the export will hold', async () => {
  const { account, projectId } = await openTestProject();
  await createTestEntry(account, projectId, { photos: [await createTestPhoto(account)] });
  await createTestCrew(account, { projectId, date: '2027-01-11' });

  const summary = await getExportSummary(account.store, projectId);

  expect(summary).toMatchObject({
    entryCount: 1,
    photoCount: 1,
    clipCount: 1,
    dayCount: 1,
    remoteFileCount: 0,
  });
});

it('does not count a marked-up photo that a later one has replaced', async () => {
  const { account, projectId } = await openTestProject();
  const entryId = await createTestEntry(account, projectId, {
    photos: [await createTestPhoto(account)],
  });
  const expectedSummary = await getExportSummary(account.store, projectId);
  const replacedFile = await createTestFile(account, 'annotated', 'jpg');

  await account.store.write((transaction) =>
    registerFile(transaction, replacedFile, { projectId, entryId, reportId: null }),
  );

  expect(await getExportSummary(account.store, projectId)).toEqual(expectedSummary);
});
