import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionName, PermissionStatus } from '../../src/services';
import { createPurchaseSandbox, type PurchaseSandbox } from '../fakeBilling';
import { createTranscriptionFailures, type TranscriptionFailures } from '../fakeTranscriber';

export interface DeviceSettings extends Record<PermissionName, PermissionStatus> {
  network: 'wifi' | 'cellular' | 'airplane';
  gps: 'available' | 'searching' | 'off';
  /** Replaces the browser's estimate of the free disk space. */
  availableBytes: number | null;
  /** The system's text size, 2 for 200%. */
  fontScale: number;
}

/** Regular expressions for SQL statements, with which a test reaches loading and error states. */
export interface QueryFaults {
  heldPattern: string | null;
  failingPattern: string | null;
}

/** The state of the simulated phone, which the dev panel and the browser tests change. */
export interface DevControls {
  device: StoreApi<DeviceSettings>;
  purchases: PurchaseSandbox;
  transcriptionFailures: TranscriptionFailures;
  queryFaults: StoreApi<QueryFaults>;
  /** The address of the latest request for a sign-in code. */
  codeRequest: StoreApi<{ email: string | null }>;
}

function persistStore<State>(key: string, store: StoreApi<State>): StoreApi<State> {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}'));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}

export function createDevControls(): DevControls {
  const device = createStore<DeviceSettings>(() => ({
    network: 'wifi',
    microphone: 'undetermined',
    camera: 'undetermined',
    location: 'undetermined',
    gps: 'available',
    availableBytes: null,
    fontScale: 1,
  }));
  return {
    device: persistStore('dev.device', device),
    purchases: persistStore('dev.purchases', createPurchaseSandbox()),
    transcriptionFailures: persistStore('dev.transcriptionFailures', createTranscriptionFailures()),
    queryFaults: persistStore(
      'dev.queryFaults',
      createStore<QueryFaults>(() => ({ heldPattern: null, failingPattern: null })),
    ),
    codeRequest: createStore<{ email: string | null }>(() => ({ email: null })),
  };
}
