/** Metres to the right, up and away from the origin. */
export type Vector = [x: number, y: number, z: number];

export interface Face {
  kind: 'face';
  points: Vector[];
  color: string;
  /** A face with a normal is lit by the sun and hidden when seen from behind. */
  normal?: Vector;
}

export interface Bar {
  kind: 'bar';
  points: Vector[];
  color: string;
  width: number;
  /** Bars with the same anchor are sorted as one object, and keep their order. */
  anchor?: Vector;
}

export type Shape = Face | Bar;

export function createFace(color: string, ...points: Vector[]): Face {
  return { kind: 'face', points, color };
}

export function createBar(color: string, width: number, ...points: Vector[]): Bar {
  return { kind: 'bar', points, color, width };
}

/** A horizontal rectangle. */
export function createFloor(color: string, [x, y, z]: Vector, width: number, depth: number): Face {
  const [right, back] = [x + width, z + depth];
  return createFace(color, [x, y, z], [right, y, z], [right, y, back], [x, y, back]);
}

/** An upright rectangle across the view. */
export function createFront(color: string, [x, y, z]: Vector, width: number, height: number): Face {
  const [right, top] = [x + width, y + height];
  return createFace(color, [x, y, z], [right, y, z], [right, top, z], [x, top, z]);
}

/** An upright rectangle along the view. */
export function createSide(color: string, [x, y, z]: Vector, depth: number, height: number): Face {
  const [back, top] = [z + depth, y + height];
  return createFace(color, [x, y, z], [x, y, back], [x, top, back], [x, top, z]);
}

export function createBox(color: string, origin: Vector, [width, height, depth]: Vector): Face[] {
  const [x, y, z] = origin;
  return [
    { ...createFloor(color, origin, width, depth), normal: [0, -1, 0] },
    { ...createFloor(color, [x, y + height, z], width, depth), normal: [0, 1, 0] },
    { ...createFront(color, origin, width, height), normal: [0, 0, -1] },
    { ...createFront(color, [x, y, z + depth], width, height), normal: [0, 0, 1] },
    { ...createSide(color, origin, depth, height), normal: [-1, 0, 0] },
    { ...createSide(color, [x + width, y, z], depth, height), normal: [1, 0, 0] },
  ];
}

export function createCone(
  color: string,
  [x, y, z]: Vector,
  radius: number,
  height: number,
): Face[] {
  const sideCount = 12;
  const getRimPoint = (angle: number): Vector => [
    x + radius * Math.cos(angle),
    y,
    z + radius * Math.sin(angle),
  ];
  return repeatShapes(sideCount, (index) => {
    const step = (2 * Math.PI) / sideCount;
    const middle = (index + 0.5) * step;
    const face = createFace(color, getRimPoint(index * step), getRimPoint((index + 1) * step), [
      x,
      y + height,
      z,
    ]);
    return [{ ...face, normal: [Math.cos(middle) * height, radius, Math.sin(middle) * height] }];
  });
}

export function repeatShapes<Item extends Shape>(
  count: number,
  create: (index: number) => Item[],
): Item[] {
  return Array.from({ length: count }, (_, index) => create(index)).flat();
}

/** Returns a number from 0 to 1 that looks random, and is the same for the same `seed`. */
export function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((index) => {
    const start = parseInt(from.slice(index, index + 2), 16);
    const end = parseInt(to.slice(index, index + 2), 16);
    return Math.round(start + (end - start) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
