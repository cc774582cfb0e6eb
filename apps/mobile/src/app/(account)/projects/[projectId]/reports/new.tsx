export { ReportBuilderScreen as default } from '../../../../../features/report/ReportBuilderScreen';
