import { getFileName, MAX_PHOTO_FILE_BYTES } from '@sitelog/protocol';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';

import { createTestJpeg } from '../../test/factories';
import { openTestCapture, pollValue } from '../../test/testCapture';

async function addPhoto(phone, values) {
  return phone.capture.addPhotos(phone.projectId, [await phone.createPickedPhoto(values)]);
}

/** The flip, flop and rotation that an upright image has in a file of each EXIF orientation. */
const STORED_TRANSFORMS = {
  1: (image) => image,
  2: (image) => image.flop(),
  3: (image) => image.rotate(180),
  4: (image) => image.flip(),
  5: (image) => image.flop().rotate(270),
  6: (image) => image.rotate(270),
  7: (image) => image.flop().rotate(90),
  8: (image) => image.rotate(90),
};

/** Returns a photo that is 80 by 40 when upright, and white only in its top left corner. */
async function createOrientedJpeg(orientation) {
  const corner = await createTestJpeg({ width: 20, height: 20, color: '#fff' });
  const upright = await sharp(await createTestJpeg({ width: 80, height: 40, color: '#000' }))
    .composite([{ input: corner, left: 0, top: 0 }])
    .toBuffer();
  return STORED_TRANSFORMS[orientation](sharp(upright)).withMetadata({ orientation }).toBuffer();
}

describe('adding photos', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'makes upright copies of EXIF orientation %i',
    async (orientation) => {
      const phone = await openTestCapture();

      await addPhoto(phone, { bytes: await createOrientedJpeg(orientation) });

      const [photo] = (await phone.getDraft()).photos;
      expect(photo).toMatchObject({ width: 80, height: 40 });
      for (const copy of [photo.copies.thumbnail, photo.copies.print]) {
        const bytes = await phone.files.readBytes(getFileName(copy), 0, copy.sizeBytes);
        const [topLeftValue] = await sharp(bytes).raw().toBuffer();
        expect(topLeftValue).toBeGreaterThan(200);
      }
    },
  );

  it('keeps the time of a library photo and marks it as imported', async () => {
    const phone = await openTestCapture();
    const values = { isImported: true, takenAt: '2026-12-24T08:00:00.000Z' };

    await addPhoto(phone, values);

    expect((await phone.saveEntry()).photos).toMatchObject([values]);
  });

  it('refuses the 21st photo and keeps the first 20', async () => {
    const phone = await openTestCapture();
    const photos = await Promise.all(Array.from({ length: 21 }, () => phone.createPickedPhoto()));

    const { photoIds, errors } = await phone.capture.addPhotos(phone.projectId, photos);

    expect(photoIds).toHaveLength(20);
    expect(errors).toMatchObject([{ code: 'photo_limit_reached' }]);
  });

  it.each([
    ['photo_unreadable', Buffer.from('not an image')],
    ['photo_unreadable', Buffer.alloc(0)],
    ['photo_too_large', Buffer.alloc(MAX_PHOTO_FILE_BYTES + 1)],
  ])('refuses a file as %s and leaves nothing behind', async (code, bytes) => {
    const phone = await openTestCapture();

    const { errors } = await addPhoto(phone, { bytes });

    expect(errors).toMatchObject([{ code }]);
    expect(await phone.listFileNames()).toEqual([]);
  });

  it('keeps a camera photo whose copies do not fit on the disk', async () => {
    const phone = await openTestCapture();
    vi.spyOn(phone.files, 'getAvailableBytes').mockResolvedValue(0);
    vi.spyOn(phone.imageProcessor, 'resize').mockRejectedValueOnce(new Error('ENOSPC'));

    const { errors } = await addPhoto(phone);

    expect(errors).toMatchObject([{ code: 'storage_full' }]);
    expect((await phone.saveEntry()).photos).toHaveLength(1);
  });

  it('deletes the files of a removed photo', async () => {
    const phone = await openTestCapture();
    const { photoIds } = await addPhoto(phone);

    await phone.capture.removePhoto(phone.projectId, photoIds[0]);

    expect(await phone.listFileNames()).toEqual([]);
  });
});

describe('recovery', () => {
  const neverSettle = () => new Promise(() => undefined);

  it('makes the copies of a photo after the process is killed', async () => {
    const phone = await openTestCapture();
    const imageProcessor = { ...phone.imageProcessor, resize: neverSettle };
    const killed = await phone.launch({ imageProcessor });
    void killed.capture.addPhotos(phone.projectId, [await phone.createPickedPhoto()]);
    await pollValue(async () => (await phone.getDraft()).photos).toMatchObject([{ copies: null }]);

    await phone.launch();

    expect((await phone.getDraft()).photos[0].copies.thumbnail.kind).toBe('thumbnail');
  });

  it('returns the clips and the new photo after Android destroys the app behind the camera', async () => {
    const phone = await openTestCapture();
    await phone.recordClip(3);
    void phone.capture.pickPhotos(phone.projectId, neverSettle);
    const { capture } = await phone.launch();

    const projectId = await capture.resumePickPhotos(async () => [await phone.createPickedPhoto()]);

    expect(projectId).toBe(phone.projectId);
    expect(await phone.getDraft()).toMatchObject({
      clips: [{}],
      photos: [{}],
      isAwaitingPhoto: false,
    });
  });

  it('resumes nothing after the camera returned normally', async () => {
    const phone = await openTestCapture();
    await phone.capture.pickPhotos(phone.projectId, async () => []);
    const { capture } = await phone.launch();

    expect(await capture.resumePickPhotos(async () => [])).toBeNull();
  });
});
