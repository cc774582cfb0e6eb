import {
  createBar,
  createBox,
  createCone,
  createFloor,
  createFront,
  getNoise,
  mixColors,
  repeatShapes,
  type Shape,
  type Vector,
} from './shapes';

export const COLORS = {
  brick: '#c4623c',
  concrete: '#d9d6cd',
  glass: '#2f4a63',
  orange: '#ff6d1f',
  rust: '#8d4a2b',
  steel: '#c9d0d6',
  timber: '#e2b36b',
  tyre: '#24272c',
  yellow: '#ffc61a',
};

/** Soil with scattered stones, out to the horizon. `spreadM` is how far the stones reach. */
export function createSoil(color: string, spreadM: number): Shape[] {
  const stones = repeatShapes(900, (index) => {
    const x = (getNoise(index) - 0.5) * spreadM * 2;
    const z = (getNoise(index + 0.3) - 0.5) * spreadM * 2;
    const size = (0.3 + getNoise(index + 0.6)) * spreadM * 0.008;
    const stoneColor = mixColors(color, index % 2 ? '#ffffff' : '#2a1c10', 0.17);
    return [createFloor(stoneColor, [x, 0, z], size * 1.6, size)];
  });
  return [createFloor(color, [-600, 0, -600], 1200, 1200), ...stones];
}

/** A town, and the site's hoarding with trees behind it. */
export function createSurroundings(hoardingZ: number): Shape[] {
  const town = repeatShapes(44, (index) =>
    createBox(
      '#8fa0b3',
      [index * 14 - 310, 0, 150 + getNoise(index) * 60],
      [12, 7 + getNoise(index + 0.5) * 17, 12],
    ),
  );
  const trees = repeatShapes(90, (index) => {
    const center: Vector = [index * 2.4 - 108, 2 + getNoise(index) * 2.2, hoardingZ + 18];
    const color = mixColors('#2f6a3c', '#6d9c48', getNoise(index + 0.2));
    return [createBar(color, 3.5 + getNoise(index + 0.4) * 2, center, [center[0], 1.5, center[2]])];
  });
  const hoarding = repeatShapes(70, (index) => [
    createFront(index % 2 ? '#1d5a94' : '#2165a3', [index * 2.4 - 84, 0, hoardingZ], 2.4, 2.2),
    createFront('#f2f2ee', [index * 2.4 - 84, 2.2, hoardingZ], 2.4, 0.16),
  ]);
  return [...town, ...trees, ...hoarding];
}

export function createWorker([x, y, z]: Vector, vestColor = COLORS.orange): Shape[] {
  const at = (right: number, up: number): Vector => [x + right, y + up, z];
  const parts = [
    ...[-1, 1].flatMap((side) => [
      createBar('#27344d', 0.18, at(side * 0.09, 0.95), at(side * 0.14, 0.12)),
      createBar(COLORS.tyre, 0.14, at(side * 0.13, 0.06), at(side * 0.21, 0.06)),
      createBar('#33425f', 0.12, at(side * 0.2, 1.4), at(side * 0.33, 0.95)),
    ]),
    createBar(vestColor, 0.4, at(0, 1.3), at(0, 1.04)),
    createBar('#f4f6f8', 0.05, at(-0.17, 1.12), at(0.17, 1.12)),
    createBar('#c48f68', 0.2, at(0, 1.6), at(0, 1.66)),
    createBar('#ffffff', 0.17, at(-0.04, 1.76), at(0.04, 1.76)),
    createBar('#ffffff', 0.04, at(-0.15, 1.69), at(0.15, 1.69)),
  ];
  return parts.map((part) => ({ ...part, anchor: at(0, 1) }));
}

export function createTrafficCone([x, y, z]: Vector): Shape[] {
  return [
    ...createBox(COLORS.tyre, [x - 0.2, y, z - 0.2], [0.4, 0.03, 0.4]),
    ...createCone(COLORS.orange, [x, y + 0.03, z], 0.16, 0.7),
    ...createCone('#ffffff', [x, y + 0.42, z - 0.01], 0.075, 0.32),
  ];
}

/** Steel bars in both directions, each cut into lengths so that it thins with distance. */
export function createMesh(
  [x, y, z]: Vector,
  columnCount: number,
  rowCount: number,
  spacingM: number,
  barWidthM: number,
  color = COLORS.rust,
): Shape[] {
  return repeatShapes(columnCount * rowCount, (index) => {
    const left = x + (index % columnCount) * spacingM;
    const front = z + Math.floor(index / columnCount) * spacingM;
    return [
      createBar(color, barWidthM, [left, y, front], [left + spacingM, y, front]),
      createBar(
        mixColors(color, '#e8a06a', 0.25),
        barWidthM,
        [left, y, front],
        [left, y, front + spacingM],
      ),
    ];
  });
}

/** The reinforcement of a column: upright bars tied by square links. */
export function createCage([x, y, z]: Vector, sideM: number, heightM: number): Shape[] {
  const getCorners = (height: number): Vector[] => [
    [x, height, z],
    [x + sideM, height, z],
    [x + sideM, height, z + sideM],
    [x, height, z + sideM],
  ];
  const links = repeatShapes(Math.floor(heightM / 0.2) - 1, (index) => {
    const height = y + 0.15 + index * 0.2;
    return [createBar('#b56a3c', 0.016, ...getCorners(height), [x, height, z])];
  });
  const uprights = getCorners(y).map((corner) =>
    createBar('#6d3620', 0.036, corner, [corner[0], y + heightM, corner[2]]),
  );
  return [...links, ...uprights];
}

/** Bricks in stretcher bond on a face across the view. `getBrickCount` gives each course's length. */
export function createBrickFace(
  [x, y, z]: Vector,
  courseCount: number,
  getBrickCount: (courseIndex: number) => number,
): Shape[] {
  return repeatShapes(courseCount, (courseIndex) =>
    repeatShapes(getBrickCount(courseIndex), (index) => {
      const color = mixColors('#e07d4e', '#a5452c', getNoise(courseIndex * 31 + index));
      const left = x + (index - (courseIndex % 2) / 2) * 0.225;
      return createBox(color, [left, y + courseIndex * 0.075, z], [0.213, 0.064, 0.1]);
    }),
  );
}
