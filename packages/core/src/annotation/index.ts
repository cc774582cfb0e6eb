export {
  changeCrop,
  createBlankAnnotation,
  getCropFrame,
  getOutputSize,
  getZoom,
  isBlankAnnotation,
  MAX_ZOOM,
  toImagePoint,
} from './crop';
export { createHistory, pushHistory, redoHistory, undoHistory } from './history';
export { findLabel, positionLabel, type Label } from './labels';
export { buildOverlaySvg, SHAPE_COLORS } from './overlaySvg';
export { extendStroke, isStrokeComplete, startStroke, type Stroke } from './strokes';
