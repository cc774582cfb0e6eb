import { createTestJpeg } from '@sitelog/core/test/factories';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import sharp from 'sharp';

import { createCacheFile, createContainer, File } from '../../../test/libraries/expoFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test/libraries/expoImageManipulator'),
);
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const JPEG_ASSET = { uri: 'file:///cache/a.jpg', mimeType: 'image/jpeg' };

beforeEach(() => {
  createContainer();
  jest.resetAllMocks();
});

/** Like the library, it returns EXIF data only on request, and reads a limit of 0 as none. */
function answerWith(launchPicker, ...assets) {
  launchPicker.mockImplementation(async ({ exif, selectionLimit }) => ({
    canceled: false,
    assets: assets
      .slice(0, selectionLimit || undefined)
      .map((asset) => ({ ...asset, exif: exif ? { ...asset.exif } : null })),
  }));
}

it("passes on the camera's JPEG as a photo taken now", async () => {
  answerWith(launchCameraAsync, JPEG_ASSET);

  const photos = await photoPicker.takePhoto();

  expect(photos).toEqual([{ uri: JPEG_ASSET.uri, isImported: false, takenAt: null }]);
});

it('returns no photos when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

it.each([0, 2])('picks at most %i photos', async (maxCount) => {
  answerWith(launchImageLibraryAsync, JPEG_ASSET, JPEG_ASSET, JPEG_ASSET);

  expect(await photoPicker.pickPhotos(maxCount)).toHaveLength(maxCount);
});

it("keeps a logo's transparent pixels", async () => {
  const create = { width: 40, height: 20, channels: 4, background: '#00000000' };
  const { uri } = createCacheFile('logo.png', await sharp({ create }).png().toBuffer());
  answerWith(launchImageLibraryAsync, { uri, mimeType: 'image/png' });

  const logo = await (await photoPicker.pickLogo()).encodePng({ width: 20, height: 10 });

  const png = Buffer.from(logo.replace('data:image/png;base64,', ''), 'base64');
  expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 20, height: 10 });
  expect((await sharp(png).stats()).isOpaque).toBe(false);
});

it('converts another format to JPEG', async () => {
  const png = await sharp(await createTestJpeg())
    .png()
    .toBuffer();
  const { uri } = createCacheFile('a.png', png);
  answerWith(launchImageLibraryAsync, { uri, mimeType: 'image/png' });

  const [photo] = await photoPicker.pickPhotos(1);

  expect(await sharp(new File(photo.uri).path).metadata()).toMatchObject({ format: 'jpeg' });
});

it.each([
  ['its own offset', '2026:03:04 14:30:05', '+02:00', '2026-03-04T12:30:05.000Z'],
  ["the phone's zone", '2026:03:04 14:30:05', undefined, new Date(2026, 2, 4, 14, 30, 5).toJSON()],
  ['an unset camera clock', '0000:00:00 00:00:00', undefined, null],
  ['an impossible month', '2026:13:04 14:30:05', undefined, null],
  ['no time', undefined, undefined, null],
])(
  'dates a library photo with %s',
  async (_name, DateTimeOriginal, OffsetTimeOriginal, takenAt) => {
    const exif = { DateTimeOriginal, OffsetTimeOriginal };
    answerWith(launchImageLibraryAsync, { ...JPEG_ASSET, exif });

    expect(await photoPicker.pickPhotos(1)).toMatchObject([{ isImported: true, takenAt }]);
  },
);

it.each([
  ['camera', null, false],
  ['library', {}, true],
])('recovers a %s photo after Android destroyed the app', async (_source, exif, isImported) => {
  getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [{ ...JPEG_ASSET, exif }] });

  expect(await photoPicker.takePendingPhotos()).toMatchObject([{ isImported }]);
});

it('has no pending photos after an ordinary launch', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.takePendingPhotos()).toEqual([]);
});
