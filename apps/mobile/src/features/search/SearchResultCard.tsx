import type { SearchResult, Snippet } from '@sitelog/core';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { FONTS, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getCategoryTag } from '../details/categoryTags';
import { StoredImage } from '../media/StoredImage';

const FIELD_ICONS = {
  siteLocation: MapPin,
  defectCompany: HardHat,
  delayCause: Clock,
  originalText: Mic,
  caption: ImageIcon,
};
const MAX_SNIPPET_COUNT = 4;

function HighlightedText({ snippet }: { snippet: Snippet }): ReactNode {
  const styles = useStyles();
  return snippet.map(({ text, isMatch }, index) => (
    <NativeText key={index} style={isMatch && styles.match}>
      {text}
    </NativeText>
  ));
}

function SnippetLine({ field, snippet }: SearchResult['snippets'][number]): ReactNode {
  const styles = useStyles();
  if (field === 'title' || field === 'transcript') {
    return (
      <Text variant={field === 'title' ? 'bodyStrong' : 'body'} numberOfLines={3}>
        <HighlightedText snippet={snippet} />
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.lineIcon}>
        <Icon icon={FIELD_ICONS[field]} size={15} color="secondaryText" />
      </View>
      <Text variant="secondary" numberOfLines={3} style={styles.texts}>
        <HighlightedText snippet={snippet} />
      </Text>
    </View>
  );
}

interface SearchResultCardProps {
  result: SearchResult;
  /** Given when the search covers several projects. */
  projectName?: string;
}

export const SearchResultCard = memo(function SearchResultCard(props: SearchResultCardProps) {
  const { entry, snippets } = props.result;
  const { t } = useTranslation();
  const styles = useStyles();
  const dateTime = useFormatters().formatDateTime(entry.recordedAt, entry.tzOffsetMin);
  const origin = [dateTime, props.projectName].filter(Boolean).join(' · ');
  const categoryTag = getCategoryTag(t, entry);
  const plainTitle = snippets.some(({ field }) => field === 'title') ? null : entry.title;
  const snippetTexts = snippets.map(({ snippet }) => snippet.map((part) => part.text).join(''));
  const [photo] = entry.photos;

  return (
    <Touchable
      label={[origin, plainTitle, ...snippetTexts].filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={styles.card}
    >
      <TagRow>
        {categoryTag && <Tag {...categoryTag} />}
        <Text variant="caption" numberOfLines={2}>
          {origin}
        </Text>
      </TagRow>
      <View style={styles.body}>
        <View style={styles.texts}>
          {plainTitle !== null && (
            <Text variant="bodyStrong" numberOfLines={2}>
              {plainTitle}
            </Text>
          )}
          {snippets.slice(0, MAX_SNIPPET_COUNT).map((line, index) => (
            <SnippetLine key={index} {...line} />
          ))}
        </View>
        {photo && <StoredImage source={{ fileId: photo.thumbnailFileId }} style={styles.photo} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  body: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', gap: 6, marginTop: 2 },
  lineIcon: { paddingTop: 3 },
  photo: { width: 68, height: 68, borderRadius: RADIUS.image },
  match: { fontFamily: FONTS.semibold, color: colors.onAccent, backgroundColor: colors.accent },
}));
