import type { Clock, LocationProvider } from '@sitelog/core';
import { Accuracy, getCurrentPositionAsync, hasServicesEnabledAsync } from 'expo-location';
import { Platform } from 'react-native';

import type { Permissions } from '../services';

export function createLocationProvider(permissions: Permissions, clock: Clock): LocationProvider {
  return {
    requestAccess: async () => (await permissions.request('location')) === 'granted',

    async getFix() {
      if (!(await hasServicesEnabledAsync())) throw new Error('location services are off');
      const { coords, timestamp } = await getCurrentPositionAsync({
        accuracy: Accuracy.High,
        // Android's dialog would cover the recording.
        mayShowUserSettingsDialog: false,
      });
      const { latitude: lat, longitude: lng, accuracy } = coords;
      // iOS marks an invalid accuracy as negative, and Android a missing one as zero.
      const accuracyM = accuracy !== null && accuracy > 0 ? accuracy : null;
      // Android's fix is at most two seconds old, but can carry satellite time, which would look
      // stale on a phone whose clock is ahead. iOS uses the phone's clock and checks no age.
      const timeMs = Platform.OS === 'android' ? clock.getTimeMs() : timestamp;
      return { lat, lng, accuracyM, timeMs };
    },
  };
}
