import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity, NetworkState, ReportError } from '@sitelog/core';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

function toNetworkState({ isConnected, details }: NetInfoState): NetworkState {
  // An unknown state counts as connected, so that a request finds out.
  return { isConnected: isConnected !== false, isMetered: details?.isConnectionExpensive ?? false };
}

export async function startConnectivity(reportError: ReportError): Promise<Connectivity> {
  // The default polls a Google address. Core learns from its own requests what is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const initialState = toNetworkState(await NetInfo.fetch());
  const store = createStore(() => initialState);

  NetInfo.addEventListener((netInfoState) => {
    const state = toNetworkState(netInfoState);
    // Android also reports each change of signal strength, which must not restart the queues.
    if (!shallow(state, store.getState())) store.setState(state);
  });
  // iOS does not deliver the changes that happen while the app is suspended.
  AppState.addEventListener('change', (status) => {
    if (status === 'active') NetInfo.refresh().catch(reportError);
  });
  return store;
}
