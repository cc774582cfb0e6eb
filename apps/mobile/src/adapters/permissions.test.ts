import { setPlatform } from '../../test/libraries/platform';
import { permissions } from './permissions';

const mockSystem = { statuses: {}, answer: 'granted', promptedNames: [], isPrompting: false };

const mockGetStatus = (name) => mockSystem.statuses[name] ?? 'undetermined';
const mockCapitalize = (status) => status[0].toUpperCase() + status.slice(1);

async function mockPrompt(name) {
  if (mockSystem.isPrompting) throw new Error('a prompt replaced the listener of another');
  mockSystem.isPrompting = true;
  await new Promise(setImmediate);
  mockSystem.isPrompting = false;
  mockSystem.promptedNames.push(name);
  mockSystem.statuses[name] = mockSystem.answer;
  return mockSystem.answer;
}

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    checkRecordingPermissions: async () => mockCapitalize(mockGetStatus('microphone')),
    requestRecordingPermissions: async () => mockCapitalize(await mockPrompt('microphone')),
    requestNotificationPermissions: async () => mockCapitalize(await mockPrompt('notifications')),
  },
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: mockGetStatus('camera') }),
  requestCameraPermissionsAsync: async () => ({ status: await mockPrompt('camera') }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: mockGetStatus('location') }),
  requestForegroundPermissionsAsync: async () => ({ status: await mockPrompt('location') }),
}));

beforeEach(() => {
  Object.assign(mockSystem, { statuses: {}, answer: 'granted', promptedNames: [] });
});

it.each(['microphone', 'camera', 'location'])('prompts once for the %s', async (name) => {
  await permissions.request(name);

  expect(await permissions.request(name)).toBe('granted');
  expect(mockSystem.promptedNames).toEqual([name]);
});

it.each(['microphone', 'camera', 'location'])('reports a denied %s on iOS', async (name) => {
  mockSystem.answer = 'denied';

  await permissions.request(name);

  expect(await permissions.getStatus(name)).toBe('denied');
});

it('prompts again on Android after a one-time permission has expired', async () => {
  setPlatform('android');
  mockSystem.statuses.location = 'denied';

  expect(await permissions.request('location')).toBe('granted');
});

it('asks for notifications after the microphone on Android', async () => {
  setPlatform('android');

  await permissions.request('microphone');

  expect(mockSystem.promptedNames).toEqual(['microphone', 'notifications']);
});

it('shows concurrent prompts one after another', async () => {
  await Promise.all([permissions.request('camera'), permissions.request('location')]);

  expect(mockSystem.promptedNames).toEqual(['camera', 'location']);
});
