import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useColors } from './theme';
import { RADIUS } from './tokens';

const THUMB_TRANSITION = LinearTransition.duration(140);

/** Draws a switch's state. The row around it takes the touches. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.strong : colors.outline },
      ]}
    >
      <Animated.View
        layout={THUMB_TRANSITION}
        style={[styles.thumb, { backgroundColor: isOn ? colors.onStrong : colors.switchThumb }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderRadius: RADIUS.full, alignItems: 'flex-start' },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 28, height: 28, borderRadius: RADIUS.full },
});
