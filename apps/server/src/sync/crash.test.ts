import { randomBytes } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { buildEntry, buildMutation, buildProject } from '../../test/mutations';
import { startServerProcess } from '../../test/serverProcess';
import { authorizeRequests } from '../../test/signIn';
import {
  applyMutations,
  getUploadStatus,
  pullRows,
  pushRecording,
  uploadChunk,
  uploadRecording,
} from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { listStoredFiles, startStalledUpload, waitForAssertion } from '../../test/uploads';

// `account` talks to a server that survives. `remoteAccount` talks to the process that is killed.
const server = useTestServer();
let serverProcess, account, remoteAccount;

beforeEach(async () => {
  serverProcess = await startServerProcess(server);
  account = await server.createAccount();
  const sendRequest = authorizeRequests(serverProcess.sendRequest, account.session.sessionToken);
  remoteAccount = { ...account, sendRequest };
  return serverProcess.kill;
});

/** Starts a request, and kills the process while that request's transaction waits to write. */
async function killBeforeWrite(tableName, sendRequest) {
  const client = await server.context.db.$client.connect();
  await client.query(`begin; lock table ${tableName} in share mode`);
  const request = sendRequest().catch((error) => error);
  await waitForAssertion(async () => {
    const { rowCount } = await client.query(
      `select from pg_locks where relation = $1::regclass and not granted
       and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    );
    expect(rowCount).toBe(1);
  });
  await serverProcess.kill();
  await client.query('rollback');
  client.release();
  return request;
}

async function pullEntryIds() {
  return (await pullRows(account)).entries.map(({ id }) => id).sort();
}

it('keeps acknowledged rows, and none of the batch in progress, after SIGKILL', async () => {
  const project = buildProject();
  const [acknowledged, interrupted] = [buildEntry(project), buildEntry(project)];
  await applyMutations(remoteAccount, [project, acknowledged]);

  await killBeforeWrite('users', () => applyMutations(remoteAccount, [interrupted]));

  expect(await pullEntryIds()).toEqual([acknowledged.rowId]);
  await applyMutations(account, [interrupted]);
  expect(await pullEntryIds()).toEqual([acknowledged.rowId, interrupted.rowId].sort());
});

it('keeps acknowledged files and resumes an upload after SIGKILL', async () => {
  const acknowledged = await uploadRecording(remoteAccount);
  const interrupted = await pushRecording(remoteAccount, randomBytes(300_000));
  await startStalledUpload(serverProcess.url, remoteAccount, interrupted, 123_456);

  await serverProcess.kill();
  await uploadChunk(account, interrupted.file, interrupted.bytes.subarray(123_456), 123_456);

  for (const { mediaPath, bytes } of [acknowledged, interrupted]) {
    expect(bytes.equals((await account.sendRequest('GET', mediaPath)).body)).toBe(true);
  }
});

it('finishes an upload after SIGKILL between its rename and its commit', async () => {
  const { file, bytes, mediaPath } = await pushRecording(remoteAccount);
  await killBeforeWrite('storage_usage', () => uploadChunk(remoteAccount, file, bytes));

  const { uploadedBytes } = await getUploadStatus(account, file);
  await uploadChunk(account, file, bytes.subarray(uploadedBytes), uploadedBytes);

  expect((await account.sendRequest('GET', mediaPath)).body).toEqual(bytes);
});

it("removes an entry's files after SIGKILL follows its deletion", async () => {
  const { entry } = await uploadRecording(remoteAccount);
  await applyMutations(remoteAccount, [buildMutation('deleteEntry', entry.rowId)]);

  await serverProcess.kill();

  await waitForAssertion(async () => expect(await listStoredFiles(server, account)).toEqual([]));
});
