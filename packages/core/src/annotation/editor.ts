import {
  lineSchema,
  MAX_ANNOTATION_SHAPE_COUNT,
  type Annotation,
  type Point,
  type Shape,
} from '@sitelog/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ImageSize } from '../ports';
import { changeCrop, getCropFrame, toImagePoint } from './crop';
import { createHistory, pushHistory, redoHistory, undoHistory, type History } from './history';
import { findLabel, positionLabel, type Label } from './labels';
import { extendStroke, isStrokeComplete, startStroke } from './strokes';

// Shapes are drawn at these sizes on screen, whatever the zoom.
const STROKE_WIDTH_PT = 5;
const FONT_SIZE_PT = 19;

export type AnnotationTool = 'zoom' | Shape['type'];

export interface EditorState {
  history: History<Annotation>;
  /** The annotation as the gesture in progress has changed it. */
  preview: Annotation | null;
  tool: AnnotationTool;
  color: Shape['color'];
  canvasSize: ImageSize;
  /** The label whose text is being typed. A new label has no text yet. */
  editedLabel: Label | null;
}

/** Every point is in points from the canvas's top left corner. */
export interface AnnotationEditor {
  state: StoreApi<EditorState>;
  /** The text tool starts the photo's first label at once, in the centre. */
  selectTool(tool: AnnotationTool): void;
  beginDrag(point: Point): void;
  moveDrag(point: Point): void;
  /** Abandons the drag that the first finger began. */
  beginPinch(focalPoint: Point): void;
  movePinch(focalPoint: Point, zoomFactor: number): void;
  endGesture(type: Gesture['type'], isCompleted: boolean): void;
  zoomBy(zoomFactor: number): void;
  /** Opens the label at `point`, or a new one there. */
  openLabel(point: Point): void;
  /** Empty text removes the label, and null leaves it as it was. */
  closeLabel(text: string | null): void;
  undo(): void;
  redo(): void;
}

type Gesture =
  { type: 'drag'; getPreview(point: Point): Annotation | null } | { type: 'pinch'; from: Point };

export function canAddShape({ shapes }: Annotation): boolean {
  return shapes.length < MAX_ANNOTATION_SHAPE_COUNT;
}

function replaceShape(annotation: Annotation, oldShape: Shape, newShapes: Shape[]): Annotation {
  const shapes = annotation.shapes.filter((shape) => shape !== oldShape);
  return { ...annotation, shapes: [...shapes, ...newShapes] };
}

export function createAnnotationEditor(
  imageSize: ImageSize,
  initial: Annotation,
): AnnotationEditor {
  const state = createStore<EditorState>(() => ({
    history: createHistory(initial),
    preview: null,
    tool: 'arrow',
    color: 'yellow',
    canvasSize: imageSize,
    editedLabel: null,
  }));
  let gesture: Gesture | null = null;

  const getPresent = (): Annotation => state.getState().history.present;

  function getImagePoint(point: Point): Point {
    return toImagePoint(point, getPresent().crop, state.getState().canvasSize);
  }

  function toPixels(sizePt: number): number {
    return sizePt / getCropFrame(getPresent().crop, state.getState().canvasSize).scale;
  }

  function getCanvasCenter(): Point {
    const { width, height } = state.getState().canvasSize;
    return { x: width / 2, y: height / 2 };
  }

  function withChangedCrop(zoomFactor: number, from: Point, to: Point): Annotation {
    const present = getPresent();
    const change = { zoomFactor, from, to };
    return {
      ...present,
      crop: changeCrop(present.crop, imageSize, state.getState().canvasSize, change),
    };
  }

  function commit(annotation: Annotation): void {
    if (JSON.stringify(annotation) === JSON.stringify(getPresent())) return;
    state.setState(({ history }) => ({ history: pushHistory(history, annotation) }));
  }

  function createDrag(origin: Point): (point: Point) => Annotation | null {
    const { tool, color } = state.getState();
    const present = getPresent();
    const start = getImagePoint(origin);

    if (tool === 'zoom' || tool === 'text') {
      const label = tool === 'text' ? findLabel(present.shapes, start) : undefined;
      if (!label) return (point) => withChangedCrop(1, origin, point);
      return (point) => {
        const { x, y } = getImagePoint(point);
        const center = { x: label.center.x + x - start.x, y: label.center.y + y - start.y };
        return replaceShape(present, label, [positionLabel(label, center, present.crop)]);
      };
    }

    let stroke = startStroke(tool, { color, size: toPixels(STROKE_WIDTH_PT) }, start);
    return (point) => {
      stroke = extendStroke(stroke, getImagePoint(point));
      if (!canAddShape(present) || !isStrokeComplete(stroke)) return null;
      return { ...present, shapes: [...present.shapes, stroke] };
    };
  }

  function openLabel(point: Point): void {
    const { color } = state.getState();
    const center = getImagePoint(point);
    const newLabel: Label = { type: 'text', color, size: toPixels(FONT_SIZE_PT), center, text: '' };
    const existingLabel = findLabel(getPresent().shapes, center);
    state.setState({ editedLabel: existingLabel ?? (canAddShape(getPresent()) ? newLabel : null) });
  }

  return {
    state,
    openLabel,

    selectTool(tool) {
      state.setState({ tool });
      const hasLabel = getPresent().shapes.some(({ type }) => type === 'text');
      if (tool === 'text' && !hasLabel) openLabel(getCanvasCenter());
    },

    beginDrag(point) {
      if (gesture?.type !== 'pinch') gesture = { type: 'drag', getPreview: createDrag(point) };
    },

    moveDrag(point) {
      if (gesture?.type === 'drag') state.setState({ preview: gesture.getPreview(point) });
    },

    beginPinch(focalPoint) {
      gesture = { type: 'pinch', from: focalPoint };
      state.setState({ preview: null });
    },

    movePinch(focalPoint, zoomFactor) {
      if (gesture?.type !== 'pinch') return;
      state.setState({ preview: withChangedCrop(zoomFactor, gesture.from, focalPoint) });
    },

    endGesture(type, isCompleted) {
      if (gesture?.type !== type) return;
      gesture = null;
      const { preview } = state.getState();
      if (preview && isCompleted) commit(preview);
      state.setState({ preview: null });
    },

    zoomBy(zoomFactor) {
      commit(withChangedCrop(zoomFactor, getCanvasCenter(), getCanvasCenter()));
    },

    closeLabel(typedText) {
      const { editedLabel } = state.getState();
      if (editedLabel && typedText !== null) {
        const present = getPresent();
        const text = lineSchema.parse(typedText);
        const label = positionLabel({ ...editedLabel, text }, editedLabel.center, present.crop);
        commit(replaceShape(present, editedLabel, text === '' ? [] : [label]));
      }
      state.setState({ editedLabel: null });
    },

    undo: () => state.setState(({ history }) => ({ history: undoHistory(history) })),
    redo: () => state.setState(({ history }) => ({ history: redoHistory(history) })),
  };
}
