import { formatDuration, type DraftContent } from '@sitelog/core';
import { MAX_CLIP_DURATION_SEC } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { FIXED_COLORS, FONTS, RADIUS, SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsCompactHeight } from '../../ui/useIsCompactHeight';
import { sumDurations } from '../player/clipCursor';
import { useCaptureState } from './useCaptureState';
import type { Recording } from './useRecording';

export function RecordingDot(): ReactNode {
  return <View style={styles.dot} />;
}

interface RecordingTimerProps {
  recording: Recording;
  clips: DraftContent['clips'];
}

/** Shows the running clip's time or, between clips, their total. */
export function RecordingTimer({ recording, clips }: RecordingTimerProps): ReactNode {
  const { isRecording, isEnding, isMicrophoneDenied } = recording;
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const elapsedSec = useCaptureState((state) => state.elapsedSec);
  const totalSec = sumDurations(clips);
  const color = isEnding ? 'warning' : 'text';

  function getStatusText(): string {
    if (isEnding) return t('capture.status.ending', { count: MAX_CLIP_DURATION_SEC - elapsedSec });
    if (isRecording) return t('capture.status.recording');
    if (clips.length > 0) return t('capture.status.recorded', { count: clips.length });
    return t(isMicrophoneDenied ? 'capture.status.photosOnly' : 'capture.status.ready');
  }

  // The countdown is left out, because a screen reader's voice would be recorded.
  useAnnouncement(isRecording ? t('capture.status.recording') : getStatusText());

  return (
    <View accessible role="timer" style={styles.timer}>
      <View style={styles.status}>
        {isRecording && <RecordingDot />}
        <Text
          variant="secondaryStrong"
          color={color}
          isCentered
          isTabular
          style={styles.statusText}
        >
          {getStatusText()}
        </Text>
      </View>
      <Text
        color={color}
        isTabular
        maxFontSizeMultiplier={1.2}
        style={[styles.time, isCompact && styles.compactTime]}
      >
        {formatDuration(isRecording ? elapsedSec : totalSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { alignItems: 'center' },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flexShrink: 1 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
    backgroundColor: FIXED_COLORS.recording,
  },
  time: { fontFamily: FONTS.semibold, fontSize: 76, lineHeight: 88, letterSpacing: -2.5 },
  compactTime: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
});
