export { DiaryScreen as default } from '../../../../features/diary/DiaryScreen';
