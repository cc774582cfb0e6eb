import { MAX_STROKE_POINT_COUNT } from '@sitelog/protocol';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { findLabel, layOutLabel, positionLabel } from './labels';
import { buildOverlaySvg } from './overlaySvg';
import { extendStroke, isStrokeComplete, startStroke } from './strokes';

const crop = { x: 100, y: 100, width: 400, height: 300 };
const style = { color: 'red', size: 8 };

function createLabel(text, values = {}) {
  return { type: 'text', color: 'yellow', size: 20, center: { x: 300, y: 250 }, text, ...values };
}

async function getPixel(shapes, { x, y }) {
  const area = { left: x - crop.x, top: y - crop.y, width: 1, height: 1 };
  return [
    ...(await sharp(Buffer.from(buildOverlaySvg({ crop, shapes })))
      .extract(area)
      .raw()
      .toBuffer()),
  ];
}

describe('strokes', () => {
  it('treats a very short arrow as an accidental touch', () => {
    const arrow = extendStroke(startStroke('arrow', style, { x: 0, y: 0 }), { x: 5, y: 5 });

    expect(isStrokeComplete(arrow)).toBe(false);
  });

  it('keeps both ends of a freehand line that passes the point limit', () => {
    let stroke = startStroke('freehand', style, { x: 0, y: 0 });

    for (let x = 10; x <= 20_000; x += 10) stroke = extendStroke(stroke, { x, y: 0 });

    expect(stroke.points.length).toBeLessThanOrEqual(MAX_STROKE_POINT_COUNT);
    expect([stroke.points[0].x, stroke.points.at(-1).x]).toEqual([0, 20_000]);
  });
});

describe('labels', () => {
  it('wraps at spaces', () => {
    const { lines } = layOutLabel(createLabel('Toe board missing on the east scaffold'));

    expect(lines).toEqual(['Toe board missing on the', 'east scaffold']);
  });

  it('wraps a script that has no spaces', () => {
    const { lines } = layOutLabel(createLabel('墙体裂缝'.repeat(5)));

    expect(lines.map((line) => line.length)).toEqual([14, 6]);
  });

  it('keeps a long label inside the crop', () => {
    const label = positionLabel(createLabel('W'.repeat(200), { size: 40 }), { x: 0, y: 0 }, crop);

    const { box } = layOutLabel(label);
    expect(Math.round(box.x)).toBe(crop.x);
    expect(Math.round(box.y)).toBe(crop.y);
    expect(Math.round(box.height)).toBe(crop.height);
  });

  it('finds the topmost of two labels', () => {
    const shapes = [createLabel('Lower'), createLabel('Upper')];

    expect(findLabel(shapes, { x: 300, y: 250 }).text).toBe('Upper');
  });
});

describe('buildOverlaySvg', () => {
  const [start, end] = [
    { x: 200, y: 150 },
    { x: 400, y: 350 },
  ];

  it.each([
    ['arrow', { start, end }, { x: 300, y: 250 }],
    ['circle', { start, end }, { x: 300, y: 150 }],
    ['freehand', { points: [start, { x: 400, y: 150 }, end] }, { x: 400, y: 250 }],
  ])('draws a shape of type %s at its position in the crop', async (type, geometry, point) => {
    expect(await getPixel([{ type, ...style, ...geometry }], point)).toEqual([255, 59, 48, 255]);
  });

  it.each([
    'A & B < 5',
    '</text><rect width="900" height="900"/>',
    'bell\u0007',
    'شرخ 50',
    'दरार 🚧',
  ])('draws the label %j as text', async (text) => {
    const shapes = [createLabel(text)];

    expect((await getPixel(shapes, { x: 300, y: 250 }))[3]).toBeGreaterThan(0);
    expect((await getPixel(shapes, { x: 101, y: 101 }))[3]).toBe(0);
  });
});
