import { randomBytes } from 'node:crypto';

import { getFileName } from '@sitelog/protocol';
import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { createTestClip, createTestEntry, createTestPhoto } from '../../test/factories';
import {
  createErrorResponse,
  createNetworkError,
  createPhoneWithProject,
  getSyncState,
  listFileRows,
  waitUntil,
} from '../../test/syncFixtures';
import { updatePreferences } from '../account';
import { getWaitingList, getWaitReason, listRejections, retryRejection } from '../sync';

const server = useTestServer({ runsWorkers: false });

function interceptUploads(phone, handler) {
  phone.interceptRequests((request, sendRequest) =>
    request.method === 'PUT' ? handler(request, sendRequest) : undefined,
  );
}

async function getFirstWaitReason(phone) {
  const { entries } = await getWaitingList(phone.store);
  return entries[0] && getWaitReason(entries[0], phone.account.sync.status.getState());
}

function waitUntilSynced(phone, entryId) {
  return waitUntil(async () => (await getSyncState(phone, entryId)) === 'synced');
}

/** Blocks uploads that match `isBlocked` until the phone closes. */
function blockUploads(phone, isBlocked) {
  interceptUploads(phone, ({ path, signal }) =>
    isBlocked(path)
      ? new Promise((_resolve, reject) => signal.addEventListener('abort', reject))
      : undefined,
  );
}

async function preparePhotos(phone, projectId, photoCount) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await createTestPhoto(phone));
  return { photos, saveEntry: () => createTestEntry(phone, projectId, { photos }) };
}

it('resumes at the byte after a dropped connection and a restart', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  interceptUploads(phone, async ({ path, body }, sendRequest) => {
    if (path.endsWith('offset=0')) await sendRequest({ body: body.slice(0, 12_345) });
    throw createNetworkError();
  });
  const clip = await createTestClip(phone, { bytes: randomBytes(300_000) });
  const entryId = await createTestEntry(phone, projectId, { clips: [clip] });
  await phone.syncNow();
  phone.interceptRequests(null);
  phone.requests.length = 0;

  await phone.restart();
  await phone.syncNow();

  expect(phone.requests.find(({ method }) => method === 'PUT').path).toMatch(/offset=12345$/);
  expect(await getSyncState(phone, entryId)).toBe('synced');
});

it('does not hold a dropped connection against a file', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  interceptUploads(phone, () => Promise.reject(createNetworkError()));

  await createTestEntry(phone, projectId);
  await phone.syncNow();

  expect((await getWaitingList(phone.store)).entries).toMatchObject([{ hasFailedUpload: false }]);
});

it('does not try every file of a backlog against a full account', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  interceptUploads(phone, () => createErrorResponse('storage_limit_exceeded'));
  const clips = [];
  while (clips.length < 12) clips.push(await createTestClip(phone, { bytes: randomBytes(2000) }));

  await createTestEntry(phone, projectId, { clips });
  await phone.syncNow();

  expect(phone.requests.filter(({ method }) => method === 'PUT').length).toBeLessThan(clips.length);
});

it('reports the progress of an entry', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  blockUploads(phone, (path) => !path.endsWith('offset=0'));
  const clip = await createTestClip(phone, { bytes: randomBytes(512 * 1024) });

  await createTestEntry(phone, projectId, { clips: [clip] });
  await waitUntil(() => phone.requests.filter(({ method }) => method === 'PUT').length === 2);

  expect(await getFirstWaitReason(phone)).toEqual({ type: 'uploading', progress: 0.25 });
});

it('syncs a new clip while photos take long', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  blockUploads(phone, (path) => path.includes('.jpg'));
  await (await preparePhotos(phone, projectId, 3)).saveEntry();
  await waitUntil(() => phone.requests.filter(({ path }) => path.includes('.jpg')).length === 3);

  const entryId = await createTestEntry(phone, projectId);

  await expect(waitUntilSynced(phone, entryId)).resolves.toBe(true);
});

it('syncs a new clip while another clip takes long', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  const longClip = await createTestClip(phone);
  blockUploads(phone, (path) => path.includes('.jpg') || path.includes(longClip.file.id));
  await createTestEntry(phone, projectId, {
    clips: [longClip],
    photos: [await createTestPhoto(phone)],
  });
  await waitUntil(() => phone.requests.filter(({ method }) => method === 'PUT').length === 4);

  const entryId = await createTestEntry(phone, projectId);

  await expect(waitUntilSynced(phone, entryId)).resolves.toBe(true);
});

