import { Mutex } from 'async-mutex';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Linking, Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { PermissionName, Permissions, PermissionStatus } from '../services';

const AUDIO_STATUSES = {
  Granted: 'granted',
  Denied: 'denied',
  Undetermined: 'undetermined',
} as const;

async function requestMicrophone(): Promise<PermissionStatus> {
  const status = AUDIO_STATUSES[await AudioManager.requestRecordingPermissions()];
  // This shows the recording notification and its Stop button. Recording works after a refusal.
  if (status === 'granted' && Platform.OS === 'android') {
    await AudioManager.requestNotificationPermissions();
  }
  return status;
}

interface PermissionProvider {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const PROVIDERS: Record<PermissionName, PermissionProvider> = {
  microphone: {
    check: async () => AUDIO_STATUSES[await AudioManager.checkRecordingPermissions()],
    request: requestMicrophone,
  },
  camera: {
    check: async () => (await getCameraPermissionsAsync()).status,
    request: async () => (await requestCameraPermissionsAsync()).status,
  },
  location: {
    check: async () => (await getForegroundPermissionsAsync()).status,
    request: async () => (await requestForegroundPermissionsAsync()).status,
  },
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const status = await PROVIDERS[name].check();
  // Android also reports `denied` after "Only this time" expires, although it would ask again.
  return status === 'denied' && Platform.OS === 'android' ? 'undetermined' : status;
}

// An Android activity keeps one permission listener, so a second prompt would strand the first.
const promptMutex = new Mutex();

export const permissions: Permissions = {
  getStatus,
  request: (name) =>
    promptMutex.runExclusive(async () => {
      // Requesting a granted location again would ask to upgrade an approximate one every time.
      const status = await getStatus(name);
      return status === 'undetermined' ? PROVIDERS[name].request() : status;
    }),
  openSettings: () => Linking.openSettings(),
};
