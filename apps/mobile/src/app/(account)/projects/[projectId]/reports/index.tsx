export { ReportListScreen as default } from '../../../../../features/report/ReportListScreen';
