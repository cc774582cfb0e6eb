export { generateReport } from './generateReport';
export { REPORT_LANGUAGES, type ReportLanguage } from './labels';
export type { ReportRequest } from './prepareReport';
export { getReportDefaults, type ReportChoices, type ReportDefaults } from './reportChoices';
export { listDayEntries, listReportDays, type ReportDay } from './reportDays';
export { ReportGenerationError, type ReportFailure } from './reportError';
export { formatDateRange, type DateRange } from './reportLocale';
export { getDefaultReportTitle, getReportFileName, getReportReference } from './reportNames';
export { getPresetRange, moveRangeEnd, PERIOD_PRESETS } from './reportPeriods';
export { estimateReportSize } from './reportPlan';
export type { ReportProgress } from './reportProgress';
export * from './reports';
export {
  isCategoryIncluded,
  isDayIncluded,
  isEntryIncluded,
  setDayIncluded,
  toggleEntry,
  type CategoryOption,
  type Exclusions,
  type ReportRange,
  type ReportSelection,
} from './reportSelection';
export { getReportSummary, hasReportContent, type ReportSummary } from './reportSummary';
