import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useCaptureState } from './useCaptureState';

const BAR_COUNT = 48;
const BAR_WIDTH = 3.5;
const MAX_BAR_HEIGHT = 104;

interface LevelMeterProps {
  isRecording: boolean;
  lastClip: { waveform: number[] } | undefined;
}

/** Scrolls the microphone's level while recording, and rests on the last clip's waveform. */
export function LevelMeter({ isRecording, lastClip }: LevelMeterProps): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const liveLevels = useCaptureState((state) => (isFocused ? state.levels : null)) ?? [];
  const waveform = isRecording ? [] : (lastClip?.waveform ?? []);

  function formatBar(level: number, index: number): string {
    const length = Math.max(1, (level / 100) * Math.min(MAX_BAR_HEIGHT, height - SPACING.sm));
    return `M${((index + 0.5) * width) / BAR_COUNT} ${(height - length) / 2}v${length}`;
  }

  const restingLevels = Array.from(
    { length: BAR_COUNT },
    (_, index) => waveform[Math.floor((index * waveform.length) / BAR_COUNT)] ?? 0,
  );
  const stroke = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;

  // Two paths in place of a view for each bar, so that a new level causes no layout.
  return (
    <View aria-hidden onLayout={(event) => setSize(event.nativeEvent.layout)} style={styles.meter}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={restingLevels.map(formatBar).join('')} stroke={colors.outline} {...stroke} />
          <Path
            d={liveLevels.slice(-BAR_COUNT).map(formatBar).join('')}
            stroke={colors.accent}
            {...stroke}
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexGrow: 1,
    minHeight: 40,
    maxHeight: 150,
    marginTop: SPACING.sm,
    pointerEvents: 'none',
  },
});
