import type { EntryView, TranscriptView } from '@sitelog/core';
import { LANGUAGES } from '@sitelog/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsConnected } from '../../shell/useIsConnected';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { IconLabel } from '../../ui/IconLabel';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { getTranscriptTag } from './statusTags';

/** Says why there is no text, or no new text, and what happens next. */
function StatusExplanation({ transcript }: { transcript: TranscriptView }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { status, text, edited, errorCode, attempts } = transcript;

  switch (status) {
    case 'failed':
      return (
        <Text color="secondaryText">
          {t(`entry.transcript.errors.${errorCode ?? 'engine_failed'}`)}
        </Text>
      );
    case 'pending': {
      const onlineKey = attempts > 0 ? 'pendingRetry' : 'pending';
      const key = isConnected ? onlineKey : 'pendingOffline';
      return <Text color="secondaryText">{t(`entry.transcript.${key}`)}</Text>;
    }
    case 'processing':
      if (text !== '') return null;
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton />
          <Skeleton width="62%" />
        </SkeletonGroup>
      );
    case 'done':
      if (text !== '' || edited) return null;
      return (
        <View>
          <Text variant="bodyStrong">{t('entry.transcript.noSpeech')}</Text>
          <Text color="secondaryText">{t('entry.transcript.noSpeechMessage')}</Text>
        </View>
      );
  }
}

interface TranscriptSectionProps {
  entry: EntryView;
  transcript: TranscriptView;
  onEdit(): void;
  onRetry(): void;
}

export function TranscriptSection(props: TranscriptSectionProps): ReactNode {
  const { entry, transcript, onEdit, onRetry } = props;
  const { t } = useTranslation();
  const [prefersOriginal, setPrefersOriginal] = useState(false);
  const { text, originalText, status, edited } = transcript;
  const showsOriginal = Boolean(originalText) && (prefersOriginal || text === '');
  const shownText = showsOriginal ? originalText : text;

  return (
    <>
      {originalText ? (
        <View style={styles.languages}>
          {text !== '' && (
            <Chip
              label={LANGUAGES[entry.transcriptLang].nativeName}
              fill="fill"
              isSelected={!showsOriginal}
              onPress={() => setPrefersOriginal(false)}
            />
          )}
          <Chip
            label={t('entry.transcript.asSpoken', {
              language: LANGUAGES[entry.spokenLang].nativeName,
            })}
            fill="fill"
            isSelected={showsOriginal}
            onPress={() => setPrefersOriginal(true)}
          />
        </View>
      ) : null}
      {shownText ? <Text selectable>{shownText}</Text> : null}
      <StatusExplanation transcript={transcript} />
      {transcript.hasConcurrentEdit && (
        <IconLabel
          icon={Smartphone}
          color="warning"
          label={t('entry.transcript.editedElsewhere')}
        />
      )}
      <View style={styles.statusRow}>
        <TagRow>
          <Tag {...getTranscriptTag(t, status)} />
          {edited && <Tag {...getTranscriptTag(t, 'edited')} />}
        </TagRow>
        <IconButton label={t('entry.transcript.edit')} icon={Pencil} fill={null} onPress={onEdit} />
      </View>
      {status === 'failed' && entry.clips.length > 0 && (
        <Button label={t('entry.retry.action')} icon={RotateCw} onPress={onRetry} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  languages: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  skeleton: { paddingVertical: 6 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginEnd: -SPACING.sm,
  },
});
