import { expect, it } from 'vitest';

import { createTestCrew } from '../../test/dayFactories';
import { createTestEntry, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { listProjectCompanies, listSiteLocations } from './suggestions';

it('lists each location once, the most recently used first', async () => {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  for (const [index, siteLocation] of ['Roof', 'Basement', null, 'Roof'].entries()) {
    const recordedAt = `2027-01-0${index + 1}T08:00:00.000Z`;
    await createTestEntry(account, projectId, { siteLocation, recordedAt });
  }

  expect(await listSiteLocations(account.store, projectId)).toEqual(['Roof', 'Basement']);
});

it('leaves out the locations of other projects', async () => {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  await createTestEntry(account, await createTestProject(account), { siteLocation: 'Roof' });

  expect(await listSiteLocations(account.store, projectId)).toEqual([]);
});

it('lists the companies of defects and then of crews', async () => {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  await createTestCrew(account, { projectId, date: '2027-01-11' }, { company: 'Harlow' });
  await createTestEntry(account, projectId, { category: 'defect', defectCompany: 'Apex' });

  expect(await listProjectCompanies(account.store, projectId)).toEqual(['Apex', 'Harlow']);
});
