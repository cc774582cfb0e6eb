import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const backgroundColor = useColors().background;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return { headerShown: false, contentStyle: { backgroundColor }, animation };
}
