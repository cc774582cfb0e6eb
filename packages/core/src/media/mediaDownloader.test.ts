import { randomBytes } from 'node:crypto';

import { API_HEADER_NAME } from '@sitelog/protocol';
import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it, vi } from 'vitest';

import { getProjectStorage, setProjectKept } from '.';
import { createTestClip, createTestEntry } from '../../test/factories';
import {
  createNetworkError,
  createPhonePair,
  createPhoneWithProject,
  createSyncPhone,
  listStoredFileNames,
  readMediaFile,
  syncInTurn,
  waitUntil,
} from '../../test/syncFixtures';
import { ApiError } from '../api/apiError';
import { deleteEntry } from '../entries';

const server = useTestServer({ runsWorkers: false });

/** Returns a phone that has the row of a file, and not its bytes. */
async function createRemoteFile(sizeBytes = 2000) {
  const { phone: sourcePhone, projectId } = await createPhoneWithProject(server);
  const bytes = randomBytes(sizeBytes);
  const clip = await createTestClip(sourcePhone, { bytes });
  const entryId = await createTestEntry(sourcePhone, projectId, { clips: [clip] });
  await sourcePhone.syncNow();
  const phone = await createSyncPhone(server, { email: sourcePhone.email });
  phone.requests.length = 0;
  return { phone, entryId, fileId: clip.file.id, bytes };
}

describe('ensureLocalFile', () => {
  it('downloads a file once, however often it is asked for', async () => {
    const { phone, fileId, bytes } = await createRemoteFile();

    await Promise.all([readMediaFile(phone, fileId), readMediaFile(phone, fileId)]);

    expect(await readMediaFile(phone, fileId)).toEqual(bytes);
    expect(phone.requests).toHaveLength(1);
  });

  it('continues an interrupted download', async () => {
    const { phone, fileId, bytes } = await createRemoteFile(150_000);
    phone.interceptRequests(() =>
      phone.requests.length === 2 ? Promise.reject(createNetworkError()) : undefined,
    );
    await expect(readMediaFile(phone, fileId)).rejects.toThrow(ApiError);

    const downloaded = await readMediaFile(phone, fileId);

    expect(downloaded.equals(bytes)).toBe(true);
    expect(phone.requests[2].headers.range).toBe('bytes=131072-149999');
  });

  it('keeps nothing of a file whose checksum is wrong', async () => {
    const { phone, fileId } = await createRemoteFile();
    phone.interceptRequests(
      () => new Response(randomBytes(2000), { headers: { [API_HEADER_NAME]: '1' } }),
    );

    await expect(readMediaFile(phone, fileId)).rejects.toThrow(ApiError);

    expect(await listStoredFileNames(phone)).toEqual([]);
  });

  it('keeps nothing of a file whose entry is deleted during the download', async () => {
    const { phone, entryId, fileId } = await createRemoteFile();
    phone.interceptRequests(async ({ path }, sendRequest) => {
      const response = await sendRequest();
      if (!path.startsWith('/media')) return response;
      await deleteEntry(phone.store, entryId);
      await phone.syncNow();
      return response;
    });

    await phone.account.media.ensureLocalFile(fileId);
    await phone.syncNow();

    expect(await listStoredFileNames(phone)).toEqual([]);
  });
});

describe('Keep on this phone', () => {
  it('is off until it is asked for', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);

    expect(await getProjectStorage(otherPhone, projectId)).toEqual({
      isKept: false,
      totalBytes: 2000,
      localBytes: 0,
      missingFileCount: 1,
      isOutOfSpace: false,
    });
  });

  it("downloads the project's files", async () => {
    const { otherPhone, projectId } = await createPhonePair(server);

    await setProjectKept(otherPhone.store, projectId, true);
    await waitUntil(
      async () => (await getProjectStorage(otherPhone, projectId)).localBytes === 2000,
    );

    expect(await listStoredFileNames(otherPhone)).toHaveLength(1);
  });

  it('downloads what another phone adds later', async () => {
    const { phone, otherPhone, projectId } = await createPhonePair(server);
    await setProjectKept(otherPhone.store, projectId, true);

    await createTestEntry(phone, projectId);
    await syncInTurn(phone, otherPhone);

    expect(await listStoredFileNames(otherPhone)).toHaveLength(2);
  });

  it('pauses when the phone is nearly full', async () => {
    const { otherPhone, projectId } = await createPhonePair(server);
    vi.spyOn(otherPhone.files, 'getAvailableBytes').mockResolvedValue(100e6);

    await setProjectKept(otherPhone.store, projectId, true);
    await otherPhone.syncNow();

    expect(await getProjectStorage(otherPhone, projectId)).toMatchObject({
      localBytes: 0,
      isOutOfSpace: true,
    });
  });
});

it('finishes deleting files after the app was closed half-way', async () => {
  const { phone, entryId } = await createPhonePair(server);
  vi.spyOn(phone.files, 'deleteFile').mockRejectedValue(new Error('process ended'));
  await deleteEntry(phone.store, entryId);
  await phone.syncNow();

  await phone.restart();
  phone.reportedErrors.length = 0;
  await phone.syncNow();

  expect(await listStoredFileNames(phone)).toEqual([]);
});
