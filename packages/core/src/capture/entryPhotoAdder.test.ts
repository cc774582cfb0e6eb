import { describe, expect, it, vi } from 'vitest';

import { createTestEntry, createTestPhoto } from '../../test/factories';
import { openTestCapture, pollValue } from '../../test/testCapture';
import { deleteEntry, getEntry } from '../entries';
import { listUnfinishedPhotos } from './entryPhotoList';

const neverSettle = () => new Promise(() => undefined);

async function saveEntry(photoCount = 0) {
  const phone = await openTestCapture();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => createTestPhoto(phone)),
  );
  const entryId = await createTestEntry(phone, phone.projectId, { photos });
  const takePhoto = async (values?) => [await phone.createPickedPhoto(values)];
  return {
    ...phone,
    entryId,
    takePhoto,
    addPhoto: (values?) => phone.capture.entryPhotos.pickPhotos(entryId, () => takePhoto(values)),
    getPhotos: async () => (await getEntry(phone.store, entryId)).photos,
    getUnfinishedPhotos: () => listUnfinishedPhotos(phone.store, entryId),
  };
}

it('keeps the time of a library photo, and records when it was added', async () => {
  const phone = await saveEntry();
  const takenAt = '2026-12-24T08:00:00.000Z';

  await phone.addPhoto({ isImported: true, takenAt });

  const addedAt = new Date(phone.clock.getTimeMs()).toISOString();
  expect(await phone.getPhotos()).toMatchObject([{ takenAt, addedAt }]);
});

it('counts the saved photos towards the limit', async () => {
  const phone = await saveEntry(19);
  const photos = [...(await phone.takePhoto()), ...(await phone.takePhoto())];

  const added = await phone.capture.entryPhotos.pickPhotos(phone.entryId, async () => photos);

  expect(added).toMatchObject({
    photoIds: [expect.any(String)],
    errors: [{ code: 'photo_limit_reached' }],
  });
});

it('leaves no file behind when the entry is deleted meanwhile', async () => {
  const phone = await saveEntry();

  await phone.capture.entryPhotos.pickPhotos(phone.entryId, async () => {
    await deleteEntry(phone.store, phone.entryId);
    return phone.takePhoto();
  });

  expect(await phone.listFileNames()).toEqual([]);
});

describe('a camera photo whose copies do not fit on the disk', () => {
  async function failToAddPhoto() {
    const phone = await saveEntry();
    vi.spyOn(phone.imageProcessor, 'resize').mockRejectedValueOnce(new Error('ENOSPC'));
    await phone.addPhoto();
    return phone;
  }

  it('is added by the next try', async () => {
    const phone = await failToAddPhoto();

    await phone.capture.entryPhotos.finishPhotos(phone.entryId);

    expect(await phone.getPhotos()).toHaveLength(1);
  });

  it('is deleted when the user discards it', async () => {
    const phone = await failToAddPhoto();

    await phone.capture.entryPhotos.discardUnfinishedPhotos(phone.entryId);

    expect(await phone.listFileNames()).toEqual([expect.stringMatching(/m4a$/)]);
  });
});

describe('recovery', () => {
  it('adds the photo after the process is killed while its copies are made', async () => {
    const phone = await saveEntry();
    const imageProcessor = { ...phone.imageProcessor, resize: neverSettle };
    const killed = await phone.launch({ imageProcessor });
    void killed.capture.entryPhotos.pickPhotos(phone.entryId, phone.takePhoto);
    await pollValue(phone.getUnfinishedPhotos).toHaveLength(1);

    await phone.launch();

    expect(await phone.getPhotos()).toHaveLength(1);
  });

  it('adds the photo after Android destroys the app behind the camera', async () => {
    const phone = await saveEntry();
    void phone.capture.entryPhotos.pickPhotos(phone.entryId, neverSettle);
    const { capture } = await phone.launch();

    await capture.entryPhotos.resumePickPhotos(phone.takePhoto);

    expect(await phone.getPhotos()).toHaveLength(1);
  });

  it('resumes nothing after the camera returned normally', async () => {
    const phone = await saveEntry();
    await phone.capture.entryPhotos.pickPhotos(phone.entryId, async () => []);
    const { capture } = await phone.launch();

    expect(await capture.entryPhotos.resumePickPhotos(phone.takePhoto)).toBeNull();
  });
});
