export type { Account } from './account';
export * from './accountManager';
export type { CoreServices } from './coreServices';
export { getPreferences, updatePreferences, type Preferences } from './preferences';
export type { SessionEndReason } from './session';
export * from './supportRequests';
export { getUser, updateUser } from './user';
