import { MAX_STROKE_POINT_COUNT } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import { extendStroke, isStrokeComplete, startStroke } from './strokes';

const style = { color: 'red', size: 8 };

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
