export * from './copyLastDay';
export type { Day } from './days';
export * from './daySheetViews';
export * from './daySummaries';
export * from './editDaySheet';
export * from './replacedNote';
export { findRepeatedCrew } from './rowNames';
export * from './suggestions';
export * from './temperature';
