import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { EmptyState } from '../../ui/EmptyState';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { ForcedDarkTheme } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { PhotoEditor } from './PhotoEditor';
import { useOriginalUriQuery, usePhotoQuery } from './queries';

function OriginalPlaceholder({ hasDownloadFailed }: { hasDownloadFailed: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader exit="close" />
      <ScreenBody>
        {hasDownloadFailed ? (
          <EmptyState
            icon={CloudOff}
            title={t('annotate.notDownloaded.title')}
            message={t('annotate.notDownloaded.message')}
          />
        ) : (
          <SkeletonGroup style={styles.skeleton}>
            <Skeleton height={280} radius={RADIUS.image} />
          </SkeletonGroup>
        )}
      </ScreenBody>
    </>
  );
}

export function AnnotateScreen({ photoId }: { photoId: string }): ReactNode {
  const photo = usePhotoQuery(photoId).data;
  const { data: imageUri, errorUpdateCount } = useOriginalUriQuery(photo);
  if (photo === null) return <NotFoundScreen />;

  return (
    <ForcedDarkTheme>
      <Screen>
        {photo && imageUri ? (
          <PhotoEditor photo={photo} imageUri={imageUri} />
        ) : (
          <OriginalPlaceholder hasDownloadFailed={errorUpdateCount > 0} />
        )}
      </Screen>
    </ForcedDarkTheme>
  );
}

const styles = StyleSheet.create({ skeleton: { flex: 0.8, justifyContent: 'center' } });
