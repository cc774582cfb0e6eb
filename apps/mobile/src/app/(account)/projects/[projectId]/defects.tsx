export { DefectsScreen as default } from '../../../../features/defects/DefectsScreen';
