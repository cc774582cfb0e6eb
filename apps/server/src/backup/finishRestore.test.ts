import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createBackup, restoreAndSignIn, restoreBackup } from '../../test/backup';
import { buildMutation, buildProject } from '../../test/mutations';
import {
  acknowledgeMutations,
  applyMutations,
  getUploadStatus,
  pullPage,
  pullRows,
  pushMutations,
  pushRecording,
  uploadFile,
  uploadRecording,
} from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { findAccount, findOrCreateAccount } from '../account/accounts';
import { deleteAccount } from '../account/deletion';
import { users } from '../account/schema';
import { finishRestore } from './finishRestore';

const server = useTestServer({ runsWorkers: false });

function signUp(email = `${randomUUID()}@example.com`) {
  return findOrCreateAccount(server.context, email, 'pl');
}

describe('phones', () => {
  it('are told that the epoch changed', async () => {
    const account = await server.createAccount();
    const { epoch } = await pullPage(account);

    const restoredAccount = await restoreAndSignIn(server, await createBackup(server), account);

    const { body } = await restoredAccount.sendRequest('GET', `/sync/pull?epoch=${epoch}`);
    expect(body.code).toBe('epoch_changed');
  });

  it('must sign in again', async () => {
    const { session } = await server.createAccount();

    await restoreBackup(server, await createBackup(server));

    const { refreshToken } = session;
    const { body } = await server.sendRequest('POST', '/auth/refresh', { refreshToken });
    expect(body.code).toBe('refresh_refused');
  });

  it('keep the later of two updates, even when the earlier is replayed last', async () => {
    const account = await server.createAccount();
    const { entry } = await pushRecording(account);
    const backup = await createBackup(server);
    const [earlier, later] = await acknowledgeMutations(account, [
      buildMutation('updateEntry', entry.rowId, { title: 'Earlier', spokenLang: 'pl' }),
      buildMutation('updateEntry', entry.rowId, { title: 'Later' }),
    ]);
    const restoredAccount = await restoreAndSignIn(server, backup, account);

    await applyMutations(restoredAccount, [later]);
    await applyMutations(restoredAccount, [earlier]);

    const { entries } = await pullRows(restoredAccount);
    expect(entries).toMatchObject([{ title: 'Later', spokenLang: 'pl' }]);
  });

  it('put back projects from a Pro plan that the backup lacks, but add no new one', async () => {
    const account = await server.createAccount();
    const backup = await createBackup(server);
    await server.context.db.update(users).set({ plan: 'pro' });
    const projects = [buildProject(), buildProject(), buildProject()];
    const replays = await acknowledgeMutations(account, projects);
    const restoredAccount = await restoreAndSignIn(server, backup, account);

    const outcomes = await pushMutations(restoredAccount, [...replays, buildProject()]);

    expect(outcomes).toEqual(['applied', 'applied', 'applied', 'project_limit_exceeded']);
  });
});

describe('files', () => {
  it('confirms a file that was uploaded after the backup', async () => {
    const account = await server.createAccount();
    const { file, bytes, mediaPath } = await pushRecording(account);
    const backup = await createBackup(server);
    await uploadFile(account, file, bytes);

    const restoredAccount = await restoreAndSignIn(server, backup, account);

    expect((await restoredAccount.sendRequest('GET', mediaPath)).body).toEqual(bytes);
  });

  it('confirms a file when a phone replays its row', async () => {
    const account = await server.createAccount();
    const backup = await createBackup(server);
    const { mutations, bytes, mediaPath } = await uploadRecording(account);
    const replays = await acknowledgeMutations(account, mutations);
    const restoredAccount = await restoreAndSignIn(server, backup, account);

    await applyMutations(restoredAccount, replays);

    expect((await restoredAccount.sendRequest('GET', mediaPath)).body).toEqual(bytes);
  });

  it('asks again for a file that the volume has lost', async () => {
    const account = await server.createAccount();
    const { file } = await uploadRecording(account);
    const backup = await createBackup(server);
    const directory = path.join(server.context.mediaDirectory, 'users', account.user.id);
    await rm(directory, { recursive: true });

    const restoredAccount = await restoreAndSignIn(server, backup, account);

    const status = await getUploadStatus(restoredAccount, file);
    expect(status).toEqual({ uploadedBytes: 0, uploadedAt: null });
  });
});

describe('accounts', () => {
  it('gives an account that was created after the backup its id back', async () => {
    const backup = await createBackup(server);
    const user = await signUp();

    await restoreBackup(server, backup);

    expect(await findAccount(server.context.db, user.email)).toEqual(user);
  });

  it('deletes an account that was deleted after the backup, and tells its phones', async () => {
    const account = await server.createAccount();
    const backup = await createBackup(server);
    await deleteAccount(server.context, account.user.id);

    await restoreBackup(server, backup);

    const { body } = await account.sendRequest('GET', '/sync/pull');
    expect(body.code).toBe('account_deleted');
  });

  it('gives an address to the account that registered it again', async () => {
    const oldUser = await signUp();
    const backup = await createBackup(server);
    await deleteAccount(server.context, oldUser.id);
    const newUser = await signUp(oldUser.email);

    await restoreBackup(server, backup);

    expect(await findAccount(server.context.db, oldUser.email)).toEqual(newUser);
  });

  it("keeps no deleted account's address in the log", async () => {
    const [deletedUser, keptUser] = [await signUp(), await signUp()];

    await deleteAccount(server.context, deletedUser.id);

    const options = { recursive: true, withFileTypes: true };
    const entries = await readdir(server.context.accountLogDirectory, options);
    const files = entries.filter((entry) => entry.isFile());
    const contents = files.map((file) => readFile(path.join(file.parentPath, file.name), 'utf8'));
    const logText = (await Promise.all(contents)).join();
    expect(logText).toContain(keptUser.email);
    expect(logText).not.toContain(deletedUser.email);
  });
});

it('finds nothing to correct when it runs a second time', async () => {
  const backup = await createBackup(server);
  await signUp();
  await restoreBackup(server, backup);

  const summary = await finishRestore(server.context);

  expect(Object.values(summary)).toEqual([0, 0, 0, 0]);
});
