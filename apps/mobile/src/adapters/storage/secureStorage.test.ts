import { createContainer } from '../../../test/libraries/expoFileSystem';
import { keychain, resetKeychain } from '../../../test/libraries/expoSecureStore';
import { secureStorage } from './secureStorage';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/libraries/expoFileSystem'));
jest.mock('expo-secure-store', () => jest.requireActual('../../../test/libraries/expoSecureStore'));

beforeEach(async () => {
  resetKeychain();
  createContainer();
  await secureStorage.setItem('session', 'token');
});

it('reads a value while the phone is locked', async () => {
  keychain.lockState = 'locked';

  expect(await secureStorage.getItem('session')).toBe('token');
});

it('rejects before the first unlock, so that the session does not look absent', async () => {
  keychain.lockState = 'restarted';

  await expect(secureStorage.getItem('session')).rejects.toThrow('User interaction');
});

it('writes a refreshed value while the phone is locked', async () => {
  keychain.lockState = 'locked';

  await secureStorage.setItem('session', 'refreshed');

  expect(await secureStorage.getItem('session')).toBe('refreshed');
});

it('has no value on another phone that was restored from a backup', async () => {
  keychain.items.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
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
  expect(keychain.items.size).toBe(0);
});
