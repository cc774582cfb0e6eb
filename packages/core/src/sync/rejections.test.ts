import { randomBytes } from 'node:crypto';

import { useTestServer } from '@sitelog/server/test/testServer';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { discardRejection, listMoveTargets, listRejections, moveRejection } from '.';
import { users } from '../../../../apps/server/src/account/schema';
import {
  createTestClip,
  createTestEntry,
  createTestPhoto,
  createTestProject,
} from '../../test/factories';
import {
  createNetworkError,
  createPhonePair,
  getSyncState,
  getTitle,
  listEntryRows,
  listFileRows,
  listProjectRows,
  listStoredFileNames,
  readMediaFile,
  reconnect,
  syncInTurn,
  waitUntil,
} from '../../test/syncFixtures';
import { storePlan } from '../account/user';
import { updateDraft } from '../capture/draft';
import { drafts } from '../database/schema';
import { updateDaySheet } from '../daySheet';
import { deleteEntry, updateEntryTitle } from '../entries';
import { deleteProject, getProject, updateProject } from '../projects';
import { applyChange } from './applyChange';

const server = useTestServer({ runsWorkers: false });

describe('a project over the free limit', () => {
  async function createRejectedProject() {
    const { phone, otherPhone, projectId: firstId } = await createPhonePair(server);
    phone.setOffline(true);
    const projectId = await createTestProject(phone, { name: 'Third' });
    const entryId = await createTestEntry(phone, projectId);
    await createTestProject(otherPhone);
    await otherPhone.syncNow();
    await reconnect(phone);
    return { phone, otherPhone, firstId, projectId, entryId };
  }

  it('is one rejection, with its entries', async () => {
    const { phone, projectId, entryId } = await createRejectedProject();

    expect(await listRejections(phone.store)).toMatchObject([
      {
        id: projectId,
        reason: 'project_limit_exceeded',
        projectName: 'Third',
        entries: [{ id: entryId }],
      },
    ]);
  });

  it('syncs by itself after an upgrade', async () => {
    const { phone, entryId } = await createRejectedProject();

    await server.context.db.update(users).set({ plan: 'pro' }).where(eq(users.email, phone.email));
    await storePlan(phone.store, 'pro');
    await waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced');

    expect(await listRejections(phone.store)).toEqual([]);
  });

  it('syncs by itself after another project is deleted', async () => {
    const { phone, otherPhone, firstId, entryId } = await createRejectedProject();

    await deleteProject(otherPhone.store, firstId);
    await syncInTurn(otherPhone, phone);

    expect(await getSyncState(phone, entryId)).toBe('synced');
  });

  it('is deleted by discarding', async () => {
    const { phone, projectId } = await createRejectedProject();

    await discardRejection(phone.store, projectId);
    await phone.syncNow();

    expect(await getProject(phone.store, projectId)).toBeNull();
    expect(await listRejections(phone.store)).toEqual([]);
  });
});

