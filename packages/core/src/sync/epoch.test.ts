import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createBackup, restoreBackup } from '@sitelog/server/test/backup';
import { useTestServer } from '@sitelog/server/test/testServer';
import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';

import { listRejections } from '.';
import { createTestCrew } from '../../test/dayFactories';
import { createTestClip, createTestEntry, createTestProject } from '../../test/factories';
import {
  createPhonePair,
  getTitle,
  listEntryRows,
  readMediaFile,
  syncInTurn,
} from '../../test/syncFixtures';
import { updateDraft } from '../capture/draft';
import { acknowledgedMutations } from '../database/schema';
import { updateCrew } from '../daySheet';
import { deleteEntry, updateEntryTitle } from '../entries';
import { deleteProject, updateProject } from '../projects';

const server = useTestServer({ runsWorkers: false });

/** A restore ends every session, so each phone finds that out and signs in again. */
async function signInAgain(...phones) {
  for (const phone of phones) {
    await phone.syncNow();
    await phone.signIn(phone.email);
  }
}

async function readLog(phone) {
  return JSON.stringify(await phone.store.read((db) => db.select().from(acknowledgedMutations)));
}

async function editTitle(phone, entryId, title) {
  await updateEntryTitle(phone.store, entryId, title);
  await phone.syncNow();
}

describe('after a restore from an older backup', () => {
  it('puts back the entries and files that the server lost', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    const backup = await createBackup(server);
    const bytes = randomBytes(3000);
    const clip = await createTestClip(phone, { bytes });
    await createTestEntry(phone, projectId, { clips: [clip] });
    await phone.syncNow();

    await rm(path.join(server.context.mediaDirectory, 'users'), { recursive: true });
    await restoreBackup(server, backup);
    await signInAgain(phone, otherPhone);

    expect(await listEntryRows(otherPhone)).toHaveLength(2);
    expect(await readMediaFile(otherPhone, clip.file.id)).toEqual(bytes);
  });

  it('keeps the later edit when the earlier one is replayed last', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    const backup = await createBackup(server);
    await editTitle(phone, entryId, 'Earlier');
    await editTitle(otherPhone, entryId, 'Later');

    await restoreBackup(server, backup);
    await signInAgain(otherPhone, phone);

    expect(await getTitle(phone, entryId)).toBe('Later');
  });

  it('keeps an edit that is replayed before its entry', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    const backup = await createBackup(server);
    const entryId = await createTestEntry(phone, projectId);
    await syncInTurn(phone, otherPhone);
    await editTitle(otherPhone, entryId, 'Edited');

    await restoreBackup(server, backup);
    await signInAgain(otherPhone, phone);
    await syncInTurn(otherPhone, phone);

    expect(await getTitle(phone, entryId)).toBe('Edited');
    expect(await listRejections(otherPhone.store)).toEqual([]);
  });

  it('stops resending an edit of a lost row once its project is deleted', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    const backup = await createBackup(server);
    const crewId = await createTestCrew(otherPhone, { projectId, date: '2027-01-11' });
    await syncInTurn(otherPhone, phone);
    phone.setOffline(true);
    await updateCrew(phone.store, crewId, { peopleCount: 4 });
    await deleteProject(otherPhone.store, projectId);
    await otherPhone.syncNow();
    await restoreBackup(server, backup);
    await signInAgain(otherPhone);
    phone.setOffline(false);
    await signInAgain(phone);
    await createTestProject(otherPhone);
    phone.requests.length = 0;

    await syncInTurn(otherPhone, phone);

    expect(phone.requests.map(({ path }) => path)).not.toContain('/sync/push');
    expect(await listRejections(phone.store)).toMatchObject([
      { reason: 'project_deleted', dates: ['2027-01-11'] },
    ]);
  });

  it('drops a replayed rename of a deleted project that only a draft keeps', async () => {
    const { phone, otherPhone } = await createPhonePair(server);
    const backup = await createBackup(server);
    const projectId = await createTestProject(otherPhone);
    await syncInTurn(otherPhone, phone);
    await updateProject(phone.store, projectId, { name: 'Mill Lane' });
    await phone.syncNow();
    await deleteProject(otherPhone.store, projectId);
    await otherPhone.syncNow();
    await restoreBackup(server, backup);
    await signInAgain(phone);
    await phone.store.write((transaction) => updateDraft(transaction, projectId, () => ({})));

    await signInAgain(otherPhone);
    await phone.syncNow();

    expect(await listRejections(phone.store)).toMatchObject([{ hasDraft: true, remedies: [] }]);
  });

  it('keeps an entry deleted when the deleting phone never returns', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    const backup = await createBackup(server);
    await deleteEntry(otherPhone.store, entryId);
    await syncInTurn(otherPhone, phone);

    await restoreBackup(server, backup);
    await signInAgain(phone);

    expect(await listEntryRows(phone)).toEqual([]);
  });

  it('replays a deletion past a rejected edit of the same entry', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server);
    const backup = await createBackup(server);
    await deleteEntry(otherPhone.store, entryId);
    await otherPhone.syncNow();
    await editTitle(phone, entryId, 'Too late');

    await restoreBackup(server, backup);
    await signInAgain(phone);

    expect(await listRejections(phone.store)).toMatchObject([{ entries: [{ id: entryId }] }]);
  });
});

describe('the log of acknowledged mutations', () => {
  it('drops the content of a deleted entry', async () => {
    const { phone, otherPhone, entryId } = await createPhonePair(server, { title: 'Confidential' });

    await deleteEntry(otherPhone.store, entryId);
    await syncInTurn(otherPhone, phone);

    expect(await readLog(phone)).not.toContain('Confidential');
  });

  it('ignores a device clock that jumps ahead', async () => {
    const { phone, entryId } = await createPhonePair(server, { title: 'Oldest' });

    phone.clock.setTime('2040-01-01T00:00:00.000Z');
    await editTitle(phone, entryId, 'Newest');

    expect(await readLog(phone)).toContain('Oldest');
  });

  it('drops what is more than 30 days old on the server', async () => {
    const { phone, entryId } = await createPhonePair(server, { title: 'Oldest' });
    server.advanceTime(2 * millisecondsInDay);
    await editTitle(phone, entryId, 'Recent');

    server.advanceTime(29 * millisecondsInDay);
    await editTitle(phone, entryId, 'Newest');

    expect(await readLog(phone)).not.toContain('Oldest');
    expect(await readLog(phone)).toContain('Recent');
  });
});
