export { ReportPreviewScreen as default } from '../../../features/report/ReportPreviewScreen';
