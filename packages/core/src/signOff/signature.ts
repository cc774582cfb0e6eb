import { MAX_SIGNATURE_LENGTH, SIGNATURE_SIZE, type Point } from '@sitelog/protocol';

import { getDistance } from '../annotation/strokes';

/** One touch of the finger, in a box of `SIGNATURE_SIZE`. */
export type SignatureStroke = Point[];

/** A path that draws nothing. It stands for a signer who confirmed with the typed name. */
export const TYPED_SIGNATURE = 'M0 0';

const MIN_POINT_DISTANCE = 2;
/** Less ink than this is an accidental touch. */
const MIN_INK_LENGTH = 60;
const MAX_POINT_COUNT = Math.floor(MAX_SIGNATURE_LENGTH / 'Q599.9 299.9 599.9 299.9'.length);

export function isDrawnSignature(signature: string): boolean {
  return signature !== TYPED_SIGNATURE;
}

function clampPoint({ x, y }: Point): Point {
  return {
    x: Math.min(Math.max(x, 0), SIGNATURE_SIZE.width),
    y: Math.min(Math.max(y, 0), SIGNATURE_SIZE.height),
  };
}

/** A stroke's first point is written twice, so each stroke counts as one more point. */
function isFull(strokes: SignatureStroke[]): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length + 1, 2) > MAX_POINT_COUNT;
}

export function startSignatureStroke(strokes: SignatureStroke[], point: Point): SignatureStroke[] {
  return isFull(strokes) ? strokes : [...strokes, [clampPoint(point)]];
}

export function extendSignatureStroke(strokes: SignatureStroke[], point: Point): SignatureStroke[] {
  const stroke = strokes.at(-1) ?? [];
  const lastPoint = stroke.at(-1);
  const nextPoint = clampPoint(point);
  if (!lastPoint || getDistance(lastPoint, nextPoint) < MIN_POINT_DISTANCE || isFull(strokes)) {
    return strokes;
  }
  return [...strokes.slice(0, -1), [...stroke, nextPoint]];
}

export function hasEnoughInk(strokes: SignatureStroke[]): boolean {
  const distances = strokes.flatMap((stroke) =>
    stroke.map((point, index) => getDistance(stroke[index - 1] ?? point, point)),
  );
  return distances.reduce((total, distance) => total + distance, 0) >= MIN_INK_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Curves pass through the midpoints of the samples. A single point draws a round cap, as a dot. */
function buildStrokePath(stroke: SignatureStroke): string {
  const segments = stroke.map((point, index) => {
    const next = stroke[index + 1];
    const start = index === 0 ? `M${formatPoint(point)}` : '';
    if (!next) return `${start}L${formatPoint(point)}`;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    return `${start}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return segments.join('');
}

export function buildSignaturePath(strokes: SignatureStroke[]): string {
  return strokes.map(buildStrokePath).join('');
}
