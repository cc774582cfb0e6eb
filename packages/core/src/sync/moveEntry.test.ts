import { createBackup, restoreBackup } from '@sitelog/server/test/backup';
import { useTestServer } from '@sitelog/server/test/testServer';
import { expect, it } from 'vitest';

import { IncompleteEntryError, moveEntry, UploadingEntryError } from '.';
import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import {
  createNetworkError,
  createPhonePair,
  failPushesContaining,
  listEntryRows,
  readMediaFile,
  syncInTurn,
  syncRepeatedly,
} from '../../test/syncFixtures';
import { acknowledgedMutations, transcriptionJobs, transcripts } from '../database/schema';
import { getEntry, updateEntryDetails } from '../entries';
import { appendPhoto } from '../entries/entryPhotos';
import { editTranscript } from '../transcription';
import { applyChange } from './applyChange';

const server = useTestServer({ runsWorkers: false });

/** `phone` recorded the entry, and `otherPhone` has its rows and none of its files. */
async function setUpMove(entryValues = {}) {
  const pair = await createPhonePair(server, entryValues);
  const targetId = await createTestProject(pair.phone, { name: 'Mill Lane' });
  await syncInTurn(pair.phone, pair.otherPhone);
  return { ...pair, targetId, move: (phone) => moveEntry(phone.account, pair.entryId, targetId) };
}

function dropRequests(phone, pathPrefix) {
  phone.interceptRequests(({ path }) =>
    path.startsWith(pathPrefix) ? Promise.reject(createNetworkError()) : undefined,
  );
}

/** A restore ends every session. */
async function signInAgain(phone) {
  await phone.syncNow();
  await phone.signIn(phone.email);
}

/** Commits and pushes `change`. The pull after it fails, so the cursor does not cover it. */
async function pushWithoutPull(phone, change) {
  dropRequests(phone, '/sync/pull');
  await phone.store.write((transaction) => applyChange(transaction, change));
  await phone.account.sync.syncRows();
  phone.interceptRequests(null);
}

/** Returns the phone's account, with a file store that pushes `change` while a move copies files. */
function pushDuringCopy(phone, change) {
  const { files } = phone.account;
  async function readBytes(...parameters) {
    await pushWithoutPull(phone, change);
    return files.readBytes(...parameters);
  }
  return { ...phone.account, files: { ...files, readBytes } };
}

async function readClip(phone, entryId) {
  return readMediaFile(phone, (await getEntry(phone.store, entryId)).clips[0].fileId);
}

it('leaves one entry, in the other project and with its recorded time', async () => {
  const recordedAt = '2027-01-05T11:30:00.000Z';
  const { phone, otherPhone, targetId, move } = await setUpMove({ recordedAt });

  await move(phone);
  await syncInTurn(phone, otherPhone);

  expect(await listEntryRows(otherPhone)).toMatchObject([{ projectId: targetId, recordedAt }]);
});

it('downloads the files that the moving phone lacks', async () => {
  const { phone, otherPhone, entryId, move } = await setUpMove();
  const bytes = await readClip(phone, entryId);

  const newId = await move(otherPhone);
  await syncInTurn(otherPhone, phone);

  expect(await readClip(phone, newId)).toEqual(bytes);
});

it("includes another phone's change that has not been pulled yet", async () => {
  const { phone, otherPhone, entryId, move } = await setUpMove();
  await editTranscript(otherPhone.store, entryId, 'Gap of 350 mm');
  await otherPhone.syncNow();

  const newId = await move(phone);

  expect((await getEntry(phone.store, newId)).transcript.text).toBe('Gap of 350 mm');
});

it('keeps the original when another phone changes it before the move is pushed', async () => {
  const { phone, otherPhone, entryId, move } = await setUpMove();
  dropRequests(phone, '/sync/push');
  await move(phone);
  await editTranscript(otherPhone.store, entryId, 'Gap of 350 mm');
  await otherPhone.syncNow();

  phone.interceptRequests(null);
  await syncInTurn(phone, phone);

  expect((await getEntry(phone.store, entryId)).transcript.text).toBe('Gap of 350 mm');
});

it('keeps the original when another phone changes it after a restore', async () => {
  const { phone, otherPhone, projectId, entryId, move } = await setUpMove();
  const backup = await createBackup(server);
  await createTestEntry(phone, projectId);
  await phone.syncNow();
  dropRequests(phone, '/sync/push');
  await move(phone);
  await restoreBackup(server, backup);
  await signInAgain(otherPhone);
  await editTranscript(otherPhone.store, entryId, 'Gap of 350 mm');
  await otherPhone.syncNow();

  phone.interceptRequests(null);
  await signInAgain(phone);

  expect((await getEntry(phone.store, entryId)).transcript.text).toBe('Gap of 350 mm');
});

it("keeps another phone's edit when a restore has lost the original", async () => {
  const { phone, otherPhone, projectId, targetId } = await setUpMove();
  const backup = await createBackup(server);
  const entryId = await createTestEntry(phone, projectId);
  await syncInTurn(phone, otherPhone);
  dropRequests(phone, '/sync/push');
  await moveEntry(phone.account, entryId, targetId);
  await editTranscript(otherPhone.store, entryId, 'Gap of 350 mm');
  await otherPhone.syncNow();
  await restoreBackup(server, backup);

  phone.interceptRequests(null);
  await signInAgain(phone);
  await signInAgain(otherPhone);
  await phone.syncNow();

  expect((await getEntry(phone.store, entryId)).transcript.text).toBe('Gap of 350 mm');
});

