import { describe, expect, it } from 'vitest';

import { createTestEntry, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { getEntry, updateEntryDetails } from '../entries';
import { closeDefect, reopenDefect } from './closeDefect';
import { countDefects, getDefectPage, selectOpenDefects } from './defectLists';
import { getDefectStatus } from './defectStatus';

const CLOSED_AT = '2027-01-08T15:00:00.000Z';

async function setUpProject() {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const createDefect = (values = {}) =>
    createTestEntry(account, projectId, { category: 'defect', ...values });

  async function createClosedDefect() {
    const closingEntryId = await createTestEntry(account, projectId);
    const defectId = await createDefect({
      defectClosedAt: CLOSED_AT,
      defectClosingEntryId: closingEntryId,
    });
    return { defectId, closingEntryId };
  }
  return { ...account, projectId, createDefect, createClosedDefect };
}

describe('getDefectStatus', () => {
  it.each([
    [null, null, 'open'],
    ['2027-01-11', null, 'open'],
    ['2027-01-10', null, 'overdue'],
    ['2027-01-10', CLOSED_AT, 'closed'],
  ])('on 2027-01-11, due %s and closed at %s is %s', (defectDueDate, defectClosedAt, expected) => {
    expect(getDefectStatus({ defectDueDate, defectClosedAt }, '2027-01-11')).toBe(expected);
  });
});

describe('the defect lists', () => {
  it('put overdue defects first and undated ones last', async () => {
    const { store, projectId, createDefect } = await setUpProject();
    await createDefect({ title: 'Undated' });
    await createDefect({ title: 'Next week', defectDueDate: '2027-01-18' });
    await createDefect({ title: 'Overdue', defectDueDate: '2027-01-04' });

    const defects = await store.read((db) => selectOpenDefects(db, projectId));

    expect(defects.map((defect) => defect.title)).toEqual(['Overdue', 'Next week', 'Undated']);
  });

  it('count only the entries whose category is defect', async () => {
    const { store, projectId, createDefect } = await setUpProject();
    await createDefect();
    await createDefect({ defectClosedAt: CLOSED_AT });
    await createDefect({ category: 'safety', defectDueDate: '2027-01-04' });

    expect(await countDefects(store, projectId)).toEqual({ open: 1, closed: 1 });
  });

  it('put the most recently closed defect first', async () => {
    const { store, projectId, createDefect } = await setUpProject();
    const earlierId = await createDefect({ defectClosedAt: CLOSED_AT });
    const laterId = await createDefect({ defectClosedAt: '2027-01-09T08:00:00.000Z' });

    const { defects } = await getDefectPage(store, projectId, 'closed', null);

    expect(defects.map((defect) => defect.id)).toEqual([laterId, earlierId]);
  });

  it('return each defect once across pages', async () => {
    const { store, projectId, createDefect } = await setUpProject();
    const defectIds = await Promise.all(Array.from({ length: 41 }, () => createDefect()));

    const firstPage = await getDefectPage(store, projectId, 'open', null);
    const lastPage = await getDefectPage(store, projectId, 'open', firstPage.nextCursor);

    expect([...firstPage.defects, ...lastPage.defects].map(({ id }) => id)).toEqual(
      defectIds.sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('closing and reopening', () => {
  it('records the closing time', async () => {
    const { store, clock, createDefect } = await setUpProject();
    const defectId = await createDefect();
    clock.setTime('2027-01-14T09:30:00.000Z');

    await closeDefect(store, defectId);

    expect((await getEntry(store, defectId)).defectClosedAt).toBe('2027-01-14T09:30:00.000Z');
  });

  it('keeps the time and the closing entry of a defect that is closed again', async () => {
    const { store, createClosedDefect } = await setUpProject();
    const { defectId, closingEntryId } = await createClosedDefect();

    await closeDefect(store, defectId);

    expect(await getEntry(store, defectId)).toMatchObject({
      defectClosedAt: CLOSED_AT,
      defectClosingEntryId: closingEntryId,
    });
  });

  it('removes the time and the link on reopening', async () => {
    const { store, createClosedDefect } = await setUpProject();
    const { defectId } = await createClosedDefect();

    await reopenDefect(store, defectId);

    expect(await getEntry(store, defectId)).toMatchObject({
      defectClosedAt: null,
      defectClosingEntryId: null,
    });
  });

  it('names the defect in its closing entry', async () => {
    const { store, createClosedDefect } = await setUpProject();
    const { defectId, closingEntryId } = await createClosedDefect();

    await updateEntryDetails(store, defectId, { title: 'Crack in wall B2' });

    expect((await getEntry(store, closingEntryId)).repairedDefect).toEqual({
      id: defectId,
      defectNumber: null,
      title: 'Crack in wall B2',
    });
  });

  it('names no defect that has been given another category', async () => {
    const { store, createClosedDefect } = await setUpProject();
    const { defectId, closingEntryId } = await createClosedDefect();

    await updateEntryDetails(store, defectId, { category: 'safety' });

    expect((await getEntry(store, closingEntryId)).repairedDefect).toBeNull();
  });
});
