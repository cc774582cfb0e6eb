import type { Photo } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { StoredImage } from './StoredImage';

const VISIBLE_PHOTO_COUNT = 3;

/** A row of an entry's first thumbnails, with the number of the others on the last. */
export function PhotoMosaic({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const hiddenCount = photos.length - VISIBLE_PHOTO_COUNT;
  return (
    <View style={[styles.row, photos.length === 1 ? styles.single : styles.several]}>
      {photos.slice(0, VISIBLE_PHOTO_COUNT).map((photo, index) => (
        <StoredImage
          key={photo.id}
          source={{ fileId: photo.thumbnailFileId }}
          style={[styles.photo, index === 0 && styles.first]}
        />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" style={styles.badgeText}>
            {t('diary.morePhotos', { count: hiddenCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  several: { height: 104 },
  single: { aspectRatio: 3 / 2 },
  photo: { flex: 2, borderRadius: RADIUS.image },
  first: { flex: 3 },
  badge: {
    position: 'absolute',
    bottom: 6,
    end: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: FIXED_COLORS.photoScrim,
  },
  badgeText: { color: FIXED_COLORS.onPhoto },
});
