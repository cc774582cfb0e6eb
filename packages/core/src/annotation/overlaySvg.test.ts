import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildOverlaySvg } from './overlaySvg';

const crop = { x: 100, y: 100, width: 400, height: 300 };
const style = { color: 'red', size: 8 };

async function getPixel(shapes, { x, y }) {
  const area = { left: x - crop.x, top: y - crop.y, width: 1, height: 1 };
  return [
    ...(await sharp(Buffer.from(buildOverlaySvg({ crop, shapes })))
      .extract(area)
      .raw()
      .toBuffer()),
  ];
}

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
  const shapes = [{ type: 'text', color: 'yellow', size: 20, center: { x: 300, y: 250 }, text }];

  expect((await getPixel(shapes, { x: 300, y: 250 }))[3]).toBeGreaterThan(0);
  expect((await getPixel(shapes, { x: 101, y: 101 }))[3]).toBe(0);
});
