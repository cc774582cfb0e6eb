import { Platform } from 'react-native';

import { addCleanup } from '../harness/cleanup';

/** Makes the adapters, and the fakes of their libraries, behave as on `os` for one test. */
export function setPlatform(os: 'ios' | 'android') {
  addCleanup(jest.replaceProperty(Platform, 'OS', os).restore);
}
