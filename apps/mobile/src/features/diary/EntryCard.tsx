import { formatDuration, type EntryView, type TranscriptView } from '@sitelog/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Mic from 'lucide-react-native/icons/mic';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { IconLabel } from '../../ui/IconLabel';
import { Skeleton } from '../../ui/Skeleton';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsCompactWidth } from '../../ui/useIsCompactWidth';
import { getCategoryTag, getRepairTag } from '../details/categoryTags';
import { getTranscriptText } from '../entry/getTranscriptText';
import { getSyncTag, getTranscriptTag } from '../entry/statusTags';
import { PhotoMosaic } from '../media/PhotoMosaic';
import { sumDurations } from '../player/clipCursor';

/** More than four lines can show. Laying out a whole ten-minute transcript would drop frames. */
const EXCERPT_LENGTH = 240;

function getExcerpt(t: TFunction, transcript: TranscriptView): string {
  const { status, edited } = transcript;
  const shownText = getTranscriptText(transcript);
  if (shownText === '' && status === 'done' && !edited) return t('entry.transcript.noSpeech');
  return shownText.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

/** A user who typed the text after a failure has dealt with it. */
function isSettled({ status, edited }: TranscriptView): boolean {
  return status === 'done' || (status === 'failed' && edited);
}

interface EntryCardProps {
  entry: EntryView;
}

/** A query keeps unchanged objects by index, so one added entry makes all later ones new objects. */
function arePropsEqual(previous: EntryCardProps, next: EntryCardProps): boolean {
  return replaceEqualDeep(previous.entry, next.entry) === previous.entry;
}

export const EntryCard = memo(function EntryCard({ entry }: EntryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTimeColumn = !useIsCompactWidth();
  const { title, transcript, photos, clips, syncState, siteLocation } = entry;
  const time = useFormatters().formatTime(entry.recordedAt, entry.tzOffsetMin);
  const excerpt = transcript ? getExcerpt(t, transcript) : '';
  const statusTag =
    transcript && !isSettled(transcript) ? getTranscriptTag(t, transcript.status) : null;
  const repairTag = getRepairTag(t, entry);
  const categoryTag = getCategoryTag(t, entry);
  const syncTag = syncState === 'synced' ? null : getSyncTag(t, syncState);
  const photoCount = photos.length > 0 && t('common.photoCount', { count: photos.length });
  const duration = clips.length > 0 && formatDuration(sumDurations(clips));
  // In the order of the visible text, which is how voice control users name the card.
  const spokenParts = [
    time,
    repairTag?.label,
    categoryTag?.label,
    statusTag?.label,
    siteLocation,
    title,
    excerpt,
    duration,
    syncTag?.label,
    photoCount,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={[styles.entry, hasTimeColumn && styles.row]}
    >
      <Text
        variant="secondaryStrong"
        isTabular
        {...(hasTimeColumn && { maxFontSizeMultiplier: 1, style: styles.time })}
      >
        {time}
      </Text>
      <View style={[styles.card, hasTimeColumn && styles.cardColumn]}>
        {(repairTag ?? categoryTag ?? statusTag ?? siteLocation) !== null && (
          <TagRow>
            {repairTag && <Tag {...repairTag} />}
            {categoryTag && <Tag {...categoryTag} />}
            {statusTag && <Tag {...statusTag} />}
            {siteLocation !== null && (
              <Text variant="caption" numberOfLines={1}>
                {siteLocation}
              </Text>
            )}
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
        {(duration || syncTag) && (
          <View style={styles.footer}>
            {duration && <IconLabel icon={Mic} label={duration} />}
            {syncTag && (
              <IconLabel icon={syncTag.icon} label={syncTag.label} color={syncTag.tone} />
            )}
          </View>
        )}
      </View>
    </Touchable>
  );
}, arePropsEqual);

const useStyles = createStyles((colors) => ({
  entry: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  time: { width: 50, paddingTop: 15 },
  cardColumn: { flex: 1 },
  card: {
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
}));
