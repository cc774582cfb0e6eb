import type { Clock, LocationFix, LocationProvider } from '../src';

const DEFAULT_FIX = { lat: 53.79312, lng: -1.53874, accuracyM: 4 };

/** `pending` leaves each request unanswered until `deliverFix`. */
type LocationMode = 'immediate' | 'pending' | 'denied' | 'servicesOff';

export interface FakeLocationProvider extends LocationProvider {
  setMode(mode: LocationMode): void;
  /** Answers the waiting requests. */
  deliverFix(fix?: Partial<LocationFix>): void;
  getAccessRequestCount(): number;
}

export function createFakeLocationProvider(clock: Pick<Clock, 'getTimeMs'>): FakeLocationProvider {
  const waitingRequests: ((fix: LocationFix) => void)[] = [];
  let mode: LocationMode = 'immediate';
  let accessRequestCount = 0;

  function deliverFix(fix: Partial<LocationFix> = {}): void {
    for (const resolve of waitingRequests.splice(0)) {
      resolve({ ...DEFAULT_FIX, timeMs: clock.getTimeMs(), ...fix });
    }
  }

  return {
    deliverFix,
    getAccessRequestCount: () => accessRequestCount,

    setMode(newMode) {
      mode = newMode;
    },

    async requestAccess() {
      accessRequestCount += 1;
      return mode !== 'denied';
    },

    getFix: () =>
      new Promise((resolve, reject) => {
        if (mode === 'denied' || mode === 'servicesOff') {
          reject(new Error(`no fix is available in mode ${mode}`));
          return;
        }
        waitingRequests.push(resolve);
        if (mode === 'immediate') deliverFix();
      }),
  };
}
