import { MAX_STROKE_POINT_COUNT, type Point, type Shape } from '@sitelog/protocol';

export type Stroke = Exclude<Shape, { type: 'text' }>;

/** In stroke widths. A shorter arrow or circle is an accidental touch. */
const MIN_DRAG_LENGTH = 3;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function startStroke(
  type: Stroke['type'],
  style: Pick<Stroke, 'color' | 'size'>,
  point: Point,
): Stroke {
  return type === 'freehand'
    ? { type, ...style, points: [point] }
    : { type, ...style, start: point, end: point };
}

export function extendStroke(stroke: Stroke, point: Point): Stroke {
  if (stroke.type !== 'freehand') return { ...stroke, end: point };
  const lastPoint = stroke.points.at(-1);
  if (lastPoint && getDistance(lastPoint, point) < stroke.size / 2) return stroke;
  // At the limit, the line loses detail instead of ending under the finger.
  const points =
    stroke.points.length < MAX_STROKE_POINT_COUNT
      ? stroke.points
      : stroke.points.filter((_, index) => index % 2 === 0);
  return { ...stroke, points: [...points, point] };
}

export function isStrokeComplete(stroke: Stroke): boolean {
  return stroke.type === 'freehand'
    ? stroke.points.length > 1
    : getDistance(stroke.start, stroke.end) >= MIN_DRAG_LENGTH * stroke.size;
}
