import { createContainer } from '../../../test/libraries/expoFileSystem';
import { secureStorage } from './secureStorage';

const mockKeychain = { items: new Map(), isLocked: false };

jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  setItemAsync: async (key, value, options) => mockKeychain.items.set(key, { value, ...options }),
  deleteItemAsync: async (key) => mockKeychain.items.delete(key),
  async getItemAsync(key) {
    const item = mockKeychain.items.get(key);
    if (item && mockKeychain.isLocked && item.keychainAccessible !== 'afterFirstUnlock') {
      throw new Error('User interaction is not allowed');
    }
    return item?.value ?? null;
  },
}));

beforeEach(async () => {
  Object.assign(mockKeychain, { items: new Map(), isLocked: false });
  createContainer();
  await secureStorage.setItem('session', 'token');
});

it('reads a value while the phone is locked', async () => {
  mockKeychain.isLocked = true;

  expect(await secureStorage.getItem('session')).toBe('token');
});

it('replaces a value', async () => {
  await secureStorage.setItem('session', 'refreshed');

  expect(await secureStorage.getItem('session')).toBe('refreshed');
});

it('deletes a value', async () => {
  await secureStorage.deleteItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('erases a value from an earlier install', async () => {
  createContainer();

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.items.size).toBe(0);
});