describe('when photo 3 of 5 fails to upload', () => {
  async function failThirdPhoto() {
    const { phone, projectId } = await createPhoneWithProject(server);
    const { photos, saveEntry } = await preparePhotos(phone, projectId, 5);
    const failingId = photos[2].original.id;
    interceptUploads(phone, ({ path }) =>
      path.includes(failingId) ? createErrorResponse('internal_error') : undefined,
    );
    const entryId = await saveEntry();
    await phone.syncNow();
    return { phone, entryId, failingId };
  }

  it('uploads the rest', async () => {
    const { phone, failingId } = await failThirdPhoto();

    const waitingFiles = (await listFileRows(phone)).filter((file) => !file.uploadedAt);
    expect(waitingFiles).toMatchObject([{ id: failingId }]);
  });

  it('does not show the entry as synced', async () => {
    const { phone, entryId } = await failThirdPhoto();

    expect(await getSyncState(phone, entryId)).toBe('uploading');
  });

  it('gives the server as the reason for waiting', async () => {
    const { phone } = await failThirdPhoto();

    expect(await getFirstWaitReason(phone)).toEqual({ type: 'serverFailing' });
  });

  it('tries again after a delay', async () => {
    const { phone, entryId } = await failThirdPhoto();

    phone.interceptRequests(null);
    phone.clock.advanceTime(60_000);

    await expect(waitUntilSynced(phone, entryId)).resolves.toBe(true);
  });
});

describe('photos on Wi-Fi only', () => {
  async function saveOnCellular() {
    const { phone, projectId } = await createPhoneWithProject(server);
    await updatePreferences(phone.store, { uploadsPhotosOnWifiOnly: true });
    phone.network.setState({ isMetered: true });
    const entryId = await (await preparePhotos(phone, projectId, 1)).saveEntry();
    await phone.syncNow();
    return { phone, entryId };
  }

  it('uploads only the audio on a metered connection', async () => {
    const { phone } = await saveOnCellular();

    const uploadedFiles = (await listFileRows(phone)).filter((file) => file.uploadedAt);
    expect(uploadedFiles).toMatchObject([{ kind: 'audio' }]);
    expect(await getFirstWaitReason(phone)).toEqual({ type: 'wifiHold' });
  });

  it.each([
    ['on Wi-Fi', (phone) => phone.network.setState({ isMetered: false })],
    [
      'when the setting is turned off',
      (phone) => updatePreferences(phone.store, { uploadsPhotosOnWifiOnly: false }),
    ],
  ])('uploads the photos %s', async (_name, liftHold) => {
    const { phone, entryId } = await saveOnCellular();

    await liftHold(phone);

    await expect(waitUntilSynced(phone, entryId)).resolves.toBe(true);
  });
});

describe('an upload that the server refuses', () => {
  async function refuseUpload(code) {
    const { phone, projectId } = await createPhoneWithProject(server);
    interceptUploads(phone, () => createErrorResponse(code));
    const entryId = await createTestEntry(phone, projectId);
    await phone.syncNow();
    return { phone, entryId };
  }

  it.each(['session_expired', 'forbidden'])(
    'is an error after one refresh for %s',
    async (code) => {
      const { phone, entryId } = await refuseUpload(code);

      expect(phone.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
      expect(await getSyncState(phone, entryId)).toBe('error');
    },
  );

  it('can be retried', async () => {
    const { phone, entryId } = await refuseUpload('forbidden');
    phone.interceptRequests(null);

    await retryRejection(phone.store, entryId);
    await phone.syncNow();

    expect(await getSyncState(phone, entryId)).toBe('synced');
  });

  it('names the storage limit', async () => {
    const { phone } = await refuseUpload('storage_limit_exceeded');

    expect(await getFirstWaitReason(phone)).toEqual({ type: 'storageLimit' });
  });
});

it.each([
  ['missing', async () => undefined],
  ['corrupt', (files, fileName) => files.appendBytes(fileName, randomBytes(2000))],
])('reports a file that is %s on the phone', async (_name, replaceFile) => {
  const { phone, projectId } = await createPhoneWithProject(server);
  const clip = await createTestClip(phone);
  await phone.files.deleteFile(getFileName(clip.file));
  await replaceFile(phone.files, getFileName(clip.file));

  const entryId = await createTestEntry(phone, projectId, { clips: [clip] });
  await phone.syncNow();

  expect(await listRejections(phone.store)).toMatchObject([
    { id: entryId, reason: 'file_damaged' },
  ]);
});
