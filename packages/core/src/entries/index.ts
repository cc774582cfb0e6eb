export * from './diary';
export * from './entries';
export type { EntryView } from './entryViews';
export * from './formatCoordinates';
export { updateEntryDetails, updatePhotoCaption } from './entryDetails';
export * from './suggestions';
export * from './delayDuration';
