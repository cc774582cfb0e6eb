export type { DayChange, DayFollowUp, DayItemLabel } from './compareItems';
export * from './signOffViews';
export * from './signature';
export * from './signDay';
