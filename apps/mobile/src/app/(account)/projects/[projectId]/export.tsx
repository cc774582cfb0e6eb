export { ExportScreen as default } from '../../../../features/projectExport/ExportScreen';