it("does not take this phone's own earlier edit for a conflict", async () => {
  const { phone, otherPhone, entryId, targetId, move } = await setUpMove();
  await editTranscript(phone.store, entryId, 'Gap of 350 mm');

  await move(phone);
  await syncInTurn(phone, otherPhone);

  expect(await listEntryRows(otherPhone)).toMatchObject([{ projectId: targetId }]);
});

it('includes a change that this phone pushes during the download', async () => {
  const { phone, otherPhone, entryId, targetId, move } = await setUpMove();
  const change = { name: 'updateEntry', rowId: entryId, values: { transcriptLang: 'pl' } };
  otherPhone.interceptRequests(({ path }) =>
    path.startsWith('/media') ? pushWithoutPull(otherPhone, change) : undefined,
  );

  await move(otherPhone);
  await syncInTurn(otherPhone, phone);

  expect(await listEntryRows(phone)).toMatchObject([{ projectId: targetId, transcriptLang: 'pl' }]);
});

it('includes a photo that another phone adds during the download', async () => {
  const { phone, otherPhone, projectId, entryId, move } = await setUpMove();
  const photo = await createTestPhoto(phone);
  otherPhone.interceptRequests(async ({ path }) => {
    if (!path.startsWith('/media')) return;
    otherPhone.interceptRequests(null);
    const entry = { id: entryId, projectId };
    await phone.store.write((transaction) => appendPhoto(transaction, entry, photo));
    await phone.syncNow();
  });

  const newId = await move(otherPhone);

  expect((await getEntry(otherPhone.store, newId)).photos).toHaveLength(1);
});

it('refuses the move when this phone pushes a change while the files are copied', async () => {
  const { phone, entryId, targetId } = await setUpMove();
  const values = { transcriptLang: 'pl' };
  const account = pushDuringCopy(phone, { name: 'updateEntry', rowId: entryId, values });

  await expect(moveEntry(account, entryId, targetId)).rejects.toThrow(IncompleteEntryError);
});

it('leaves one entry when this phone pushes its machine text during the move', async () => {
  const { phone, otherPhone, entryId, targetId } = await setUpMove();
  const [{ id: rowId }] = await phone.store.read((db) => db.select().from(transcripts));
  const values = { status: 'done', text: 'Gap of 350 mm' };
  const account = pushDuringCopy(phone, { name: 'updateTranscript', rowId, values });

  await moveEntry(account, entryId, targetId);
  await syncInTurn(phone, otherPhone);

  expect(await listEntryRows(otherPhone)).toMatchObject([{ projectId: targetId }]);
});

it("drops the original's mutations once its deletion is confirmed", async () => {
  const { phone, entryId, move } = await setUpMove();

  await move(phone);
  await phone.syncNow();

  const mutations = await phone.store.read((db) => db.select().from(acknowledgedMutations));
  expect(mutations.map((mutation) => mutation.entryId)).not.toContain(entryId);
});

it('refuses to move a synced entry without a signal', async () => {
  const { phone, move } = await setUpMove();
  phone.setOffline(true);

  await expect(move(phone)).rejects.toThrow(IncompleteEntryError);
});

it('refuses to move an entry without a signal when its push got no answer', async () => {
  const { phone, projectId, targetId } = await setUpMove();
  dropRequests(phone, '/sync/push');
  const entryId = await createTestEntry(phone, projectId);
  await phone.syncNow();
  phone.setOffline(true);

  await expect(moveEntry(phone.account, entryId, targetId)).rejects.toThrow(IncompleteEntryError);
});

it('refuses to move an entry without a signal when its push made the server fail', async () => {
  const { phone, projectId, targetId } = await setUpMove();
  failPushesContaining(phone, 'createEntry');
  const entryId = await createTestEntry(phone, projectId);
  await syncRepeatedly(phone);
  phone.setOffline(true);

  await expect(moveEntry(phone.account, entryId, targetId)).rejects.toThrow(IncompleteEntryError);
});

it('refuses to move a pushed entry whose files are still uploading', async () => {
  const { phone, projectId, targetId } = await setUpMove();
  dropRequests(phone, '/media');
  const entryId = await createTestEntry(phone, projectId);
  await phone.syncNow();

  await expect(moveEntry(phone.account, entryId, targetId)).rejects.toThrow(UploadingEntryError);
});

it('moves an entry that has never synced without a signal', async () => {
  const { phone, projectId, targetId } = await setUpMove();
  phone.setOffline(true);
  const entryId = await createTestEntry(phone, projectId);

  const newId = await moveEntry(phone.account, entryId, targetId);

  expect((await getEntry(phone.store, newId)).projectId).toBe(targetId);
});

it("replaces a damaged file with the server's copy first", async () => {
  const { phone, otherPhone, entryId, move } = await setUpMove();
  const bytes = await readClip(phone, entryId);
  const [{ fileId }] = (await getEntry(phone.store, entryId)).clips;
  await phone.files.deleteFile(`${fileId}.m4a`);

  const newId = await move(phone);
  await syncInTurn(phone, otherPhone);

  expect(await readClip(otherPhone, newId)).toEqual(bytes);
});

it("takes over another phone's pending transcription", async () => {
  const { otherPhone, move } = await setUpMove();

  const newId = await move(otherPhone);

  const jobs = await otherPhone.store.read((db) => db.select().from(transcriptionJobs));
  expect(jobs).toMatchObject([{ entryId: newId }]);
});

it("drops a defect's link to its repair in the old project", async () => {
  const { phone, projectId, entryId, move } = await setUpMove({ category: 'defect' });
  const defectClosingEntryId = await createTestEntry(phone, projectId);
  await updateEntryDetails(phone.store, entryId, { defectClosingEntryId });

  const newId = await move(phone);

  expect((await getEntry(phone.store, newId)).defectClosingEntryId).toBeNull();
});
