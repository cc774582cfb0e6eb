import { formatDuration, type EntryView, type TranscriptView } from '@sitelog/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { Skeleton } from '../../ui/Skeleton';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { listPendingTags } from '../entry/statusTags';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { sumDurations } from '../player/useClipPlayer';

/** More than four lines can show. Laying out a whole ten-minute transcript would drop frames. */
const EXCERPT_LENGTH = 240;

function getExcerpt(t: TFunction, transcript: TranscriptView | null): string {
  if (!transcript) return '';
  const text = transcript.text || transcript.originalText || '';
  const isSilent = text === '' && transcript.status === 'done' && !transcript.edited;
  return isSilent
    ? t('entry.transcript.noSpeech')
    : text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

export const EntryCard = memo(function EntryCard({ entry }: { entry: EntryView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, transcript, photos, clips } = entry;
  const time = useFormatters().formatTime(entry.recordedAt, entry.tzOffsetMin);
  const tags = listPendingTags(t, entry);
  const excerpt = getExcerpt(t, transcript);
  const photoCount = photos.length > 0 && t('common.photoCount', { count: photos.length });
  const spokenParts = [time, title, excerpt, photoCount, ...tags.map((tag) => tag.label)];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={styles.row}
    >
      <Text variant="secondaryStrong" isTabular maxFontSizeMultiplier={1} style={styles.time}>
        {time}
      </Text>
      <View style={styles.card}>
        {tags.length > 0 && (
          <TagRow>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </TagRow>
        )}
        {(title !== null || excerpt !== '') && (
          <View>
            {title !== null && (
              <Text variant="bodyStrong" numberOfLines={2}>
                {title}
              </Text>
            )}
            {excerpt !== '' && <Text numberOfLines={4}>{excerpt}</Text>}
          </View>
        )}
        {excerpt === '' && transcript?.status === 'processing' && (
          <>
            <Skeleton />
            <Skeleton width="60%" />
          </>
        )}
        {photos.length > 0 && <PhotoMosaic photos={photos} />}
        {clips.length > 0 && (
          <View style={styles.duration}>
            <Icon icon={Mic} size={14} color="secondaryText" />
            <Text variant="caption" isTabular>
              {formatDuration(sumDurations(clips))}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  time: { width: 50, paddingTop: 15 },
  card: {
    flex: 1,
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  duration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
}));
