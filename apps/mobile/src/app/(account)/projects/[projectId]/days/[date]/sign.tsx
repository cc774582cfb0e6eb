export { SignOffScreen as default } from '../../../../../../features/signOff/SignOffScreen';
