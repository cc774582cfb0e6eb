import type { EntryView } from '@sitelog/core';
import { MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { IconLabel } from '../../ui/IconLabel';
import { SPACING } from '../../ui/tokens';
import { CameraDeniedDialog } from '../capture/CaptureDialogs';
import { NamedNotice } from '../capture/CaptureNotice';
import { useCaptureProblem } from '../capture/useCaptureProblem';
import { usePhotoPicking } from '../capture/usePhotoPicking';
import { getUnfinishedPhotoCountKey, useUnfinishedPhotoCountQuery } from './queries';
import { UnfinishedPhotosNotice } from './UnfinishedPhotosNotice';

const SOURCE_ICONS = { camera: Camera, library: Images };

export function AddPhotoButtons({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const { entryPhotos } = useAccount().capture;
  const problems = useCaptureProblem();
  const unfinishedCount = useUnfinishedPhotoCountQuery(entry.id).data ?? 0;
  const photoCount = entry.photos.length + unfinishedCount;
  const picking = usePhotoPicking(
    {
      photoCount,
      addPickedPhotos: (pick) => entryPhotos.pickPhotos(entry.id, pick),
      queryKey: getUnfinishedPhotoCountKey(entry.id),
    },
    problems,
  );
  const isFull = photoCount >= MAX_PHOTOS_PER_ENTRY && !picking.isAdding;
  const hasUnfinishedPhotos = unfinishedCount > 0 && !picking.isAdding;
  const { problem } = problems;
  // Its advice to use a different photo would contradict the offer to try again.
  const isExplainedBelow = hasUnfinishedPhotos && problem === 'photo_unreadable';

  return (
    <>
      {problem && !isExplainedBelow && <NamedNotice name={problem} />}
      {hasUnfinishedPhotos && <UnfinishedPhotosNotice entryId={entry.id} problems={problems} />}
      {isFull ? (
        <IconLabel icon={Images} label={t('entry.photos.full', { max: MAX_PHOTOS_PER_ENTRY })} />
      ) : (
        <View style={styles.row}>
          {(['camera', 'library'] as const).map((source) => (
            <Button
              key={source}
              label={t(`entry.photos.add.${source}`)}
              icon={SOURCE_ICONS[source]}
              variant="subtle"
              size="medium"
              isLoading={picking.activeSource === source}
              onPress={() => picking.addPhotos(source)}
              style={styles.button}
            />
          ))}
        </View>
      )}
      {picking.isCameraDenied && <CameraDeniedDialog onClose={picking.dismissCameraDenial} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
