import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const STEP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export interface ZoomHandle {
  toggleZoom(): void;
}

interface ZoomableViewProps {
  ref: Ref<ZoomHandle>;
  onZoomChange(isZoomed: boolean): void;
  /** A sideways swipe while not zoomed. `direction` is 1 for a swipe to the left. */
  onSwipe(direction: 1 | -1): void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({
  ref,
  onZoomChange,
  onSwipe,
  children,
}: ZoomableViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function moveTo(newX: number, newY: number): void {
    'worklet';
    const overflowFraction = (scale.get() - 1) / 2;
    x.set(clamp(newX, -width * overflowFraction, width * overflowFraction));
    y.set(clamp(newY, -height * overflowFraction, height * overflowFraction));
  }

  function toggleZoom(): void {
    const isZoomed = scale.get() > 1;
    scale.set(withTiming(isZoomed ? 1 : STEP_SCALE));
    x.set(withTiming(0));
    y.set(withTiming(0));
    onZoomChange(!isZoomed);
  }
  useImperativeHandle(ref, () => ({ toggleZoom }));

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // The point between the fingers stays where it is.
      const [originX, originY] = [focalX - width / 2, focalY - height / 2];
      scale.set(scale.get() * factor);
      moveTo(originX + (x.get() - originX) * factor, originY + (y.get() - originY) * factor);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveTo(x.get() + changeX, y.get() + changeY))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const isSideways =
        Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (isCompleted && scale.get() === 1 && isSideways) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }
    });
  const doubleTap = Gesture.Tap().numberOfTaps(2).maxDistance(10).runOnJS(true).onStart(toggleZoom);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
