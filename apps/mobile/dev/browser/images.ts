import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { ImageProcessor, ImageSize, TemporaryImage } from '@sitelog/core';

import type { AnnotationRenderer } from '../../src/services';
import { FONTS } from '../../src/ui/tokens';
import { encodeBase64 } from './base64';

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

function createContext({ width, height }: ImageSize): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // This selects the CPU, which is faster than a GPU for a canvas that is drawn and read once.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2d context for a canvas of ${width}x${height}`);
  context.imageSmoothingQuality = 'high';
  return context;
}

async function drawJpeg(
  { width, height }: ImageSize,
  quality: number,
  draw: (context: CanvasRenderingContext2D) => void,
): Promise<TemporaryImage> {
  const context = createContext({ width, height });
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  draw(context);
  // `toBlob` encodes only in idle time, which takes seconds on a busy computer.
  const blob = await (await fetch(context.canvas.toDataURL('image/jpeg', quality))).blob();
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

export function encodePng(source: CanvasImageSource, { width, height }: ImageSize): string {
  const context = createContext({ width, height });
  context.drawImage(source, 0, 0, width, height);
  return context.canvas.toDataURL('image/png');
}

export const imageProcessor: ImageProcessor = {
  async getSize(uri) {
    const { width, height } = await loadImage(uri);
    return { width, height };
  },
  resize: async (uri, size, quality) => encodeJpeg(await loadImage(uri), size, quality),
};

/** An SVG that is loaded as an image cannot use the page's fonts. */
async function embedLabelFont(svg: string): Promise<string> {
  // In a browser, the module of an asset is its URL.
  const font = await encodeBase64(await (await fetch(String(Inter_700Bold))).blob());
  const rule = `@font-face { font-family: ${FONTS.bold}; src: url(data:font/ttf;base64,${font}) }`;
  return svg.replace(/<\/svg>$/, `<style>${rule}</style></svg>`);
}

export const annotationRenderer: AnnotationRenderer = {
  Surface: () => null,
  async render({ imageUri, crop, outputSize, overlaySvg }) {
    const image = await loadImage(imageUri);
    const overlay = await loadImage(toSvgUri(await embedLabelFont(overlaySvg)));
    const { width, height } = outputSize;
    return drawJpeg(outputSize, PHOTO_QUALITY, (context) => {
      context.drawImage(image, crop.x, crop.y, crop.width, crop.height, 0, 0, width, height);
      context.drawImage(overlay, 0, 0, width, height);
    });
  },
};
