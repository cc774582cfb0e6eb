import {
  COLORS,
  createCage,
  createSoil,
  createSurroundings,
  createTrafficCone,
  createWorker,
} from './parts';
import type { Picture } from './render';
import {
  createBar,
  createBox,
  createCone,
  createFloor,
  createFront,
  createSide,
  repeatShapes,
  type Shape,
} from './shapes';

function createScaffoldLift(y: number): Shape[] {
  return repeatShapes(7, (index) => {
    const x = index * 2 - 7;
    return [
      ...createBox(COLORS.timber, [x, y, -1.2], [2, 0.2, 1.1]),
      createBar(COLORS.steel, 0.055, [x, y + 0.6, -1.25], [x + 2, y + 0.6, -1.25]),
      createBar(COLORS.steel, 0.055, [x, y + 1.1, -1.25], [x + 2, y + 1.1, -1.25]),
    ];
  });
}

export function createScaffoldPicture(): Picture {
  const courses = repeatShapes(36, (index) => [
    createFront('#8c452f', [-7, index / 4, 0], 14, 0.012),
  ]);
  const windows = repeatShapes(15, (index) => {
    const [x, y] = [(index % 5) * 2.7 - 6.1, Math.floor(index / 5) * 2.8 + 0.9];
    return [
      createFront('#efe9dc', [x - 0.1, y - 0.12, 0], 1.6, 1.9),
      createFront(COLORS.glass, [x, y, 0], 0.66, 1.55),
      createFront('#47698a', [x + 0.74, y, 0], 0.66, 1.55),
    ];
  });
  const gableWindows = repeatShapes(6, (index) => [
    createSide(
      COLORS.glass,
      [7, Math.floor(index / 2) * 2.8 + 0.9, (index % 2) * 4 + 1.5],
      1.4,
      1.55,
    ),
  ]);
  const tubes = repeatShapes(8, (index) => {
    const x = index * 2 - 7;
    const standard = createBar('#e4e9ed', 0.075, [x, 0, -1.3], [x, 10, -1.3]);
    const brace = createBar(
      '#aeb8c1',
      0.055,
      [x, (index % 4) * 2.1, -1.3],
      [x + 2, (index % 4) * 2.1 + 2.1, -1.3],
    );
    return [
      standard,
      createBar(COLORS.yellow, 0.15, [x, 0.1, -1.4], [x, 1.7, -1.4]),
      ...(index < 7 ? [brace] : []),
    ];
  });
  const ladder = [
    ...repeatShapes(2, (index) => [
      createBar('#d23b2b', 0.07, [3.6 + index / 2, 0, -2.6], [3.6 + index / 2, 5.2, -1.4]),
    ]),
    ...repeatShapes(16, (index) => {
      const [y, z] = [0.3 + index * 0.3, -2.53 + index * 0.069];
      return [createBar('#d23b2b', 0.04, [3.6, y, z], [4.1, y, z])];
    }),
  ];
  const building = createBox('#d9714a', [-7, 0, 0], [14, 9, 8]);
  return {
    eye: [11, 1.9, -14],
    target: [1.8, 4.4, 0],
    skyColor: '#3d8bd9',
    ground: createSoil('#bfa47c', 16),
    layers: [
      createSurroundings(22),
      building,
      courses,
      ...[...windows, ...gableWindows].map((shape) => [shape]),
      [...createWorker([1.9, 4.4, -0.7]), ...createWorker([-2, 6.5, -0.7], '#d9f22b')],
      repeatShapes(4, (index) => createScaffoldLift(2.1 * (index + 1))),
      tubes,
      ladder,
      [
        ...createBox('#9aa1a6', [-1, 0, -5], [1.2, 0.9, 1]),
        ...createBox(COLORS.brick, [0.8, 0, -5.2], [1.1, 0.7, 1]),
        ...createTrafficCone([7.6, 0, -4]),
        ...createTrafficCone([6, 0, -4.6]),
      ],
    ],
  };
}

