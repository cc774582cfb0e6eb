export * from './diary';
export * from './entries';
export { canRemovePhoto, removeEntryPhoto } from './entryPhotos';
export type { EntryView } from './entryViews';
export * from './formatCoordinates';
export { updateEntryDetails, updatePhotoCaption } from './entryDetails';
export * from './suggestions';
export * from './delayDuration';
