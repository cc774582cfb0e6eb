export { AccountLayout as default } from '../../shell/AccountLayout';

// A deep link opens on top of Projects, so that Back has somewhere to go.
export const unstable_settings = { anchor: 'index' };
