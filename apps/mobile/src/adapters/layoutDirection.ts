import type { SecureStorage } from '@sitelog/core';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { LayoutDirection } from '../services';

/** Holds the direction of the last reload until it takes effect, which prevents a reload loop. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

export async function applyLayoutDirection(
  storage: SecureStorage,
  direction: LayoutDirection,
): Promise<void> {
  const isRightToLeft = direction === 'rtl';
  // Without allowRTL(false), a phone in Arabic or Hebrew would also mirror the English interface.
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);

  const pendingDirection = await storage.getItem(PENDING_DIRECTION_KEY);
  if (I18nManager.isRTL === isRightToLeft) {
    if (pendingDirection) await storage.deleteItem(PENDING_DIRECTION_KEY);
  } else if (pendingDirection !== direction) {
    await storage.setItem(PENDING_DIRECTION_KEY, direction);
    await reloadAppAsync(`layout direction changed to ${direction}`);
  }
}
