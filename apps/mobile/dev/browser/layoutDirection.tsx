import type { ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type { LayoutDirection } from '../../src/services';

const useLayoutDirection = create<{ dir: LayoutDirection }>(() => ({ dir: 'ltr' }));

/** A page changes its direction without a reload. */
export async function applyLayoutDirection(dir: LayoutDirection): Promise<void> {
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
