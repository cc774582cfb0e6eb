import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTestEntry, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { updateEntryDetails } from '../entries';
import { closeDefect } from './closeDefect';
import { getDefectPage } from './defectLists';

const PAGE_DEFECT_COUNT = 40;
const EARLY_DUE = { defectDueDate: '2027-01-04' };
const LATE_DUE = { defectDueDate: '2027-01-18' };

async function setUpProject() {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const getPage = (list, cursor) => getDefectPage(account.store, projectId, list, cursor);

  /** Creates defects that differ only in their ids, and returns those in ascending order. */
  async function createTiedDefects(defectCount, values = {}) {
    const ids = Array.from({ length: defectCount }, () => randomUUID());
    for (const id of ids) {
      await createTestEntry(account, projectId, { id, category: 'defect', ...values });
    }
    return ids.sort();
  }

  async function listIds(list, cursor = null) {
    const { defects, nextCursor } = await getPage(list, cursor);
    const laterIds = nextCursor ? await listIds(list, nextCursor) : [];
    return [...defects.map(({ id }) => id), ...laterIds];
  }
  return { store: account.store, getPage, createTiedDefects, listIds };
}

it.each([39, 40, 41])('lists %i defects of one due date before the undated', async (datedCount) => {
  const { createTiedDefects, listIds } = await setUpProject();
  const undatedIds = await createTiedDefects(3, { recordedAt: '2027-01-01T08:00:00.000Z' });
  const datedIds = await createTiedDefects(datedCount, EARLY_DUE);

  expect(await listIds('open')).toEqual([...datedIds, ...undatedIds]);
});

it('starts a page with an older defect that is due later', async () => {
  const { createTiedDefects, listIds } = await setUpProject();
  const earlyIds = await createTiedDefects(PAGE_DEFECT_COUNT, EARLY_DUE);
  const lateIds = await createTiedDefects(1, {
    ...LATE_DUE,
    recordedAt: '2027-01-01T08:00:00.000Z',
  });

  expect(await listIds('open')).toEqual([...earlyIds, ...lateIds]);
});

it('pages through defects that were closed at the same time, returning each once', async () => {
  const { createTiedDefects, listIds } = await setUpProject();
  const earlierIds = await createTiedDefects(2, { defectClosedAt: '2027-01-08T15:00:00.000Z' });
  const laterIds = await createTiedDefects(42, { defectClosedAt: '2027-01-09T15:00:00.000Z' });

  expect(await listIds('closed')).toEqual([...earlierIds, ...laterIds].reverse());
});

it('skips no defect when one on the previous page is closed', async () => {
  const { store, getPage, createTiedDefects, listIds } = await setUpProject();
  const ids = await createTiedDefects(42);
  const { nextCursor } = await getPage('open', null);

  await closeDefect(store, ids[0]);

  expect(await listIds('open', nextCursor)).toEqual(ids.slice(PAGE_DEFECT_COUNT));
});

it("continues from the cursor's position after its defect has moved", async () => {
  const { store, getPage, createTiedDefects, listIds } = await setUpProject();
  const ids = await createTiedDefects(42, EARLY_DUE);
  const { nextCursor } = await getPage('open', null);

  await updateEntryDetails(store, nextCursor.id, LATE_DUE);

  expect(await listIds('open', nextCursor)).toEqual([ids[40], ids[41], nextCursor.id]);
});
