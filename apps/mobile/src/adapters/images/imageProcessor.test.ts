import { createTestJpeg } from '@sitelog/core/test/factories';
import sharp from 'sharp';

import { createCacheFile, createContainer, File } from '../../../test/libraries/expoFileSystem';
import { nativeObjects } from '../../../test/libraries/expoImageManipulator';
import { imageProcessor } from './imageProcessor';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test/libraries/expoImageManipulator'),
);

beforeEach(() => {
  createContainer();
  Object.assign(nativeObjects, { liveCount: 0, peakCount: 0 });
});

async function createPhoto() {
  return createCacheFile('photo.jpg', await createTestJpeg({ width: 64, height: 48 })).uri;
}

it('returns the size of a photo', async () => {
  expect(await imageProcessor.getSize(await createPhoto())).toEqual({ width: 64, height: 48 });
});

it('writes a JPEG of exactly the requested size', async () => {
  const size = { width: 20, height: 16 };

  const { uri } = await imageProcessor.resize(await createPhoto(), size, 0.8);

  expect(await sharp(new File(uri).path).metadata()).toMatchObject({ format: 'jpeg', ...size });
});

it('holds one context and one bitmap at a time', async () => {
  const uri = await createPhoto();

  await Promise.all([uri, uri, uri].map(imageProcessor.getSize));

  expect(nativeObjects).toEqual({ liveCount: 0, peakCount: 2 });
});

it('rejects a file that is not an image, and releases its context', async () => {
  const { uri } = createCacheFile('note.jpg', 'text');

  await expect(imageProcessor.getSize(uri)).rejects.toThrow('unsupported image format');

  expect(nativeObjects.liveCount).toBe(0);
});
