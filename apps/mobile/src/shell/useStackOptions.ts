import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const backgroundColor = useColors().background;
  const animation = useReducedMotion() ? 'fade' : 'default';
  return {
    headerShown: false,
    contentStyle: { backgroundColor },
    animation,
    // By default iOS 26 goes back for a swipe anywhere, such as one along a waveform or a photo.
    fullScreenGestureEnabled: false,
  };
}
