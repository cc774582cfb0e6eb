import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { useCaptureState } from './useCaptureState';

const BAR_COUNT = 48;

interface LevelMeterProps {
  isRecording: boolean;
  lastClip: { waveform: number[] } | undefined;
}

/** Scrolls the microphone's level while recording, and rests on the last clip's waveform. */
export function LevelMeter({ isRecording, lastClip }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const liveLevels = useCaptureState((state) => state.levels).slice(-BAR_COUNT);
  const waveform = lastClip?.waveform ?? [];
  const levels = Array.from({ length: BAR_COUNT }, (_, index) =>
    isRecording ? liveLevels[index] : waveform[Math.floor((index * waveform.length) / BAR_COUNT)],
  );

  return (
    <View aria-hidden style={styles.meter}>
      <View style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              isRecording && level !== undefined && styles.liveBar,
              { height: `${level ?? 0}%` },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  meter: {
    flexGrow: 1,
    minHeight: 40,
    maxHeight: 140,
    marginTop: SPACING.sm,
    pointerEvents: 'none',
  },
  // Positioned absolutely, so that percentage heights resolve and a new level moves nothing else.
  bars: {
    position: 'absolute',
    top: '12%',
    bottom: '8%',
    start: SPACING.xs,
    end: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, minHeight: 4, borderRadius: 2, backgroundColor: colors.outline },
  liveBar: { backgroundColor: colors.accent },
}));
