import { formatDuration } from '@sitelog/core';
import type { AudioClip } from '@sitelog/protocol';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Loader from 'lucide-react-native/icons/loader';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { IconButton } from '../../ui/IconButton';
import { getLeftToRightRowStyle } from '../../ui/layoutDirection';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useClipPlayer } from './useClipPlayer';
import { Waveform } from './Waveform';

const RATES = [1, 1.5, 2, 0.75];
const BUTTON_ICONS = {
  paused: Play,
  failed: Play,
  playing: Pause,
  loading: Loader,
  notDownloaded: Loader,
};

export function EntryPlayer({ clips }: { clips: AudioClip[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [rateIndex, setRateIndex] = useState(0);
  const rate = RATES[rateIndex] ?? 1;
  const rateText = useFormatters().formatNumber(rate, 2);
  const { status, positionSec, durationSec, togglePlayback, seekTo, playback } = useClipPlayer(
    clips.map((clip) => ({ source: { fileId: clip.fileId }, durationSec: clip.durationSec })),
    rate,
  );
  const isStopped = status === 'paused' || status === 'failed';

  return (
    <>
      <View style={[styles.row, getLeftToRightRowStyle()]}>
        <IconButton
          label={t(isStopped ? 'entry.player.play' : 'entry.player.pause')}
          icon={BUTTON_ICONS[status]}
          isFilled
          fill="strong"
          color="onStrong"
          onPress={togglePlayback}
        />
        <Waveform clips={clips} positionSec={positionSec} onSeek={seekTo} />
        <Text variant="secondary" isTabular maxFontSizeMultiplier={1.3}>
          {formatDuration(isStopped && positionSec === 0 ? durationSec : positionSec)}
        </Text>
        <Touchable
          label={t('entry.player.speed', { rate: rateText })}
          onPress={() => setRateIndex((rateIndex + 1) % RATES.length)}
          style={styles.rateButton}
        >
          <View style={styles.rate}>
            <Text variant="tag" maxFontSizeMultiplier={1.3}>{`${rateText}×`}</Text>
          </View>
        </Touchable>
        {playback}
      </View>
      {status === 'notDownloaded' && (
        <Notice tone="warning" icon={CloudOff} title={t('entry.player.notDownloaded')} />
      )}
      {status === 'failed' && (
        <Notice tone="danger" icon={CircleAlert} title={t('entry.player.failed')} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { alignItems: 'center', gap: 10 },
  rateButton: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -6,
  },
  rate: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.fill,
  },
}));
