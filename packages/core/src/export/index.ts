export { getDefaultCsvFormat, type CsvFormat } from './csvFormat';
export type { ExportProgress } from './exportControls';
export { ExportError, type ExportFailure } from './exportError';
export {
  deleteProjectArchive,
  exportProject,
  type ExportRequest,
  type ProjectArchive,
} from './exportProject';
export { getExportSummary, type ExportSummary } from './exportSummary';
