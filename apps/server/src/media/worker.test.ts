import { addDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';

import { buildMutation } from '../../test/mutations';
import { applyMutations, pushRecording, uploadChunk, uploadRecording } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { listStoredFiles, waitForAssertion } from '../../test/uploads';
import { removeDeletedFiles } from './fileRemoval';
import { runCleanup } from './worker';

const server = useTestServer();
let account;

beforeEach(async () => {
  account = await server.createAccount();
});

async function startUpload() {
  const recording = await pushRecording(account);
  await uploadChunk(account, recording.file, recording.bytes.subarray(0, 10));
  return recording;
}

describe('file removal', () => {
  function removeFilesOf(deletedRow) {
    const { db, mediaDirectory } = server.context;
    const job = { userId: account.user.id, deletedRows: [deletedRow], photoFilePaths: [] };
    return removeDeletedFiles(db, mediaDirectory, job);
  }

  it("removes a deleted project's files and no others", async () => {
    const { project } = await uploadRecording(account);
    const { file: keptFile } = await uploadRecording(account);

    await applyMutations(account, [buildMutation('deleteProject', project.rowId)]);

    await waitForAssertion(async () => {
      expect(await listStoredFiles(server, account)).toEqual([`${keptFile.rowId}.m4a`]);
    });
  });

  it("removes a deleted entry's unfinished upload and no other", async () => {
    const { entry } = await startUpload();
    const { file: keptFile } = await startUpload();

    await applyMutations(account, [buildMutation('deleteEntry', entry.rowId)]);

    await waitForAssertion(async () => {
      expect(await listStoredFiles(server, account)).toEqual([
        expect.stringContaining(keptFile.rowId),
      ]);
    });
  });

  it('finds the files of an entry whose project is unknown', async () => {
    const { entry } = await uploadRecording(account);

    await removeFilesOf({ tableName: 'entries', id: entry.rowId, projectId: null });

    expect(await listStoredFiles(server, account)).toEqual([]);
  });
});

describe('the daily clean-up', () => {
  function runCleanupAfterDays(dayCount) {
    return runCleanup({ ...server.context, getTime: () => addDays(new Date(), dayCount) });
  }

  it('removes an upload that was abandoned a week ago, and no finished file', async () => {
    await startUpload();
    const { file } = await uploadRecording(account);

    await runCleanupAfterDays(8);

    expect(await listStoredFiles(server, account)).toEqual([`${file.rowId}.m4a`]);
  });

  it('keeps a more recent upload', async () => {
    const { file } = await startUpload();

    await runCleanupAfterDays(6);

    expect(await listStoredFiles(server, account)).toEqual([expect.stringContaining(file.rowId)]);
  });
});
