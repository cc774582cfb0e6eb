export {
  createBlankAnnotation,
  getCropFrame,
  getOutputSize,
  getZoom,
  isBlankAnnotation,
  MAX_ZOOM,
} from './crop';
export {
  canAddShape,
  createAnnotationEditor,
  type AnnotationEditor,
  type AnnotationTool,
} from './editor';
export { buildOverlaySvg, SHAPE_COLORS } from './overlaySvg';
