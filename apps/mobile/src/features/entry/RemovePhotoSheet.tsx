import type { Photo } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../ui/Sheet';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { StoredImage } from '../media/StoredImage';
import { getPhotoLabel } from './EntryPhotos';
import type { EntryOverlayProps } from './EntrySheets';
import { RemovePhotoDialog } from './RemovePhotoDialog';

/** Asks which photo to remove, unless the entry has only one, and then for a confirmation. */
export function RemovePhotoSheet({ entry: { photos }, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const [chosenPhoto, setChosenPhoto] = useState<Photo | undefined>(
    photos.length === 1 ? photos[0] : undefined,
  );
  if (chosenPhoto) return <RemovePhotoDialog photo={chosenPhoto} onClose={onClose} />;

  return (
    <Sheet title={t('entry.photos.chooseToRemove')} onClose={onClose}>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={getPhotoLabel(t, photo, index, photos.length)}
            onPress={() => setChosenPhoto(photo)}
            style={styles.cell}
          >
            <StoredImage source={{ fileId: photo.thumbnailFileId }} style={styles.photo} />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.3%', padding: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: RADIUS.image },
});
