export { DaySheetScreen as default } from '../../../../../../features/daySheet/DaySheetScreen';
