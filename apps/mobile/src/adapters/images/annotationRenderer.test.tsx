import { createTestJpeg } from '@sitelog/core/test/factories';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import sharp from 'sharp';

import {
  createCacheFile,
  createContainer,
  File,
  Paths,
} from '../../../test/libraries/expoFileSystem';
import { createAnnotationRenderer } from './annotationRenderer';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('../../../test/libraries/expoImageManipulator'),
);
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: (path) => jest.requireActual('node:fs').rmSync(path),
}));

const OUTPUT_SIZE = { width: 301, height: 200 };

beforeEach(() => {
  createContainer();
  // Like iOS, it returns a bare path, and an image whose size is rounded.
  captureRef.mockReset().mockImplementation(async () => {
    return createCacheFile('capture.jpg', await createTestJpeg({ width: 302, height: 201 })).path;
  });
});

async function startRender() {
  const renderer = createAnnotationRenderer();
  render(<renderer.Surface />);
  const result = renderer.render({
    imageUri: createCacheFile('original.jpg', await createTestJpeg()).uri,
    crop: { x: 4, y: 8, width: 60, height: 40 },
    outputSize: OUTPUT_SIZE,
    overlaySvg: '<svg viewBox="0 0 60 40"><path d="M0 0L60 40" stroke="red"/></svg>',
  });
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  return { result, image };
}

it('lays the photo out with one device pixel for each output pixel', async () => {
  const { result, image } = await startRender();

  const { width } = StyleSheet.flatten(image.props.style);
  fireEvent(image, 'load');
  await result;

  expect(width * PixelRatio.get()).toBeCloseTo(OUTPUT_SIZE.width);
});

it('captures only after the photo has loaded', async () => {
  const { result, image } = await startRender();
  expect(captureRef).not.toHaveBeenCalled();

  fireEvent(image, 'load');
  await result;

  expect(captureRef).toHaveBeenCalledTimes(1);
});

it('returns a JPEG of exactly the output size', async () => {
  const { result, image } = await startRender();

  fireEvent(image, 'load');

  const metadata = await sharp(new File((await result).uri).path).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', ...OUTPUT_SIZE });
});

it('leaves only the original and the result', async () => {
  const { result, image } = await startRender();

  fireEvent(image, 'load');
  await result;

  expect(Paths.cache.list()).toHaveLength(2);
});

it('rejects when the photo cannot be shown', async () => {
  const { result, image } = await startRender();

  fireEvent(image, 'error', { nativeEvent: { error: 'Pool hard cap violation' } });

  await expect(result).rejects.toThrow('Pool hard cap violation');
});
