import {
  COLORS,
  createCage,
  createMesh,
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
  createFace,
  createFloor,
  createFront,
  createSide,
  getNoise,
  repeatShapes,
  type Shape,
  type Vector,
} from './shapes';

function createPumpTruck(): Shape[][] {
  const wheels = [-4.4, -3.1, 1.4].flatMap((x) => {
    const hub: Vector = [x, 0.55, 10.9];
    return [[createBar(COLORS.tyre, 1.1, hub, hub)], [createBar(COLORS.steel, 0.45, hub, hub)]];
  });
  return [
    createBox('#e33b2c', [-5.5, 0.6, 11], [6, 1.6, 2.4]),
    createBox('#ffffff', [0.6, 0.6, 11], [1.9, 2.3, 2.4]),
    [createFront(COLORS.glass, [1.1, 1.8, 11], 1.2, 0.8)],
    ...wheels,
    [createBar('#e33b2c', 0.36, [-1, 2.2, 12], [-2.6, 5.4, 9.5])],
    [createBar('#ef4a38', 0.26, [-2.6, 5.4, 9.5], [0.4, 4.3, 3])],
    [createBar(COLORS.tyre, 0.15, [0.4, 4.3, 3], [0.55, 2.6, 2.6], [0.3, 0.9, 2.2])],
    [createBar('#74787a', 0.16, [0.29, 0.8, 2.2], [0.25, 0.1, 2.15])],
  ];
}

export function createSlabPourPicture(): Picture {
  const pourEdge = Array.from({ length: 21 }, (_, index): Vector => [
    5 - index / 2,
    0,
    1.2 + Math.sin(index * 0.7) * 0.35 + getNoise(index) * 0.25,
  ]);
  const screedMarks = repeatShapes(60, (index) => [
    createFloor(
      index % 2 ? '#b4b8b9' : '#989d9f',
      [getNoise(index) * 8 - 4.9, 0, 2.2 + getNoise(index + 0.5) * 5.5],
      1.7,
      0.05,
    ),
  ]);
  return {
    eye: [3.4, 2.9, -6.2],
    target: [-0.3, 1.3, 4],
    skyColor: '#4b95dc',
    ground: [
      ...createSoil('#b99a6d', 16),
      createFloor('#2f6fb0', [-5, 0, -3], 10, 11),
      ...createMesh([-5, 0.03, -3], 25, 13, 0.4, 0.028, '#7a3d22'),
      createFace('#a6aaac', [-5, 0, 8], [5, 0, 8], ...pourEdge),
      ...screedMarks,
    ],
    layers: [
      createSurroundings(26),
      createBox(COLORS.timber, [-5, 0, 8], [10, 0.28, 0.1]),
      [
        ...createBox(COLORS.timber, [-5.1, 0, -3], [0.1, 0.28, 11]),
        ...createBox(COLORS.timber, [5, 0, -3], [0.1, 0.28, 11]),
      ],
      ...createPumpTruck(),
      [
        ...createWorker([0.85, 0, 2.1]),
        ...createWorker([-2.2, 0, 3], '#d9f22b'),
        createBar('#7b5a33', 0.045, [-1.9, 1, 2.6], [-0.9, 0.05, 3.4]),
        ...createCage([-4, 0, -0.5], 0.4, 1.6),
      ],
    ],
  };
}

