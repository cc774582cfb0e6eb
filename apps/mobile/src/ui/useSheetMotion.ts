import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 90;

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  scrimStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in, and lets it be dragged down. Reanimated skips the slide for Reduce Motion. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      offset.set(withTiming(0, TIMING));
    });

  return {
    panelStyle: useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] })),
    scrimStyle: useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height })),
    dragGesture,
  };
}
