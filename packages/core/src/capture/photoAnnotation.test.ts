import { expect, it, vi } from 'vitest';

import { createTestJpeg } from '../../test/factories';
import { openTestCapture } from '../../test/testCapture';
import { getEntry } from '../entries/entries';
import { removeEntryPhoto } from '../entries/entryPhotos';
import { getAnnotatablePhoto } from './photoAnnotation';

const annotation = { crop: { x: 8, y: 8, width: 32, height: 24 }, shapes: [] };

async function openDraftWithPhoto() {
  const phone = await openTestCapture();
  const pickedPhotos = [await phone.createPickedPhoto()];
  const [photoId] = (await phone.capture.addPhotos(phone.projectId, pickedPhotos)).photoIds;

  async function annotatePhoto() {
    const { uri } = await phone.createPickedPhoto({ bytes: await createTestJpeg(annotation.crop) });
    await phone.capture.annotatePhoto(photoId, {
      annotation,
      image: { uri, width: 32, height: 24 },
    });
  }
  return { ...phone, photoId, annotatePhoto };
}

it('stores the shapes so that the annotation can be reopened', async () => {
  const phone = await openDraftWithPhoto();

  await phone.annotatePhoto();
  await phone.saveEntry();

  expect(await getAnnotatablePhoto(phone.store, phone.photoId)).toMatchObject({ annotation });
});

it('keeps only the original and the latest version of a draft photo', async () => {
  const phone = await openDraftWithPhoto();

  await phone.annotatePhoto();
  await phone.annotatePhoto();

  const [{ original, annotated, copies }] = (await phone.getDraft()).photos;
  const expectedNames = [original, annotated, copies.print, copies.thumbnail].map(
    ({ id }) => `${id}.jpg`,
  );
  expect((await phone.listFileNames()).sort()).toEqual(expectedNames.sort());
});

it('deletes no file when a saved photo is annotated', async () => {
  const phone = await openDraftWithPhoto();
  const entry = await phone.saveEntry();
  const previousNames = await phone.listFileNames();

  await phone.annotatePhoto();

  const [photo] = (await getEntry(phone.store, entry.id)).photos;
  const newNames = [photo.annotatedFileId, photo.printFileId, photo.thumbnailFileId].map(
    (id) => `${id}.jpg`,
  );
  expect((await phone.listFileNames()).sort()).toEqual([...previousNames, ...newNames].sort());
});

it('leaves no file of an annotation whose photo is removed while it is being saved', async () => {
  const phone = await openDraftWithPhoto();
  await phone.recordClip(2);
  const entry = await phone.saveEntry();
  const { resize } = phone.imageProcessor;
  vi.spyOn(phone.imageProcessor, 'resize').mockImplementationOnce(async (...parameters) => {
    const copy = await resize(...parameters);
    await removeEntryPhoto(phone.store, entry.id, phone.photoId);
    return copy;
  });

  await expect(phone.annotatePhoto()).rejects.toThrow();

  expect(await phone.listFileNames()).toEqual([expect.stringContaining(entry.clips[0].fileId)]);
});

it('returns to the original when the annotation is removed', async () => {
  const phone = await openDraftWithPhoto();
  await phone.annotatePhoto();

  await phone.capture.annotatePhoto(phone.photoId, null);

  expect((await phone.saveEntry()).photos).toMatchObject([
    { annotation: null, annotatedFileId: null },
  ]);
});
