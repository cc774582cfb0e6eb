import type { LocationProvider } from '@sitelog/core';
import { Accuracy, getCurrentPositionAsync, hasServicesEnabledAsync } from 'expo-location';

import type { Permissions } from '../services';

export function createLocationProvider(permissions: Permissions): LocationProvider {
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
      return { lat, lng, accuracyM, timeMs: timestamp };
    },
  };
}
