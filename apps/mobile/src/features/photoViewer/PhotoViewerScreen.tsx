import { canRemovePhoto, type EntryView } from '@sitelog/core';
import type { Photo } from '@sitelog/protocol';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { goBack, ScreenHeader } from '../../ui/ScreenHeader';
import { ForcedDarkTheme } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { useEntryQuery } from '../entry/queries';
import { RemovePhotoDialog } from '../entry/RemovePhotoDialog';
import { PhotoPage } from './PhotoPage';

function PhotoViewer({ entry, initialId }: { entry: EntryView; initialId: string }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [photoId, setPhotoId] = useState(initialId);
  const [photoToRemove, setPhotoToRemove] = useState<Photo | null>(null);
  const { photos } = entry;
  // The first photo stands in for one that another phone has removed.
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];

  function requestRemoval(shownPhoto: Photo): void {
    if (canRemovePhoto(entry)) setPhotoToRemove(shownPhoto);
    else showToast({ kind: 'error', message: t('entry.photos.onlyContent') });
  }

  return (
    <>
      {photo ? (
        <PhotoPage
          key={photo.id}
          photo={photo}
          index={index}
          total={photos.length}
          tzOffsetMin={entry.tzOffsetMin}
          onStep={(step) => setPhotoId(photos[index + step]?.id ?? photo.id)}
          onRemove={() => requestRemoval(photo)}
        />
      ) : (
        <ScreenHeader exit="close" />
      )}
      {photoToRemove && (
        <RemovePhotoDialog
          photo={photoToRemove}
          onRemoved={goBack}
          onClose={() => setPhotoToRemove(null)}
        />
      )}
    </>
  );
}

export function PhotoViewerScreen(): ReactNode {
  const { entryId, photoId } = useLocalSearchParams<{ entryId: string; photoId: string }>();
  const entry = useEntryQuery(entryId).data;
  if (entry === null) return <NotFoundScreen />;
  return (
    <ForcedDarkTheme>
      <Screen>
        {entry ? <PhotoViewer entry={entry} initialId={photoId} /> : <ScreenHeader exit="close" />}
      </Screen>
    </ForcedDarkTheme>
  );
}
