import type { ImageProcessor, ImageSize, TemporaryImage } from '@sitelog/core';
import type { Rectangle } from '@sitelog/protocol';
import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { deleteIfExists } from '../storage/deleteIfExists';

interface Transforms {
  crop?: Rectangle;
  size?: ImageSize;
}

// A decoded 12-megapixel photo occupies 48 MB, so the whole process decodes one at a time.
const decodingMutex = new Mutex();

/** Both platforms apply the EXIF orientation when they decode. */
function withImage<Result>(
  uri: string,
  { crop, size }: Transforms,
  work: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  return decodingMutex.runExclusive(async () => {
    const context = ImageManipulator.manipulate(uri);
    let image: ImageRef | undefined;
    try {
      if (crop) {
        context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
      }
      if (size) context.resize({ width: size.width, height: size.height });
      image = await context.renderAsync();
      return await work(image);
    } finally {
      image?.release();
      context.release();
    }
  });
}

/** Writes an upright JPEG without EXIF data to the cache directory. */
export function writeJpeg(
  sourceUri: string,
  quality: number,
  transforms: Transforms = {},
): Promise<TemporaryImage> {
  return withImage(sourceUri, transforms, async (image) => {
    const options = { format: SaveFormat.JPEG, compress: quality };
    const { uri, width, height } = await image.saveAsync(options);
    return { uri, width, height };
  });
}

/** Returns a data URI. Unlike a JPEG, which turns them black, it keeps transparent pixels. */
export function encodePng(sourceUri: string, size: ImageSize): Promise<string> {
  return withImage(sourceUri, { size }, async (image) => {
    const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    const base64 = await file.base64();
    deleteIfExists(file);
    return `data:image/png;base64,${base64}`;
  });
}

export const imageProcessor: ImageProcessor = {
  getSize: (uri) => withImage(uri, {}, async ({ width, height }) => ({ width, height })),
  resize: (uri, size, quality) => writeJpeg(uri, quality, { size }),
};
