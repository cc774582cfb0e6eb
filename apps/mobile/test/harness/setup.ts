import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanup';
import { nodeHost } from './nodeHost';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireMock('react-native-reanimated/mock'));
// The router's testing library installs this mock again, so the additions belong in the mock itself.
jest.mock('react-native-reanimated/mock', () => {
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  const { useState } = jest.requireActual('react');
  return {
    ...reanimated,
    useReducedMotion: () => false,
    // The mock's own shared value is reset by every render.
    useSharedValue: (value: unknown) => useState(reanimated.useSharedValue(value))[0],
  };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro takes this source too. In the compiled file, Babel finds only some of the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// FlashList's own set-up replaces the component with an export that does not exist.
jest.dontMock('@shopify/flash-list');

// These are large or native, and none of them runs on a phone.
for (const specifier of ['libsql', 'playwright-core', 'sharp']) {
  jest.doMock(specifier, () => nodeHost.requireModule(specifier));
}

configure({ asyncUtilTimeout: 30_000 });

// SQLite and the server answer in their own time, as on a phone, so React must not expect `act`
// around every update. Tests wait with `findBy` and `waitFor`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
