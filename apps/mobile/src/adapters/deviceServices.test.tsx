import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { isTaskDefined } from 'expo-task-manager';
import { Linking } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { addCleanup } from '../../test/harness/cleanup';
import { createContainer } from '../../test/libraries/expoFileSystem';
import { setPlatform } from '../../test/libraries/platform';
import { createI18n } from '../i18n/i18n';
import { createDeviceServices } from './deviceServices';

const mockWakeLockTags = new Set();

jest.mock('expo-crypto', () => jest.requireActual('../../test/libraries/expoCrypto'));
jest.mock('expo-file-system', () => jest.requireActual('../../test/libraries/expoFileSystem'));
jest.mock('react-native-audio-api', () => jest.requireActual('../../test/libraries/audioApi'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockWakeLockTags.add(tag),
  deactivateKeepAwake: async (tag) => mockWakeLockTags.delete(tag),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-pdf-renderer', () => () => null);

beforeEach(createContainer);

function createServices(apiUrl = 'https://api.example.com') {
  const legalUrls = { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' };
  Constants.expoConfig.extra = { apiUrl, legalUrls };
  return createDeviceServices(createI18n());
}

it('defines the background task when it is imported', () => {
  expect(isTaskDefined('sync')).toBe(true);
});

describe('API URL', () => {
  it('loses a trailing slash', async () => {
    const { apiUrl } = await createServices('https://api.example.com/');

    expect(apiUrl).toBe('https://api.example.com');
  });

  it('may be http: in a development build', async () => {
    const { apiUrl } = await createServices('http://127.0.0.1:3000');

    expect(apiUrl).toBe('http://127.0.0.1:3000');
  });

  it('is refused as http: in a release build', async () => {
    addCleanup(jest.replaceProperty(globalThis, '__DEV__', false).restore);

    await expect(createServices('http://api.example.com')).rejects.toThrow(
      'expected an https: URL, received http://api.example.com',
    );
  });
});

it.each([
  ['ios', 'https://maps.apple.com/?ll=0.000000,-1.538740&q=0.000000,-1.538740'],
  ['android', 'geo:0.000000,-1.538740?q=0.000000,-1.538740'],
])('opens the maps app on %s', async (os, expectedUrl) => {
  const { openMap } = await createServices();
  setPlatform(os);

  await openMap(1e-7, -1.53874);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('keeps the screen awake for one caller after another has finished', async () => {
  const { keepScreenAwake } = await createServices();
  const releaseFirst = keepScreenAwake();
  keepScreenAwake();

  releaseFirst();

  await waitFor(() => expect(mockWakeLockTags.size).toBe(1));
});

it('plays a warning as a notification haptic', async () => {
  const { playHaptic } = await createServices();

  playHaptic('warning');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Warning);
});

it('reports only the pages of a PDF that exist', async () => {
  const { PdfView } = await createServices();
  const onPageChange = jest.fn();
  render(<PdfView uri="file:///a.pdf" onPageChange={onPageChange} onError={jest.fn()} />);

  for (const pageIndex of [-1, 0]) {
    fireEvent(screen.UNSAFE_getByType(PdfRendererView), 'pageChange', pageIndex, 3);
  }

  expect(onPageChange.mock.calls).toEqual([[0, 3]]);
});
