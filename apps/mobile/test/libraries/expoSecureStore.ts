// expo-secure-store on the iOS keychain, which outlives the app's container.

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlock';

export const keychain = {
  items: new Map<string, { value: string; accessibility?: string }>(),
  lockState: 'unlocked' as 'unlocked' | 'locked' | 'restarted',
};

export function resetKeychain() {
  keychain.items.clear();
  keychain.lockState = 'unlocked';
}

function assertValidKey(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
}

function assertAccessible(accessibility?: string) {
  const { lockState } = keychain;
  if (lockState === 'unlocked') return;
  if (lockState === 'locked' && accessibility === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) return;
  throw new Error('User interaction is not allowed');
}

export async function getItemAsync(key: string) {
  assertValidKey(key);
  const item = keychain.items.get(key);
  if (item) assertAccessible(item.accessibility);
  return item?.value ?? null;
}

/** An update keeps the accessibility of the first write. */
export async function setItemAsync(key: string, value: string, options = {}) {
  assertValidKey(key);
  const item = keychain.items.get(key) ?? { accessibility: options.keychainAccessible };
  assertAccessible(item.accessibility);
  keychain.items.set(key, { ...item, value });
}

export async function deleteItemAsync(key: string) {
  assertValidKey(key);
  keychain.items.delete(key);
}
