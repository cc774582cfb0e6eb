import type { Annotation, Point, Rectangle } from '@sitelog/protocol';

import { fitSize } from '../media/photoCopies';
import type { ImageSize } from '../ports';

export const MAX_ZOOM = 8;
const OUTPUT_LONG_SIDE_PX = 2048;

/** Where a crop appears on the editor's canvas, in points. */
export interface CropFrame extends Rectangle {
  /** Points per pixel of the photo. */
  scale: number;
}

export interface CropChange {
  zoomFactor: number;
  /** The canvas point whose content is moved to `to`. */
  from: Point;
  to: Point;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

export function createBlankAnnotation({ width, height }: ImageSize): Annotation {
  return { crop: { x: 0, y: 0, width, height }, shapes: [] };
}

export function isBlankAnnotation({ crop, shapes }: Annotation, imageSize: ImageSize): boolean {
  return shapes.length === 0 && crop.width === imageSize.width && crop.height === imageSize.height;
}

function getFitScale(size: ImageSize, canvasSize: ImageSize): number {
  return Math.min(canvasSize.width / size.width, canvasSize.height / size.height);
}

/** Fits the whole crop in the centre of the canvas, so that what is visible is what is saved. */
export function getCropFrame(crop: ImageSize, canvasSize: ImageSize): CropFrame {
  const scale = getFitScale(crop, canvasSize);
  const [width, height] = [crop.width * scale, crop.height * scale];
  const [x, y] = [(canvasSize.width - width) / 2, (canvasSize.height - height) / 2];
  return { x, y, width, height, scale };
}

export function getZoom(crop: Rectangle, imageSize: ImageSize): number {
  return Math.max(imageSize.width / crop.width, imageSize.height / crop.height);
}

/** Returns the pixel of the photo under a canvas point, or the crop's nearest pixel. */
export function toImagePoint(point: Point, crop: Rectangle, canvasSize: ImageSize): Point {
  const frame = getCropFrame(crop, canvasSize);
  return {
    x: crop.x + Math.round(clamp((point.x - frame.x) / frame.scale, 0, crop.width)),
    y: crop.y + Math.round(clamp((point.y - frame.y) / frame.scale, 0, crop.height)),
  };
}

/** Returns the part of the photo that is visible after a pinch or a drag. */
export function changeCrop(
  crop: Rectangle,
  imageSize: ImageSize,
  canvasSize: ImageSize,
  { zoomFactor, from, to }: CropChange,
): Rectangle {
  const minScale = getFitScale(imageSize, canvasSize);
  const scale = clamp(getFitScale(crop, canvasSize) * zoomFactor, minScale, minScale * MAX_ZOOM);
  const width = clamp(Math.round(canvasSize.width / scale), 1, imageSize.width);
  const height = clamp(Math.round(canvasSize.height / scale), 1, imageSize.height);

  const oldFrame = getCropFrame(crop, canvasSize);
  const newFrame = getCropFrame({ width, height }, canvasSize);
  const x = crop.x + (from.x - oldFrame.x) / oldFrame.scale - (to.x - newFrame.x) / scale;
  const y = crop.y + (from.y - oldFrame.y) / oldFrame.scale - (to.y - newFrame.y) / scale;
  return {
    x: clamp(Math.round(x), 0, imageSize.width - width),
    y: clamp(Math.round(y), 0, imageSize.height - height),
    width,
    height,
  };
}

export function getOutputSize(crop: Rectangle): ImageSize {
  return fitSize(crop, OUTPUT_LONG_SIDE_PX);
}
