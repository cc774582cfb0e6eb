import type { CreateId, FileStore, ImageProcessor, ImageSize, TemporaryImage } from '../ports';
import { storeFile, type StoredFile } from './storedFiles';

const PRINT_LONG_SIDE_PX = 1000;
const PRINT_QUALITY = 0.65;
const THUMBNAIL_LONG_SIDE_PX = 560;
const THUMBNAIL_QUALITY = 0.7;

export interface PhotoCopies {
  thumbnail: StoredFile;
  print: StoredFile;
}

export interface PhotoCopyDependencies {
  files: FileStore;
  imageProcessor: ImageProcessor;
  createId: CreateId;
}

/** Scales a size down, never up, so that its long side is at most `longSidePx`. */
export function fitSize({ width, height }: ImageSize, longSidePx: number): ImageSize {
  const scale = Math.min(1, longSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Stores the downscaled copies that lists and reports use. `image` is left as it is. */
export async function createPhotoCopies(
  { files, imageProcessor, createId }: PhotoCopyDependencies,
  image: TemporaryImage,
): Promise<PhotoCopies> {
  const printSize = fitSize(image, PRINT_LONG_SIDE_PX);
  const print = await imageProcessor.resize(image.uri, printSize, PRINT_QUALITY);
  // Made from the print copy, so that the full-size photo is decoded only once.
  const thumbnailSize = fitSize(image, THUMBNAIL_LONG_SIDE_PX);
  const thumbnail = await imageProcessor.resize(print.uri, thumbnailSize, THUMBNAIL_QUALITY);

  const storeCopy = (uri: string, kind: StoredFile['kind']): Promise<StoredFile> =>
    storeFile(files, uri, { id: createId(), kind, extension: 'jpg' });
  return {
    print: await storeCopy(print.uri, 'print'),
    thumbnail: await storeCopy(thumbnail.uri, 'thumbnail'),
  };
}
