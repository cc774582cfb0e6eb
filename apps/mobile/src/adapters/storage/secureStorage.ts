import type { SecureStorage } from '@sitelog/core';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

// A background sync reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall and files do not, so a file marks each value as ours. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, 'secure-storage-keys', key);
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if (getMarkerFile(key).exists) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    const markerFile = getMarkerFile(key);
    if (!markerFile.exists) markerFile.create({ intermediates: true });
  },

  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
