import type { DraftPhoto } from '@sitelog/core';
import { getFileName, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ActionSheet } from '../../ui/ActionSheet';
import { ChipRow } from '../../ui/Chip';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, useColors } from '../../ui/theme';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../media/StoredImage';
import { useRemovePhotoMutation } from './queries';
import { openAnnotate } from './usePhotoPicking';

const TILE_SIZE = 76;

interface PhotoStripProps {
  projectId: string;
  photos: DraftPhoto[];
  isAdding: boolean;
  onOpenLibrary(): void;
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
  const removePhoto = useRemovePhotoMutation(projectId);
  const [menu, setMenu] = useState<{ photoId: string; title: string } | null>(null);
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string | null>(null);

  function renderPhoto({ id, copies, isImported }: DraftPhoto, index: number): ReactNode {
    const titleKey = isImported ? 'capture.photos.importedTitle' : 'capture.photos.title';
    const title = t(titleKey, { number: index + 1 });
    return (
      <Touchable
        key={id}
        label={title}
        onPress={() => setMenu({ photoId: id, title })}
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
        <ActionSheet
          title={menu.title}
          onClose={() => setMenu(null)}
          actions={[
            {
              title: t('capture.photos.annotate'),
              icon: Pencil,
              onPress: () => openAnnotate(menu.photoId),
            },
            {
              title: t('capture.photos.remove'),
              icon: Trash,
              isDanger: true,
              onPress: () => setPhotoIdToRemove(menu.photoId),
            },
          ]}
        />
      )}
      {photoIdToRemove !== null && (
        <ConfirmDialog
          title={t('capture.photos.removeTitle')}
          message={t('capture.photos.removeMessage')}
          confirmLabel={t('capture.photos.remove')}
          isDestructive
          onConfirm={() => {
            removePhoto.mutate(photoIdToRemove);
            setPhotoIdToRemove(null);
          }}
          onCancel={() => setPhotoIdToRemove(null)}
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
