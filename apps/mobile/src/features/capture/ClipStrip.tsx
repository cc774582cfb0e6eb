import { formatDuration, type DraftContent } from '@sitelog/core';
import { getFileName } from '@sitelog/protocol';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '../../ui/Chip';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useClipPlayer } from '../player/useClipPlayer';
import { useRemoveClipMutation } from './queries';

type Clip = DraftContent['clips'][number];

interface ClipItemProps {
  clip: Clip;
  number: number;
  canPlay: boolean;
  /** Only the selected clip is heard. */
  isSelected: boolean;
  onSelect(): void;
  onRemove(): void;
}

function ClipItem({
  clip,
  number,
  canPlay,
  isSelected,
  onSelect,
  onRemove,
}: ClipItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useClipPlayer([{ ...clip, source: { fileName: getFileName(clip.file) } }]);
  const isStarted = player.status === 'playing' || player.status === 'loading';
  const isPlaying = isSelected && isStarted;
  const duration = formatDuration(clip.durationSec);
  const time = isPlaying ? formatDuration(player.positionSec) : duration;

  function togglePlayback(): void {
    if (isSelected || !isStarted) player.togglePlayback();
    onSelect();
  }

  return (
    <View style={styles.item}>
      <View
        style={[styles.progress, { width: `${(100 * player.positionSec) / clip.durationSec}%` }]}
      />
      <Touchable
        label={t(isPlaying ? 'capture.clips.pause' : 'capture.clips.play', { number, duration })}
        disabled={!canPlay}
        onPress={togglePlayback}
        style={styles.playButton}
      >
        <Icon icon={isPlaying ? Pause : Play} size={16} isFilled />
        <Text variant="secondaryStrong" isTabular>
          {player.status === 'failed' ? t('capture.clips.failed') : time}
        </Text>
      </Touchable>
      <IconButton
        label={t('capture.clips.remove', { number })}
        icon={X}
        fill={null}
        color="secondaryText"
        onPress={onRemove}
      />
      {isSelected && player.playback}
    </View>
  );
}

interface ClipStripProps {
  projectId: string;
  clips: Clip[];
  canPlay: boolean;
}

export function ClipStrip({ projectId, clips, canPlay }: ClipStripProps): ReactNode {
  const { t } = useTranslation();
  const removeClip = useRemoveClipMutation(projectId);
  const [selectedClipId, setSelectedClipId] = useState<string | null>(null);
  const [clipToRemove, setClipToRemove] = useState<Clip | null>(null);
  if (!canPlay && selectedClipId !== null) setSelectedClipId(null);

  return (
    <>
      <ChipRow>
        {clips.map((clip, index) => (
          <ClipItem
            key={clip.id}
            clip={clip}
            number={index + 1}
            canPlay={canPlay}
            isSelected={clip.id === selectedClipId}
            onSelect={() => setSelectedClipId(clip.id)}
            onRemove={() => setClipToRemove(clip)}
          />
        ))}
      </ChipRow>
      {clipToRemove && (
        <ConfirmDialog
          title={t('capture.clips.removeTitle')}
          message={t('capture.clips.removeMessage', {
            duration: formatDuration(clipToRemove.durationSec),
          })}
          confirmLabel={t('capture.clips.removeConfirm')}
          isDestructive
          onConfirm={() => {
            removeClip.mutate(clipToRemove.id);
            setClipToRemove(null);
          }}
          onCancel={() => setClipToRemove(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  progress: { position: 'absolute', start: 0, top: 0, bottom: 0, backgroundColor: colors.outline },
  playButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: SPACING.lg,
  },
}));
