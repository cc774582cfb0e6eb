import type { DraftPhoto } from '@sitelog/core';
import { getFileName, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ChipRow } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, useColors } from '../../ui/theme';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../media/StoredImage';
import { PhotoMenu, RemoveDraftPhotoDialog } from './PhotoMenu';

const TILE_SIZE = 76;

interface PhotoStripProps {
  projectId: string;
  photos: DraftPhoto[];
  isAdding: boolean;
  /** Without it, no photo can be added. */
  onOpenLibrary?(): void;
}

export function PhotoStrip({
  projectId,
  photos,
  isAdding,
  onOpenLibrary,
}: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [menu, setMenu] = useState<{ photo: DraftPhoto; title: string } | null>(null);
  const [photoToRemove, setPhotoToRemove] = useState<DraftPhoto | null>(null);

  function renderPhoto(photo: DraftPhoto, index: number): ReactNode {
    const { id, copies, isImported } = photo;
    const titleKey = isImported ? 'capture.photos.importedTitle' : 'capture.photos.title';
    const title = t(titleKey, { number: index + 1 });
    return (
      <Touchable
        key={id}
        label={title}
        onPress={() => setMenu({ photo, title })}
        style={styles.tile}
      >
        {copies && (
          <StoredImage source={{ fileName: getFileName(copies.thumbnail) }} style={styles.image} />
        )}
        {!copies && isAdding && <ActivityIndicator aria-hidden color={colors.text} />}
        {!copies && !isAdding && <Icon icon={ImageOff} color="secondaryText" />}
        {isImported && (
          <View style={styles.badge}>
            <Icon icon={Images} size={13} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <ChipRow>
        {onOpenLibrary && (
          <Touchable
            label={t('capture.photos.chooseFromLibrary')}
            aria-busy={isAdding}
            onPress={onOpenLibrary}
            style={styles.tile}
          >
            <Icon icon={Images} />
            <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t('capture.photos.library')}
            </Text>
          </Touchable>
        )}
        {/* Newest first, so that a new photo is in view without scrolling. */}
        {photos.map(renderPhoto).reverse()}
        {photos.length === 0 && (
          <Text variant="secondary" maxFontSizeMultiplier={1.3} style={styles.hint}>
            {t('capture.photos.hint', { max: MAX_PHOTOS_PER_ENTRY })}
          </Text>
        )}
      </ChipRow>
      {photos.length > 0 && (
        <Text variant="caption" isTabular>
          {t('capture.photos.count', { photoCount: photos.length, max: MAX_PHOTOS_PER_ENTRY })}
        </Text>
      )}
      {menu && (
        <PhotoMenu
          {...menu}
          onRemove={() => setPhotoToRemove(menu.photo)}
          onClose={() => setMenu(null)}
        />
      )}
      {photoToRemove && (
        <RemoveDraftPhotoDialog
          projectId={projectId}
          photo={photoToRemove}
          onClose={() => setPhotoToRemove(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { gap: 6 },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.image,
    backgroundColor: colors.surface,
  },
  image: { width: TILE_SIZE, height: TILE_SIZE },
  badge: {
    position: 'absolute',
    end: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: FIXED_COLORS.photoScrim,
  },
  hint: { alignSelf: 'center', maxWidth: 200, paddingStart: SPACING.xs },
}));
