import type { EntryView } from '@sitelog/core';
import type { Photo } from '@sitelog/protocol';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '../../ui/Text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../media/StoredImage';

/** Two photos share the width. With more, the third shows at the edge to invite scrolling. */
function getWidthFraction(index: number, photoCount: number): number {
  if (photoCount === 1) return 1;
  if (photoCount === 2) return index === 0 ? 0.62 : 0.38;
  return index === 0 ? 0.54 : 0.4;
}

export function getPhotoLabel(t: TFunction, photo: Photo, index: number, total: number): string {
  const parts = [
    t('entry.photos.open', { number: index + 1, total }),
    photo.addedAt !== null && t('entry.photos.addedLater'),
    photo.caption,
  ];
  return parts.filter(Boolean).join(', ');
}

export function EntryPhotos({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const total = entry.photos.length;
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN - (total > 1 ? SPACING.xs : 0);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {entry.photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={getPhotoLabel(t, photo, index, total)}
          style={{ width: rowWidth * getWidthFraction(index, total) }}
          onPress={() => router.navigate(`/entries/${entry.id}/photos?photoId=${photo.id}`)}
        >
          <StoredImage
            source={{ fileId: index === 0 ? photo.printFileId : photo.thumbnailFileId }}
            placeholderSource={{ fileId: photo.thumbnailFileId }}
            style={[
              styles.photo,
              index === 0 && styles.first,
              index === total - 1 && styles.last,
              { height: total === 1 ? 232 : 180 },
            ]}
          />
          {photo.addedAt !== null && (
            <Text variant="tag" color="secondaryText" style={styles.caption}>
              {t('entry.photos.addedLater')}
            </Text>
          )}
          {photo.caption !== null && (
            <Text variant="caption" numberOfLines={2} style={styles.caption}>
              {photo.caption}
            </Text>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  row: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
  photo: { borderRadius: 6 },
  caption: { paddingTop: 6, paddingHorizontal: SPACING.xs },
  first: { borderTopStartRadius: RADIUS.card, borderBottomStartRadius: RADIUS.card },
  last: { borderTopEndRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
});
