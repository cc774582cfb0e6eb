import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { startConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(async () => undefined),
  addEventListener: jest.fn(),
}));

const WIFI = { isConnected: true, details: { isConnectionExpensive: false, strength: 90 } };
const CELLULAR = { isConnected: true, details: { isConnectionExpensive: true } };

async function setUp(initialState = WIFI) {
  NetInfo.fetch.mockResolvedValue(initialState);
  const connectivity = await startConnectivity(jest.fn());
  const listener = jest.fn();
  connectivity.subscribe(listener);
  return { connectivity, listener, emitState: NetInfo.addEventListener.mock.lastCall[0] };
}

it.each([
  ['cellular', CELLULAR, { isConnected: true, isMetered: true }],
  ['no', { isConnected: false, details: null }, { isConnected: false, isMetered: false }],
  ['an unknown', { isConnected: null, details: null }, { isConnected: true, isMetered: false }],
])('starts with %s connection', async (_name, netInfoState, expectedState) => {
  const { connectivity } = await setUp(netInfoState);

  expect(connectivity.getState()).toEqual(expectedState);
});

it('notifies of a change of network', async () => {
  const { listener, emitState } = await setUp();

  emitState(CELLULAR);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a change of signal strength', async () => {
  const { listener, emitState } = await setUp();

  emitState({ ...WIFI, details: { ...WIFI.details, strength: 40 } });

  expect(listener).not.toHaveBeenCalled();
});

it('polls no third party', async () => {
  await setUp();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('refreshes when the app returns to the foreground', async () => {
  await setUp();

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
