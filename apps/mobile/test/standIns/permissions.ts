import type { PermissionName, Permissions, PermissionStatus } from '../../src/services';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

/** Like a phone, it prompts only while a permission is undetermined. */
export function createFakePermissions(initialStatuses: Partial<PermissionStatuses> = {}) {
  const permissions = {
    statuses: {
      microphone: 'granted',
      camera: 'granted',
      location: 'granted',
      ...initialStatuses,
    } as PermissionStatuses,
    /** What the user answers to the next prompt. */
    promptAnswer: 'granted' as 'granted' | 'denied',
    promptedNames: [] as PermissionName[],

    getStatus: async (name) => permissions.statuses[name],
    async request(name) {
      if (permissions.statuses[name] === 'undetermined') {
        permissions.promptedNames.push(name);
        permissions.statuses[name] = permissions.promptAnswer;
      }
      return permissions.statuses[name];
    },
    openSettings: jest.fn(async () => undefined),
  };
  return permissions satisfies Permissions;
}
