import {
  COLORS,
  createBrickFace,
  createSoil,
  createSurroundings,
  createTrafficCone,
} from './parts';
import type { Picture } from './render';
import {
  createBar,
  createBox,
  createFloor,
  createFront,
  getNoise,
  mixColors,
  repeatShapes,
  type Vector,
} from './shapes';

export function createBrickworkPicture(): Picture {
  const getBrickCount = (courseIndex: number): number =>
    courseIndex < 9 ? 20 : 17 - Math.floor(courseIndex / 2);
  const blocks = repeatShapes(36, (index) => {
    const courseIndex = Math.floor(index / 9);
    const left = (index % 9) * 0.45 - 2.7 - (courseIndex % 2) * 0.22;
    return createBox(
      mixColors('#c4c6c4', '#a7aaa9', getNoise(index)),
      [left, courseIndex * 0.225, 0.24],
      [0.44, 0.215, 0.1],
    );
  });
  const mortar = repeatShapes(18, (index) => [
    createFront(
      '#d9cfba',
      [-2.6, index * 0.075 - 0.011, 0.004],
      (getBrickCount(index) - (index % 2) / 2) * 0.225 - 0.02,
      0.07,
    ),
  ]);
  const bricks = createBrickFace([-2.6, 0, 0], 18, getBrickCount);
  const isFront = (shape: (typeof bricks)[number]): boolean =>
    shape.points.every(([, , z]) => z === 0);
  return {
    eye: [1.35, 1.3, -2],
    target: [0, 0.72, 0.1],
    skyColor: '#4f9ae0',
    ground: [...createSoil('#b59b73', 8), createFloor(COLORS.concrete, [-4, 0, -0.35], 7, 5)],
    layers: [
      createSurroundings(24),
      blocks,
      createBox('#f2d65c', [-2.6, 0, 0.15], [3.7, 0.8, 0.06]),
      bricks.filter((shape) => !isFront(shape)),
      mortar,
      bricks.filter(isFront),
      [createBar('#ff2f7d', 0.005, [0.2, 0.74, -0.01], [2, 0.74, -0.01])],
      createBox(COLORS.yellow, [0.5, 0.665, 0.02], [0.7, 0.05, 0.03]),
      [createBar('#37b34a', 0.022, [0.82, 0.69, 0.02], [0.88, 0.69, 0.02])],
    ],
  };
}

export function createCrackPicture(): Picture {
  const panels = repeatShapes(12, (index) => [
    createFront(
      mixColors('#d3d0c7', '#b7b5ae', getNoise(index)),
      [(index % 6) * 1.2 - 4.2, Math.floor(index / 6) * 1.5, 0],
      1.19,
      1.49,
    ),
  ]);
  const tieHoles = repeatShapes(48, (index) => {
    const center: Vector = [(index % 12) * 0.6 - 3.9, Math.floor(index / 12) * 0.75 + 0.37, 0];
    return [createBar('#77756f', 0.04, center, center)];
  });
  const getCrackPoint = (index: number): Vector => [
    -0.6 + index * 0.055 + getNoise(index) * 0.07,
    2.02 - index * 0.055 + getNoise(index + 0.5) * 0.04,
    0,
  ];
  const crack = repeatShapes(22, (index) => [
    createBar('#33302c', 0.022 - index * 0.0008, getCrackPoint(index), getCrackPoint(index + 1)),
  ]);
  return {
    eye: [1.3, 1.5, -3.5],
    target: [-0.2, 1.25, 0],
    skyColor: '#4f9ae0',
    ground: [createFloor('#a9a59b', [-50, 0, -50], 100, 100)],
    layers: [
      [createFront('#8d8b85', [-4.2, 0, 0], 7.2, 3)],
      panels,
      tieHoles,
      [createFront('#6f6e6b', [-1.7, 0, 0], 1.1, 2.05)],
      [
        createFront('#a9d0ee', [-1.55, 0.9, 0], 0.95, 1.1),
        createFront('#bfa47c', [-1.55, 0.05, 0], 0.95, 0.85),
      ],
      [createFront('#2165a3', [-1.55, 0.9, 0], 0.95, 0.3)],
      crack,
      [
        createBar('#d8452f', 0.07, [1.05, 0, -0.5], [1.05, 1.5, -0.5]),
        createBar('#6c7680', 0.05, [1.05, 1.55, -0.5], [1.05, 3.2, -0.5]),
        ...createTrafficCone([-1.6, 0, -0.5]),
      ],
    ],
  };
}
