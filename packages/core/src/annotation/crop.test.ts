import { annotationSchema } from '@sitelog/protocol';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { changeCrop, getOutputSize, getZoom, MAX_ZOOM, toImagePoint } from './crop';

const imageSize = { width: 4000, height: 3000 };
const canvasSize = { width: 400, height: 600 };
const fullCrop = { x: 0, y: 0, ...imageSize };
const center = { x: 200, y: 300 };

function zoomCrop(crop, zoomFactor, point = center) {
  return changeCrop(crop, imageSize, canvasSize, { zoomFactor, from: point, to: point });
}

describe('changeCrop', () => {
  it('crops to the part that fills the canvas', () => {
    expect(zoomCrop(fullCrop, 4)).toEqual({ x: 1500, y: 750, width: 1000, height: 1500 });
  });

  it('keeps the pixel under the fingers in position', () => {
    const point = { x: 100, y: 280 };

    const crop = zoomCrop(fullCrop, 4, point);

    expect(toImagePoint(point, crop, canvasSize)).toEqual(
      toImagePoint(point, fullCrop, canvasSize),
    );
  });

  it('moves the photo with a drag', () => {
    const change = { zoomFactor: 1, from: center, to: { x: 240, y: 300 } };

    expect(changeCrop(zoomCrop(fullCrop, 4), imageSize, canvasSize, change).x).toBe(1400);
  });

  it('zooms out no further than the whole photo', () => {
    expect(zoomCrop(zoomCrop(fullCrop, 3), 0.01)).toEqual(fullCrop);
  });

  it('zooms in no further than the limit', () => {
    expect(getZoom(zoomCrop(fullCrop, 100), imageSize)).toBe(MAX_ZOOM);
  });

  it('gives whole pixels inside the photo after any gestures', () => {
    const side = fc.integer({ min: 1, max: 9000 });
    const coordinate = fc.integer({ min: -500, max: 1000 });
    const point = fc.record({ x: coordinate, y: coordinate });
    const zoomFactor = fc.double({ min: 0.05, max: 20, noNaN: true });
    const changes = fc.array(fc.record({ zoomFactor, from: point, to: point }));

    const property = fc.property(side, side, changes, (width, height, gestures) => {
      const crop = gestures.reduce(
        (current, change) => changeCrop(current, { width, height }, canvasSize, change),
        { x: 0, y: 0, width, height },
      );
      expect(annotationSchema.safeParse({ crop, shapes: [] }).success).toBe(true);
      expect(crop.x + crop.width).toBeLessThanOrEqual(width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(height);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('toImagePoint', () => {
  it('maps a touch in the margin to the edge of the photo', () => {
    expect(toImagePoint({ x: 100, y: 10 }, fullCrop, canvasSize)).toEqual({ x: 1000, y: 0 });
  });
});

describe('getOutputSize', () => {
  it('keeps the resolution of a small crop', () => {
    expect(getOutputSize({ x: 5, y: 5, width: 900, height: 1200 })).toEqual({
      width: 900,
      height: 1200,
    });
  });

  it('gives a large crop 2,048 pixels on its long side', () => {
    expect(getOutputSize(fullCrop)).toEqual({ width: 2048, height: 1536 });
  });
});
