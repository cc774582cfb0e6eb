export { generateReport } from './generateReport';
export { REPORT_LANGUAGES, type ReportLanguage } from './labels';
export type { ReportRequest } from './prepareReport';
export { getReportDefaults, type ReportChoices, type ReportDefaults } from './reportChoices';
export { ReportGenerationError, type ReportFailure } from './reportError';
export { formatDateRange, type DateRange } from './reportLocale';
export { getDefaultReportTitle, getReportFileName, getReportReference } from './reportNames';
export { getPresetRange, listReportDays, moveRangeEnd, PERIOD_PRESETS } from './reportPeriods';
export { estimateReportSize } from './reportPlan';
export type { ReportProgress } from './reportProgress';
export * from './reports';
export {
  countIncludedEntries,
  isEntryIncluded,
  toggleDay,
  toggleEntry,
  type Exclusions,
  type ReportRange,
  type ReportSelection,
} from './reportSelection';
export { getReportSummary, listDayEntries, type ReportSummary } from './reportSummary';
