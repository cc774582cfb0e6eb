import type { Point, Rectangle, Shape } from '@sitelog/protocol';

import { clamp } from './crop';

export type Label = Extract<Shape, { type: 'text' }>;

// Lengths in this file are in em: multiples of the label's font size.
export const LINE_HEIGHT_EM = 1.25;
export const LABEL_PADDING_X_EM = 0.6;
export const LABEL_PADDING_Y_EM = 0.35;
const MAX_LINE_WIDTH_EM = 14;
const DEFAULT_CHARACTER_WIDTH_EM = 0.59;

/** SVG cannot measure text, so widths are estimated for Inter Bold and the system's fallbacks. */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[\p{Mn}\u200d]/u, 0],
  [/[ iIjlł.,:;!'|]/u, 0.28],
  [/[frt1()/-]/u, 0.41],
  [/[mwMW@%жмшщюЖМШЩЮ]/u, 0.95],
  [/[\u{1f000}-\u{1faff}\u2600-\u27bf]/u, 1.25],
  [/[\u2e80-\u{10ffff}]/u, 1],
  [/[\p{Lu}\u0900-\u0dff]/u, 0.72],
  [/[\d\u0370-\u04ff]/u, 0.66],
];

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((width, character) => {
    const match = CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? DEFAULT_CHARACTER_WIDTH_EM);
  }, 0);
}

/** Breaks at spaces, and inside a word that is too long, as in scripts written without spaces. */
function wrapText(text: string): string[] {
  const segments = text
    .split(/(?= )/)
    .flatMap((word) => (estimateWidthEm(word) > MAX_LINE_WIDTH_EM ? Array.from(word) : [word]));
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && estimateWidthEm(line + segment) > MAX_LINE_WIDTH_EM) {
      lines.push(line);
      line = '';
    }
    line = (line + segment).trimStart();
  }
  return [...lines, line];
}

export function layOutLabel({ text, size, center }: Label): { box: Rectangle; lines: string[] } {
  const lines = wrapText(text);
  const width = size * (Math.max(...lines.map(estimateWidthEm)) + 2 * LABEL_PADDING_X_EM);
  const height = size * (lines.length * LINE_HEIGHT_EM + 2 * LABEL_PADDING_Y_EM);
  return { lines, box: { x: center.x - width / 2, y: center.y - height / 2, width, height } };
}

/** Centres `label` as near to `center` as is possible with all of it inside `crop`. */
export function positionLabel(label: Label, center: Point, crop: Rectangle): Label {
  const { box } = layOutLabel(label);
  const shrinkFactor = Math.min(1, crop.width / box.width, crop.height / box.height);
  const halfWidth = (box.width * shrinkFactor) / 2;
  const halfHeight = (box.height * shrinkFactor) / 2;
  return {
    ...label,
    size: label.size * shrinkFactor,
    center: {
      x: clamp(center.x, crop.x + halfWidth, crop.x + crop.width - halfWidth),
      y: clamp(center.y, crop.y + halfHeight, crop.y + crop.height - halfHeight),
    },
  };
}

/** Returns the topmost label at `point`, with a margin for a gloved finger. */
export function findLabel(shapes: Shape[], point: Point): Label | undefined {
  return shapes
    .filter((shape) => shape.type === 'text')
    .reverse()
    .find((label) => {
      const { box } = layOutLabel(label);
      return (
        Math.abs(point.x - label.center.x) <= (box.width + label.size) / 2 &&
        Math.abs(point.y - label.center.y) <= (box.height + label.size) / 2
      );
    });
}
