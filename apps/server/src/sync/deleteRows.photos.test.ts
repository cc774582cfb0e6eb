import { randomBytes } from 'node:crypto';

import { MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { buildMediaFile, buildMutation, buildPhoto } from '../../test/mutations';
import {
  applyMutations,
  pullPage,
  pullRows,
  pushMutations,
  uploadFile,
  uploadRecording,
} from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { listStoredFiles, waitForAssertion } from '../../test/uploads';
import { storageUsage } from '../media/schema';

const server = useTestServer();
const bytes = randomBytes(100);
let account, recording, photo, deletePhoto;

function buildPhotoFile(kind) {
  return buildMediaFile(recording.entry, bytes, { kind, extension: 'jpg', photoId: photo.rowId });
}

beforeEach(async () => {
  account = await server.createAccount();
  recording = await uploadRecording(account);
  photo = buildPhoto(recording.entry);
  deletePhoto = buildMutation('deletePhoto', photo.rowId);
  const files = [buildPhotoFile('original'), buildPhotoFile('annotated')];
  await applyMutations(account, [photo, ...files]);
  for (const file of files) await uploadFile(account, file, bytes);
});

it('replaces a photo and its files with one tombstone', async () => {
  await applyMutations(account, [deletePhoto]);

  expect(await pullPage(account)).toMatchObject({
    rows: { photos: [], mediaFiles: [{ id: recording.file.rowId }] },
    tombstones: [{ table: 'photos', id: photo.rowId }],
  });
});

it("removes the photo's files from the disk and leaves the entry's recording", async () => {
  await applyMutations(account, [deletePhoto]);

  await waitForAssertion(async () => {
    expect(await listStoredFiles(server, account)).toEqual([`${recording.file.rowId}.m4a`]);
  });
});

it("releases the storage of the photo's files", async () => {
  await applyMutations(account, [deletePhoto]);

  const isOwnUsage = eq(storageUsage.userId, account.user.id);
  const [usage] = await server.context.db.select().from(storageUsage).where(isOwnUsage);
  expect(usage.usedBytes).toBe(recording.bytes.length);
});

it("deletes another phone's annotation that arrives just before", async () => {
  await applyMutations(account, [buildPhotoFile('annotated'), deletePhoto]);

  expect((await pullRows(account)).mediaFiles).toHaveLength(1);
});

it.each([
  ['a caption', () => buildMutation('updatePhotoCaption', photo.rowId, { caption: 'B2' })],
  ['a new file', () => buildPhotoFile('annotated')],
])('rejects %s after the photo was deleted', async (_, buildChange) => {
  await applyMutations(account, [deletePhoto]);

  expect(await pushMutations(account, [buildChange()])).toEqual(['row_deleted']);
});

it('accepts a photo in place of one that the same push deletes from a full entry', async () => {
  const otherPhotos = Array.from({ length: MAX_PHOTOS_PER_ENTRY - 1 }, () =>
    buildPhoto(recording.entry),
  );
  await applyMutations(account, otherPhotos);

  const outcomes = await pushMutations(account, [deletePhoto, buildPhoto(recording.entry)]);

  expect(outcomes).toEqual(['applied', 'applied']);
});
