import type { LocationProvider } from '@sitelog/core';

import type { Permissions } from '../../src/services';
import { showNotice } from './components/Notice';
import type { DevControls } from './devControls';

const SITE_POSITION = { lat: 51.44872, lng: -2.60714, accuracyM: 5 };

/** An undetermined permission is granted when asked for. The dev panel can deny each one. */
export function createPermissions(device: DevControls['device']): Permissions {
  return {
    getStatus: async (name) => device.getState()[name],
    async request(name) {
      if (device.getState()[name] === 'undetermined') device.setState({ [name]: 'granted' });
      return device.getState()[name];
    },
    openSettings: () =>
      showNotice('Settings', 'A phone opens its settings here. Use the dev panel instead.'),
  };
}

/** Reports a fixed position, because most computers have no GPS. */
export function createLocationProvider(
  device: DevControls['device'],
  permissions: Permissions,
): LocationProvider {
  return {
    requestAccess: async () => (await permissions.request('location')) === 'granted',
    getFix: () =>
      new Promise((resolve, reject) => {
        const { gps, location } = device.getState();
        if (location !== 'granted') reject(new Error(`location permission is ${location}`));
        else if (gps === 'off') reject(new Error('location services are off'));
        else if (gps === 'available') resolve({ ...SITE_POSITION, timeMs: Date.now() });
      }),
  };
}
