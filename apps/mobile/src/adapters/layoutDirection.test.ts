import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { applyLayoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const items = new Map();
const storage = {
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  deleteItem: async (key) => void items.delete(key),
};

function launchApp({ isRTL, direction }) {
  I18nManager.isRTL = isRTL;
  return applyLayoutDirection(storage, direction);
}

beforeEach(() => {
  items.clear();
  jest.clearAllMocks();
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation();
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation();
});

it('does not reload when the direction is right', async () => {
  await launchApp({ isRTL: false, direction: 'ltr' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('forces right to left', async () => {
  await launchApp({ isRTL: false, direction: 'rtl' });

  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
});

it('stops a right-to-left phone from mirroring a left-to-right language', async () => {
  await launchApp({ isRTL: true, direction: 'ltr' });

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
});

it('reloads only once when the direction does not take effect', async () => {
  await launchApp({ isRTL: false, direction: 'rtl' });
  await launchApp({ isRTL: false, direction: 'rtl' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('reloads again after an earlier reload has taken effect', async () => {
  await launchApp({ isRTL: false, direction: 'rtl' });
  await launchApp({ isRTL: true, direction: 'rtl' });

  await launchApp({ isRTL: false, direction: 'rtl' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});
