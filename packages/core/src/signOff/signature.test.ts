import { signOffSchema } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import {
  buildSignaturePath,
  extendSignatureStroke,
  hasEnoughInk,
  startSignatureStroke,
  TYPED_SIGNATURE,
} from '.';

function drawStroke([first, ...others], strokes = []) {
  return others.reduce(
    (drawn, [x, y]) => extendSignatureStroke(drawn, { x, y }),
    startSignatureStroke(strokes, { x: first[0], y: first[1] }),
  );
}

const isStorable = (signature) => signOffSchema.shape.signature.safeParse(signature).success;

it('curves through the midpoints of a stroke', () => {
  const strokes = drawStroke([
    [0, 0],
    [100, 50],
    [200, 0],
  ]);

  expect(buildSignaturePath(strokes)).toBe('M0 0Q0 0 50 25Q100 50 150 25L200 0');
});

it('keeps a finger that leaves the pad inside the box', () => {
  expect(buildSignaturePath(drawStroke([[-20, 900]]))).toBe('M0 300L0 300');
});

it('does not take a tap for a signature', () => {
  expect(hasEnoughInk(drawStroke([[10, 10]]))).toBe(false);
});

it('stays storable after an endless scribble', () => {
  const points = Array.from({ length: 5000 }, (_, index) => [111.1 + (index % 2) * 400.4, 222.2]);

  expect(isStorable(buildSignaturePath(drawStroke(points)))).toBe(true);
});

it('can store a typed signature', () => {
  expect(isStorable(TYPED_SIGNATURE)).toBe(true);
});
