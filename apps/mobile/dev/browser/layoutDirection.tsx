import type { ReactNode } from 'react';
import { I18nManager, View } from 'react-native';
import { create } from 'zustand';

import type { LayoutDirection } from '../../src/services';

const useLayoutDirection = create<{ dir?: LayoutDirection }>(() => ({}));

/** The first call precedes the first screen. A later change reloads the app, as on a phone. */
export async function applyLayoutDirection(dir: LayoutDirection): Promise<void> {
  const currentDir = useLayoutDirection.getState().dir;
  if (currentDir !== undefined && currentDir !== dir) return location.reload();

  // react-native-web leaves this constant out, and libraries read it as the screens load.
  I18nManager.isRTL = dir === 'rtl';
  document.documentElement.dir = dir;
  useLayoutDirection.setState({ dir });
}

/** react-native-web resolves `start` and `end` from the nearest view that has `dir`. */
export function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <View {...useLayoutDirection()} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
