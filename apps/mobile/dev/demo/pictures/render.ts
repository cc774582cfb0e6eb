import { mixColors, type Shape, type Vector } from './shapes';

const PICTURE_SIZE = { width: 1600, height: 1200 };

const FOCAL_LENGTH_PX = 1500;
const NEAR_PLANE_M = 0.2;
const HAZE_DISTANCE_M = 220;
const HAZE_COLOR = '#dce9f2';
const SUN: Vector = [0.5, 0.75, -0.43];

export interface Picture {
  eye: Vector;
  target: Vector;
  skyColor: string;
  /** Drawn first and in order. Shadows fall on it at height 0. */
  ground: Shape[];
  /** Drawn in order, each from its farthest shape to its nearest. */
  layers: Shape[][];
}

function dot(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

function addScaled(a: Vector, b: Vector, scale: number): Vector {
  return [a[0] + b[0] * scale, a[1] + b[1] * scale, a[2] + b[2] * scale];
}

function normalize(vector: Vector): Vector {
  return addScaled([0, 0, 0], vector, 1 / Math.hypot(...vector));
}

/** Returns a function that moves a point into the camera's coordinates. */
function createView({ eye, target }: Picture): (point: Vector) => Vector {
  const forward = normalize(addScaled(target, eye, -1));
  const right = normalize([forward[2], 0, -forward[0]]);
  const up = normalize(addScaled([0, 1, 0], forward, -forward[1]));
  return (point) => {
    const offset = addScaled(point, eye, -1);
    return [dot(offset, right), dot(offset, up), dot(offset, forward)];
  };
}

function clipToNearPlane(points: Vector[]): Vector[] {
  return points.flatMap((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    const visiblePoints = point[2] >= NEAR_PLANE_M ? [point] : [];
    if (point[2] >= NEAR_PLANE_M === next[2] >= NEAR_PLANE_M) return visiblePoints;
    const fraction = (NEAR_PLANE_M - point[2]) / (next[2] - point[2]);
    return [...visiblePoints, addScaled(point, addScaled(next, point, -1), fraction)];
  });
}

function projectPoint([x, y, z]: Vector): string {
  const column = PICTURE_SIZE.width / 2 + (x * FOCAL_LENGTH_PX) / z;
  const row = PICTURE_SIZE.height / 2 - (y * FOCAL_LENGTH_PX) / z;
  return `${column.toFixed(1)} ${row.toFixed(1)}`;
}

function getDepth({ points }: Shape): number {
  return points.reduce((sum, point) => sum + Math.hypot(...point), 0) / points.length;
}

function drawShape(shape: Shape, color = shape.color): string {
  const points = clipToNearPlane(shape.points);
  if (points.length === 0) return '';
  const path = `M${points.map(projectPoint).join('L')}`;
  if (shape.kind === 'face') return `<path d="${path}Z" fill="${color}" stroke="${color}"/>`;
  const widthPx = ((shape.width * FOCAL_LENGTH_PX) / getDepth(shape)).toFixed(1);
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${widthPx}"/>`;
}

function drawHazyShape(shape: Shape): string {
  const hazeFraction = 1 - Math.exp(-getDepth(shape) / HAZE_DISTANCE_M);
  return drawShape(shape, mixColors(shape.color, HAZE_COLOR, hazeFraction));
}

/** Returns the shape in sunlight or shade, or nothing when it faces away from `eye`. */
function lightShape(shape: Shape, eye: Vector): Shape[] {
  if (shape.kind === 'bar' || !shape.normal) return [shape];
  if (dot(shape.normal, addScaled(eye, shape.points[0] ?? eye, -1)) <= 0) return [];
  const shadeFraction = Math.min(0.5, 0.4 * Math.max(0, 0.75 - dot(normalize(shape.normal), SUN)));
  return [{ ...shape, color: mixColors(shape.color, '#1b2540', shadeFraction) }];
}

function castShadow(shape: Shape): Shape {
  const points = shape.points.map((point) => addScaled(point, SUN, -point[1] / SUN[1]));
  return { ...shape, points, color: '#141c30' };
}

/** Returns an SVG document of the shapes in perspective. */
export function renderPicture(picture: Picture): string {
  const { width, height } = PICTURE_SIZE;
  const view = createView(picture);
  const toView = (shape: Shape): Shape => ({ ...shape, points: shape.points.map(view) });
  const prepareShapes = (shapes: Shape[]): Shape[] =>
    shapes.flatMap((shape) => lightShape(shape, picture.eye)).map(toView);

  const getSortDepth = (shape: Shape): number =>
    shape.kind === 'bar' && shape.anchor
      ? Math.hypot(...view(shape.anchor))
      : getDepth(toView(shape));

  const ground = prepareShapes(picture.ground).map((shape) => drawShape(shape));
  const shadows = picture.layers.flat().map((shape) => drawShape(toView(castShadow(shape))));
  const solids = picture.layers.flatMap((layer) =>
    prepareShapes([...layer].sort((a, b) => getSortDepth(b) - getSortDepth(a))).map(drawHazyShape),
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${picture.skyColor}"/><stop offset=".8" stop-color="${HAZE_COLOR}"/></linearGradient>
    <radialGradient id="cloud"><stop offset=".3" stop-color="#fff" stop-opacity=".8"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <radialGradient id="vignette" r=".8"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <g fill="url(#cloud)"><ellipse cx="260" cy="170" rx="300" ry="60"/><ellipse cx="380" cy="130" rx="170" ry="60"/><ellipse cx="1300" cy="270" rx="360" ry="55"/><ellipse cx="1200" cy="235" rx="170" ry="55"/></g>
    ${ground.join('')}<g opacity=".27">${shadows.join('')}</g>${solids.join('')}
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
}
