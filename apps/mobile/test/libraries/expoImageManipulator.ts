import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { createCacheFile } from './expoFileSystem';

// expo-image-manipulator on sharp. It counts the native objects that are not yet released.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };
export const nativeObjects = { liveCount: 0, peakCount: 0 };

function createNativeObject<Members>(members: Members) {
  nativeObjects.liveCount += 1;
  nativeObjects.peakCount = Math.max(nativeObjects.peakCount, nativeObjects.liveCount);
  return { ...members, release: () => void (nativeObjects.liveCount -= 1) };
}

export const ImageManipulator = {
  manipulate(uri: string) {
    const pipeline = sharp(fileURLToPath(uri)).autoOrient();
    return createNativeObject({
      crop: ({ originX, originY, width, height }) =>
        pipeline.extract({ left: originX, top: originY, width, height }),
      resize: (size) => pipeline.resize({ ...size, fit: 'fill' }),

      async renderAsync() {
        const { data, info } = await pipeline.png().toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        return createNativeObject({
          ...size,
          async saveAsync({ format, compress = 1 }) {
            const quality = Math.round(compress * 100);
            const bytes = await sharp(data).toFormat(format, { quality }).toBuffer();
            return { ...size, uri: createCacheFile(`${randomUUID()}.${format}`, bytes).uri };
          },
        });
      },
    });
  },
};
