import { createTestClock } from '@sitelog/core/test/testClock';
import { Accuracy, getCurrentPositionAsync, hasServicesEnabledAsync } from 'expo-location';

import { setPlatform } from '../../test/libraries/platform';
import { createFakePermissions } from '../../test/standIns/permissions';
import { createLocationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const clock = createTestClock();

function setUp({ accuracy = 4, areServicesOn = true, location = 'granted' } = {}) {
  hasServicesEnabledAsync.mockResolvedValue(areServicesOn);
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 0, longitude: -1.5, accuracy },
    timestamp: 1000,
  });
  return createLocationProvider(createFakePermissions({ location }), clock);
}

it("returns the fix with the provider's own time on iOS", async () => {
  expect(await setUp().getFix()).toEqual({ lat: 0, lng: -1.5, accuracyM: 4, timeMs: 1000 });
});

it("gives a fix with satellite time the phone's time on Android", async () => {
  setPlatform('android');

  expect(await setUp().getFix()).toMatchObject({ timeMs: clock.getTimeMs() });
});

it('asks for high accuracy without a dialog', async () => {
  await setUp().getFix();

  const expectedOptions = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };
  expect(getCurrentPositionAsync).toHaveBeenLastCalledWith(expectedOptions);
});

it.each([-1, 0, null])('treats an accuracy of %s as unknown', async (accuracy) => {
  expect(await setUp({ accuracy }).getFix()).toMatchObject({ accuracyM: null });
});

it('rejects when location services are off', async () => {
  await expect(setUp({ areServicesOn: false }).getFix()).rejects.toThrow('services are off');
});

it.each([
  ['undetermined', true],
  ['denied', false],
])('requests access when the permission is %s', async (location, isGranted) => {
  expect(await setUp({ location }).requestAccess()).toBe(isGranted);
});
