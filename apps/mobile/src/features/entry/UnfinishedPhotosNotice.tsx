import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import type { ProblemTracker } from '../capture/useCaptureProblem';
import { useDiscardUnfinishedPhotosMutation, useFinishPhotosMutation } from './queries';

interface UnfinishedPhotosNoticeProps {
  entryId: string;
  problems: ProblemTracker;
}

/** Offers the photos that are stored but not in the entry, as when the disk was full. */
export function UnfinishedPhotosNotice({
  entryId,
  problems,
}: UnfinishedPhotosNoticeProps): ReactNode {
  const { t } = useTranslation();
  const finishPhotos = useFinishPhotosMutation(entryId, problems);
  const discardPhotos = useDiscardUnfinishedPhotosMutation(entryId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Notice
        tone="warning"
        icon={ImageOff}
        title={t('entry.photos.unfinished.title')}
        message={t('entry.photos.unfinished.message')}
        action={{
          label: t('common.tryAgain'),
          isLoading: finishPhotos.isPending,
          onPress: finishPhotos.mutate,
        }}
      />
      <Button
        label={t('entry.photos.unfinished.discard')}
        variant="danger"
        size="medium"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.rejection.discardTitle')}
          message={t('entry.photos.unfinished.discardMessage')}
          confirmLabel={t('entry.photos.unfinished.discard')}
          isDestructive
          isLoading={discardPhotos.isPending}
          onConfirm={() => discardPhotos.mutate(undefined, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
