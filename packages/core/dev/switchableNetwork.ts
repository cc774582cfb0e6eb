import { createStore } from 'zustand/vanilla';

import type { Connectivity, Fetch, NetworkState } from '../src';

export interface SwitchableNetwork {
  connectivity: Connectivity;
  fetch: Fetch;
  setState(changes: Partial<NetworkState>): void;
}

/** Wraps `fetch` in a network that can be put in airplane mode. */
export function createSwitchableNetwork(fetch: Fetch): SwitchableNetwork {
  const state = createStore<NetworkState>(() => ({ isConnected: true, isMetered: false }));
  return {
    connectivity: state,
    async fetch(url, request) {
      if (!state.getState().isConnected) throw new TypeError('Network request failed');
      return fetch(url, request);
    },
    setState: state.setState,
  };
}
