export * from './diary';
export * from './entries';
export type { EntryView } from './entryViews';
export * from './formatCoordinates';