describe('a project that another phone deleted', () => {
  async function deleteProjectElsewhere(workOffline) {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    const targetId = await createTestProject(phone, { name: 'Target' });
    await phone.syncNow();
    phone.setOffline(true);
    const result = await workOffline(phone, projectId);
    await deleteProject(otherPhone.store, projectId);
    await otherPhone.syncNow();
    await reconnect(phone);
    return { phone, otherPhone, projectId, targetId, result };
  }

  function startDraft(phone, projectId) {
    return phone.store.write((transaction) => updateDraft(transaction, projectId, () => ({})));
  }

  it('keeps the unsynced entries and no others', async () => {
    const { phone, result: entryId } = await deleteProjectElsewhere(createTestEntry);

    expect(await listEntryRows(phone)).toMatchObject([{ id: entryId }]);
    expect(await listRejections(phone.store)).toMatchObject([
      { reason: 'project_deleted', remedies: ['move', 'discard'], entries: [{ id: entryId }] },
    ]);
  });

  it('moves them under new ids, with their time and media', async () => {
    const bytes = randomBytes(3000);
    const { phone, otherPhone, projectId, targetId, result } = await deleteProjectElsewhere(
      async (phone, projectId) =>
        createTestEntry(phone, projectId, {
          recordedAt: '2027-01-05T07:00:00.000Z',
          clips: [await createTestClip(phone, { bytes })],
          photos: [await createTestPhoto(phone)],
        }),
    );

    await moveRejection(phone, projectId, targetId);
    await syncInTurn(phone, otherPhone);

    const [entry] = await listEntryRows(otherPhone);
    const files = await listFileRows(otherPhone);
    expect(entry).toMatchObject({ projectId: targetId, recordedAt: '2027-01-05T07:00:00.000Z' });
    expect(entry.id).not.toBe(result);
    expect(files).toHaveLength(4);
    expect(await readMediaFile(otherPhone, files.find(({ kind }) => kind === 'audio').id)).toEqual(
      bytes,
    );
    expect(await listProjectRows(phone)).toMatchObject([{ id: targetId }]);
  });

  it('is not a target of the move', async () => {
    const { phone, targetId } = await deleteProjectElsewhere(createTestEntry);

    expect(await listMoveTargets(phone.store)).toEqual([{ id: targetId, name: 'Target' }]);
  });

  it('leaves everything as it was when the move fails', async () => {
    const { phone, projectId, result: entryId } = await deleteProjectElsewhere(createTestEntry);
    const fileNames = await listStoredFileNames(phone);

    await expect(moveRejection(phone, projectId, projectId)).rejects.toThrow(projectId);
    await phone.syncNow();

    expect(await listEntryRows(phone)).toMatchObject([{ id: entryId }]);
    expect(await listStoredFileNames(phone)).toEqual(fileNames);
  });

  it('goes, with its files, when the entries are discarded', async () => {
    const { phone, projectId } = await deleteProjectElsewhere(createTestEntry);

    await discardRejection(phone.store, projectId);
    await phone.syncNow();

    expect(await getProject(phone.store, projectId)).toBeNull();
    expect(await listStoredFileNames(phone)).toEqual([]);
  });

  it('stays while it has an unsynced day sheet, until that is discarded', async () => {
    const { phone, projectId } = await deleteProjectElsewhere((phone, projectId) =>
      updateDaySheet(phone.store, { projectId, date: '2027-01-11' }, { note: 'Pour delayed' }),
    );
    expect(await listRejections(phone.store)).toMatchObject([{ remedies: ['move', 'discard'] }]);

    await discardRejection(phone.store, projectId);
    await phone.syncNow();

    expect(await getProject(phone.store, projectId)).toBeNull();
  });

  it('stays while it has a draft', async () => {
    const { phone, projectId } = await deleteProjectElsewhere(startDraft);

    expect(await getProject(phone.store, projectId)).not.toBeNull();
    expect(await listRejections(phone.store)).toMatchObject([{ hasDraft: true, remedies: [] }]);
  });

  it('goes when its draft does', async () => {
    const { phone, projectId } = await deleteProjectElsewhere(startDraft);

    await phone.store.write(({ db }) => db.delete(drafts));
    await phone.syncNow();

    expect(await getProject(phone.store, projectId)).toBeNull();
  });

  it('goes without a question when it was only renamed here', async () => {
    const { phone, projectId } = await deleteProjectElsewhere((phone, projectId) =>
      updateProject(phone.store, projectId, { name: 'Renamed' }),
    );

    expect(await getProject(phone.store, projectId)).toBeNull();
    expect(await listRejections(phone.store)).toEqual([]);
  });
});

describe('an entry that another phone deleted', () => {
  it('stays while it has an edit that the server never had', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    await deleteEntry(otherPhone.store, entryId);
    await otherPhone.syncNow();

    await updateEntryTitle(phone.store, entryId, 'Crack in B2');
    await phone.syncNow();

    expect(await getTitle(phone, entryId)).toBe('Crack in B2');
    expect(await listRejections(phone.store)).toMatchObject([
      { id: entryId, reason: 'row_deleted' },
    ]);
  });

  it('stays while it has a detail that the server never had', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    await deleteEntry(otherPhone.store, entryId);
    await otherPhone.syncNow();

    const change = { name: 'updateEntry', rowId: entryId, values: { siteLocation: 'Level 2' } };
    await phone.store.write((transaction) => applyChange(transaction, change));
    await phone.syncNow();

    expect(await listEntryRows(phone)).toMatchObject([{ siteLocation: 'Level 2' }]);
  });

  it('stays while it has an unconfirmed file', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    phone.interceptRequests(({ method }) =>
      method === 'PUT' ? Promise.reject(createNetworkError()) : undefined,
    );
    const clip = await createTestClip(phone);
    const entryId = await createTestEntry(phone, projectId, { clips: [clip] });
    await syncInTurn(phone, otherPhone);

    await deleteEntry(otherPhone.store, entryId);
    await syncInTurn(otherPhone, phone);

    expect(await listStoredFileNames(phone)).toContain(`${clip.file.id}.m4a`);
    expect(await getSyncState(phone, entryId)).toBe('error');
  });
});
