import type { PickedPhoto } from '@sitelog/core';
import { writeTemporaryFile } from '@sitelog/core/dev/temporaryFiles';
import { createTestJpeg } from '@sitelog/core/test/factories';
import { createLogoSource } from '@sitelog/core/test/logoSource';

import type { Permissions } from '../../src/services';

interface PhotoOptions {
  width?: number;
  height?: number;
  color?: string;
  /** The file's content, in place of a plain JPEG of `width`, `height` and `color`. */
  bytes?: Uint8Array;
  takenAt?: string;
}

/** Each picker returns the photos that were queued for it. With none, the user cancels. */
export function createFakePhotoPicker(temporaryDirectory: string, permissions: Permissions) {
  const cameraQueue: PhotoOptions[] = [];
  const libraryQueue: PhotoOptions[] = [];
  const pendingQueue: PhotoOptions[] = [];

  function createPhotos(queuedPhotos: PhotoOptions[], isImported: boolean): Promise<PickedPhoto[]> {
    return Promise.all(
      queuedPhotos.map(async ({ bytes, takenAt = null, ...image }) => {
        const jpeg = bytes ?? (await createTestJpeg(image));
        const uri = await writeTemporaryFile(temporaryDirectory, 'jpg', jpeg);
        return { uri, isImported, takenAt: isImported ? takenAt : null };
      }),
    );
  }

  return {
    queueCameraPhoto: (photo: PhotoOptions = {}) => void cameraQueue.push(photo),
    queueLibraryPhoto: (photo: PhotoOptions = {}) => void libraryQueue.push(photo),
    /** Queues a photo that was taken while Android had destroyed the app. */
    queuePendingPhoto: (photo: PhotoOptions = {}) => void pendingQueue.push(photo),

    takePhoto: jest.fn(async () => {
      const status = await permissions.getStatus('camera');
      if (status !== 'granted') throw new Error(`camera permission is ${status}`);
      return createPhotos(cameraQueue.splice(0, 1), false);
    }),
    pickPhotos: jest.fn(async (maxCount: number) => {
      if (maxCount < 1) throw new Error(`maxCount ${maxCount} would lift the selection limit`);
      return createPhotos(libraryQueue.splice(0).slice(0, maxCount), true);
    }),
    pickLogo: jest.fn(async () => {
      const [photo] = libraryQueue.splice(0);
      return photo ? createLogoSource(photo.bytes ?? (await createTestJpeg(photo))) : null;
    }),
    takePendingPhotos: () => createPhotos(pendingQueue.splice(0), false),
  };
}
