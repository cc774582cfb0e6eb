import { expect, it } from 'vitest';

import { findLabel, layOutLabel, positionLabel } from './labels';

const crop = { x: 100, y: 100, width: 400, height: 300 };

function createLabel(text, values = {}) {
  return { type: 'text', color: 'yellow', size: 20, center: { x: 300, y: 250 }, text, ...values };
}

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