function createStorey(y: number): Shape[][] {
  const columns = repeatShapes(15, (index) =>
    createBox(COLORS.concrete, [(index % 5) * 5 - 16, y, Math.floor(index / 5) * 5], [0.6, 3, 0.6]),
  );
  const core = createBox('#b9b7b0', [-10, y, 4], [5, 3, 4]);
  const slab = createBox('#efece4', [-16.4, y + 3, -0.4], [21.4, 0.4, 11.4]);
  const edgeGuard = [createFront(COLORS.orange, [-16.4, y + 3.4, -0.4], 21.4, 0.3)];
  return [[...columns, ...core], slab, edgeGuard];
}

function createTowerCrane(): Shape[] {
  const color = '#f5b400';
  const mast = repeatShapes(15, (index) =>
    [-3, -1.2].flatMap((z) => {
      const y = index * 1.8;
      return [
        createBar(color, 0.2, [9, y, z], [9, y + 1.8, z]),
        createBar(color, 0.2, [10.8, y, z], [10.8, y + 1.8, z]),
        createBar('#d99500', 0.11, [9, y, z], [10.8, y + 0.9, z], [9, y + 1.8, z]),
      ];
    }),
  );
  const jib = repeatShapes(21, (index) => {
    const x = 16.2 - index * 1.8;
    return [
      createBar(color, 0.2, [x, 27, -2], [x + 1.8, 27, -2]),
      createBar(color, 0.15, [x, 28.4, -2], [x + 1.8, 28.4, -2]),
      createBar('#d99500', 0.11, [x, 28.4, -2], [x + 0.9, 27, -2], [x + 1.8, 28.4, -2]),
    ];
  });
  return [
    ...mast,
    ...jib,
    createBar(color, 0.22, [9, 27, -2], [9.9, 32, -2], [10.8, 27, -2]),
    createBar('#39414b', 0.07, [-12, 28.4, -2], [9.9, 32, -2], [17.5, 28.4, -2]),
    ...createBox('#aaa9a4', [15.5, 25, -3], [2.6, 2.6, 1.8]),
    ...createBox('#ffffff', [7, 24.8, -4], [2, 2, 1.6]),
    createFront(COLORS.glass, [7.2, 25.6, -4.6], 1.4, 1),
    createBar('#39414b', 0.08, [-6, 27, -2], [-6, 21.5, -2]),
    createBar('#39414b', 0.06, [-8, 19.6, -2], [-6, 21.5, -2], [-4, 19.6, -2]),
    ...createBox('#c8372d', [-9.5, 19, -2.4], [7, 0.6, 0.8]),
  ];
}

export function createCranePicture(): Picture {
  return {
    eye: [17, 2, -47],
    target: [-1, 14.5, 0],
    skyColor: '#2a72c9',
    ground: [...createSoil('#c2a87f', 40), createFloor('#a99370', [-60, 0, -22], 120, 6)],
    layers: [
      createSurroundings(24),
      repeatShapes(5, (index) => createCage([index * 5 - 16, 13.6, 0], 0.5, 2)),
      // The upper storeys are seen from below, so each is drawn before the one under it.
      ...[3, 2, 1, 0].flatMap((index) => {
        const [columns = [], ...slab] = createStorey(index * 3.4);
        return [...slab, columns];
      }),
      createTowerCrane(),
      [
        ...createBox('#2f9461', [13, 0, -10], [6, 2.6, 2.5]),
        ...createBox('#f3f1ea', [13, 2.6, -10], [6, 2.6, 2.5]),
        ...createCone('#d9b678', [-9, 0, -12], 4, 2.4),
        ...createWorker([6, 0, -24]),
        ...createWorker([7.2, 0, -24.4], '#d9f22b'),
      ],
      repeatShapes(3, (index) => [
        createFront(COLORS.glass, [13.6 + index * 1.8, 3.6, -10], 1.2, 1),
      ]),
    ],
  };
}
