import type { ImageProcessor, ImageSize, TemporaryImage } from '@sitelog/core';

import type { AnnotationRenderer } from '../../src/services';

const PHOTO_QUALITY = 0.9;

/** The browser applies EXIF orientation while it decodes. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

export function toSvgUri(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

async function drawJpeg(
  { width, height }: ImageSize,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<TemporaryImage> {
  const canvas = new OffscreenCanvas(width, height);
  // This selects the CPU, which is faster than a GPU for a canvas that is drawn and read once.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2d context for a canvas of ${width}x${height}`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return { width, height, uri: URL.createObjectURL(blob) };
}

export function encodeJpeg(
  source: CanvasImageSource,
  size: ImageSize,
  quality = PHOTO_QUALITY,
): Promise<TemporaryImage> {
  return drawJpeg(size, quality, (context) =>
    context.drawImage(source, 0, 0, size.width, size.height),
  );
}

export async function convertToJpeg(uri: string): Promise<TemporaryImage> {
  const image = await loadImage(uri);
  return encodeJpeg(image, image);
}

export const imageProcessor: ImageProcessor = {
  async getSize(uri) {
    const { width, height } = await loadImage(uri);
    return { width, height };
  },
  resize: async (uri, size, quality) => encodeJpeg(await loadImage(uri), size, quality),
};

export const annotationRenderer: AnnotationRenderer = {
  Surface: () => null,
  async render({ imageUri, crop, outputSize, overlaySvg }) {
    const image = await loadImage(imageUri);
    const overlay = await loadImage(toSvgUri(overlaySvg));
    const { width, height } = outputSize;
    return drawJpeg(outputSize, PHOTO_QUALITY, (context) => {
      context.drawImage(image, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
      context.drawImage(overlay, 0, 0, width, height);
    });
  },
};
