import { formatDuration } from '@sitelog/core';
import type { AudioClip } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import { getLeftToRightRowStyle } from '../../ui/layoutDirection';
import { createStyles } from '../../ui/theme';
import { TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { findCursor, sumDurations } from './clipCursor';

const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 32;
const SEEK_STEP_SEC = 5;
/** The end itself belongs to no clip. */
const MAX_SEEK_FRACTION = 0.999;

function getBarHeight(clips: AudioClip[], positionSec: number): number {
  const { clipIndex, offsetSec } = findCursor(clips, positionSec);
  const { waveform = [], durationSec = 1 } = clips[clipIndex] ?? {};
  const level = waveform[Math.floor((offsetSec / durationSec) * waveform.length)] ?? 0;
  return Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT);
}

interface WaveformProps {
  clips: AudioClip[];
  positionSec: number;
  onSeek(positionSec: number): void;
}

/** Draws all clips as one recording, and seeks to where it is tapped or dragged. */
export function Waveform({ clips, positionSec, onSeek }: WaveformProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const rowStyle = getLeftToRightRowStyle();
  const [width, setWidth] = useState(0);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const durationSec = sumDurations(clips);
  const barCount = Math.floor(width / BAR_PITCH);

  const clampPosition = (timeSec: number): number =>
    Math.min(Math.max(timeSec, 0), durationSec * MAX_SEEK_FRACTION);
  const getTouchSec = ({ nativeEvent }: GestureResponderEvent): number =>
    clampPosition((nativeEvent.locationX / width) * durationSec);

  return (
    <View
      accessible
      role="slider"
      aria-label={t('entry.player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSec}
      aria-valuenow={Math.floor(positionSec)}
      aria-valuetext={t('entry.player.positionValue', {
        position: formatDuration(positionSec),
        duration: formatDuration(durationSec),
      })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const stepSec = nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC;
        onSeek(clampPosition(positionSec + stepSec));
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={(event) => setDragSec(getTouchSec(event))}
      onResponderTerminate={() => setDragSec(null)}
      onResponderRelease={(event) => {
        setDragSec(null);
        onSeek(getTouchSec(event));
      }}
      style={[styles.track, rowStyle]}
    >
      {Array.from({ length: barCount }, (_, index) => {
        const barSec = ((index + 0.5) / barCount) * durationSec;
        const isPlayed = barSec <= (dragSec ?? positionSec);
        const height = getBarHeight(clips, barSec);
        return <View key={index} style={[styles.bar, isPlayed && styles.played, { height }]} />;
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    height: TOUCH_TARGET_SIZE,
    // The bars must not be touch targets, or locationX would be relative to one of them.
    pointerEvents: 'box-only',
  },
  bar: { width: 3, borderRadius: 2, backgroundColor: colors.placeholder, opacity: 0.55 },
  played: { backgroundColor: colors.text, opacity: 1 },
}));
