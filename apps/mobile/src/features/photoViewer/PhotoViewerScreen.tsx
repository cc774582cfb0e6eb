import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Screen } from '../../ui/Screen';
import { ForcedDarkTheme } from '../../ui/theme';
import { useEntryQuery } from '../entry/queries';
import { PhotoPage } from './PhotoPage';

export function PhotoViewerScreen(): ReactNode {
  const params = useLocalSearchParams<{ entryId: string; photoId: string }>();
  const entry = useEntryQuery(params.entryId).data;
  const [photoId, setPhotoId] = useState(params.photoId);
  const photos = entry?.photos ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];

  if (entry !== undefined && !photo) return <NotFoundScreen />;
  return (
    <ForcedDarkTheme>
      <Screen>
        {entry && photo && (
          <PhotoPage
            key={photo.id}
            photo={photo}
            index={index}
            total={photos.length}
            tzOffsetMin={entry.tzOffsetMin}
            onStep={(step) => setPhotoId(photos[index + step]?.id ?? photo.id)}
          />
        )}
      </Screen>
    </ForcedDarkTheme>
  );
}
