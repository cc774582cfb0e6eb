export * from './copyLastDay';
export type { Day } from './days';
export * from './daySheetViews';
export * from './daySummaries';
export * from './editDaySheet';
export * from './suggestions';
export * from './temperature';
