export { CaptureError, type CaptureErrorCode } from './captureError';
export type { CaptureManager } from './captureManager';
export type { AutomaticStopReason, CaptureState, LocationSearch } from './captureState';
export {
  getDraftContent,
  hasDraftMedia,
  isDraftStale,
  listDraftSummaries,
  type DraftContent,
  type DraftDetails,
  type DraftLanguages,
  type DraftPhoto,
  type DraftSummary,
  type EntryLocation,
} from './draft';
export { listUnfinishedPhotos } from './entryPhotoList';
export { getAnnotatablePhoto, type AnnotatablePhoto } from './photoAnnotation';
export type { AddedPhotos } from './photoImport';
export { getStorageLevel, type StorageLevel } from './storageLevel';
