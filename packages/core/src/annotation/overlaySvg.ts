import type { Annotation, Point, Shape } from '@sitelog/protocol';
import escapeHtml from 'escape-html';

import { getOutputSize } from './crop';
import {
  LABEL_PADDING_X_EM,
  LABEL_PADDING_Y_EM,
  layOutLabel,
  LINE_HEIGHT_EM,
  type Label,
} from './labels';
import { getDistance, type Stroke } from './strokes';

export const SHAPE_COLORS: Record<Shape['color'], string> = {
  red: '#FF3B30',
  yellow: '#FFD21F',
  white: '#FFFFFF',
};

/** Drawn under every shape, so that each colour is legible on any photo. */
const BACKDROP_COLOR = '#101214';
const OUTLINE_WIDTH_RATIO = 1.6;
const ARROW_HEAD_LENGTH_RATIO = 6;
const ARROW_HEAD_ANGLE_RAD = Math.PI / 5.5;
const BASELINE_OFFSET_EM = 0.98;

/** Hebrew, Arabic, Indic and South-East Asian scripts, whose glyphs join or change order. */
const COMPLEX_SCRIPT_PATTERN = /[\u0590-\u109f\u1780-\u17ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
const NON_XML_CHARACTERS = /[\p{Cc}\ufffe\uffff]/gu;

function formatNumber(value: number): string {
  return String(Math.round(value * 100) / 100);
}

function formatElement(
  name: string,
  values: Record<string, string | number>,
  content = '',
): string {
  const attributes = Object.entries(values).map(
    ([key, value]) => `${key}="${typeof value === 'number' ? formatNumber(value) : value}"`,
  );
  return `<${name} ${attributes.join(' ')}>${content}</${name}>`;
}

function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${formatNumber(x)} ${formatNumber(y)}`).join('L')}`;
}

function formatArrowPath(start: Point, end: Point, size: number): string {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const headLength = Math.min(size * ARROW_HEAD_LENGTH_RATIO, getDistance(start, end) * 0.6);
  const getHeadPoint = (offset: number): Point => ({
    x: end.x - headLength * Math.cos(angle + offset),
    y: end.y - headLength * Math.sin(angle + offset),
  });
  const head = [getHeadPoint(ARROW_HEAD_ANGLE_RAD), end, getHeadPoint(-ARROW_HEAD_ANGLE_RAD)];
  return formatPolyline([start, end]) + formatPolyline(head);
}

function formatOutline(stroke: Stroke, style: Record<string, string | number>): string {
  if (stroke.type === 'freehand') {
    return formatElement('path', { d: formatPolyline(stroke.points), ...style });
  }
  const { start, end, size } = stroke;
  if (stroke.type === 'arrow') {
    return formatElement('path', { d: formatArrowPath(start, end, size), ...style });
  }
  return formatElement('ellipse', {
    cx: (start.x + end.x) / 2,
    cy: (start.y + end.y) / 2,
    rx: Math.max(size, Math.abs(end.x - start.x) / 2),
    ry: Math.max(size, Math.abs(end.y - start.y) / 2),
    ...style,
  });
}

function formatStroke(stroke: Stroke): string {
  const style = { fill: 'none', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  const backdrop = formatOutline(stroke, {
    ...style,
    stroke: BACKDROP_COLOR,
    'stroke-opacity': 0.6,
    'stroke-width': stroke.size * OUTLINE_WIDTH_RATIO,
  });
  const color = SHAPE_COLORS[stroke.color];
  return backdrop + formatOutline(stroke, { ...style, stroke: color, 'stroke-width': stroke.size });
}

function formatLabel(label: Label): string {
  const { size, center, color } = label;
  const { box, lines } = layOutLabel(label);
  const backdrop = { ...box, rx: size / 2, fill: BACKDROP_COLOR, 'fill-opacity': 0.85 };
  const paddingX = LABEL_PADDING_X_EM * size;
  // On a phone, only text with an inline size is shaped, and such text is positioned by its left edge.
  const alignment: Record<string, string | number> = COMPLEX_SCRIPT_PATTERN.test(label.text)
    ? { x: box.x + paddingX, 'inline-size': box.width - paddingX * 1.5 }
    : { x: center.x, 'text-anchor': 'middle' };
  const texts = lines.map((line, index) => {
    const y = box.y + size * (LABEL_PADDING_Y_EM + index * LINE_HEIGHT_EM + BASELINE_OFFSET_EM);
    const font = { 'font-family': 'Inter_700Bold, sans-serif', 'font-size': size };
    const attributes = { ...alignment, y, ...font, fill: SHAPE_COLORS[color] };
    return formatElement('text', attributes, escapeHtml(line.replace(NON_XML_CHARACTERS, '')));
  });
  return formatElement('rect', backdrop) + texts.join('');
}

/** Returns the SVG document that is drawn over the crop, in the editor and in the saved image. */
export function buildOverlaySvg({ crop, shapes }: Annotation): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    ...getOutputSize(crop),
    viewBox: `${crop.x} ${crop.y} ${crop.width} ${crop.height}`,
    preserveAspectRatio: 'none',
  };
  const elements = shapes.map((shape) =>
    shape.type === 'text' ? formatLabel(shape) : formatStroke(shape),
  );
  return formatElement('svg', attributes, elements.join(''));
}