export function createRebarPicture(): Picture {
  const sheets = repeatShapes(49, (index) => [
    createFloor(
      index % 2 ? '#dcae62' : '#e5bb74',
      [(index % 7) * 1.22 - 5, 0, Math.floor(index / 7) * 1.22 - 2],
      1.2,
      1.2,
    ),
  ]);
  const spacers = repeatShapes(30, (index) =>
    createBox(
      '#c9c9c4',
      [(index % 6) * 1.2 - 4.25, 0, Math.floor(index / 6) * 1.2 - 0.85],
      [0.1, 0.07, 0.1],
    ),
  );
  return {
    eye: [1.3, 1.25, -1.7],
    target: [-0.2, 0.55, 2],
    skyColor: '#5aa0e0',
    ground: [...createSoil('#b39a74', 20), ...sheets],
    layers: [
      createSurroundings(30),
      createBox('#d8452f', [-5, 0, 6.5], [8.5, 0.45, 0.1]),
      spacers,
      createMesh([-4.8, 0.1, -1.7], 27, 27, 0.3, 0.024),
      [
        ...createCage([-0.7, 0.1, 1], 0.45, 2.2),
        ...createCage([-3.6, 0.1, 4.6], 0.45, 2.2),
        ...createWorker([0.9, 0.1, 5]),
      ],
    ],
  };
}

function createExcavator(): Shape[][] {
  return [
    [11.2, 9].map((z) => createBar(COLORS.tyre, 0.85, [-5.6, 0.42, z], [-2.6, 0.42, z])),
    repeatShapes(5, (index) => [
      createBar('#5a6068', 0.36, [index * 0.72 - 5.54, 0.42, 9], [index * 0.72 - 5.54, 0.42, 9]),
    ]),
    createBox(COLORS.yellow, [-6.2, 0.9, 9], [2.2, 1.15, 2.3]),
    createBox(COLORS.yellow, [-4, 0.9, 9], [1.4, 2.1, 1.2]),
    [
      createFront(COLORS.glass, [-3.85, 1.7, 9], 1.1, 1.15),
      createSide('#47698a', [-2.6, 1.5, 9.1], 1, 1.35),
    ],
    [createBar('#f0ac00', 0.48, [-2.5, 1.4, 10.4], [-1.6, 3.7, 9.4], [0.3, 4.2, 8])],
    [
      createBar(COLORS.steel, 0.11, [-1.5, 4.1, 9.3], [0.5, 4.7, 8]),
      createBar(COLORS.yellow, 0.32, [0.45, 4.6, 8], [0.5, 1.7, 6.8]),
    ],
    [
      createFace(
        '#3a3f46',
        [0.75, 1.85, 6.8],
        [0.95, 1.2, 6.8],
        [0.5, 0.7, 6.8],
        [-0.5, 0.85, 6.8],
        [0.2, 1.75, 6.8],
      ),
    ],
  ];
}

export function createExcavationPicture(): Picture {
  const piles = repeatShapes(22, (index) => [
    createSide(index % 2 ? '#7d5238' : '#5e3c29', [-1, -1.4, index / 2 - 3], 0.5, 1.4),
  ]);
  const struts = [6, 3.5, 1].map((z) => createBar('#2f7fd1', 0.11, [-1, -0.3, z], [1.3, -0.3, z]));
  const pipe = repeatShapes(11, (index) => [
    createBar(
      index % 3 ? '#e8742c' : '#cf5f1d',
      0.36,
      [0, -1.2, 7.6 - index],
      [0, -1.2, 6.6 - index],
    ),
  ]);
  return {
    eye: [1.1, 2.7, -4.6],
    target: [-0.5, 1.15, 5],
    skyColor: '#4f97da',
    ground: [
      ...createSoil('#b08a5a', 14),
      createFloor('#4d4338', [-1, -1.4, -3], 2.3, 11),
      createFront('#6f4d2f', [-1, -1.4, 8], 2.3, 1.4),
      ...piles,
      createSide('#3f2a1d', [1.3, -1.4, -3], 11, 1.4),
      ...pipe,
      ...struts,
    ],
    layers: [
      createSurroundings(26),
      createCone('#8f6438', [5, 0, 11], 3.4, 2.2),
      createCone('#9c7041', [4.2, 0, 7.5], 2, 1.2),
      ...createExcavator(),
      [
        ...createWorker([2.3, 0, 4.4]),
        ...repeatShapes(4, (index) => createTrafficCone([-1.9, 0, index * 1.9 - 0.4])),
      ],
    ],
  };
}
