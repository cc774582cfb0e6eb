import type { Photo } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { PhotoPreview } from '../media/PhotoPreview';
import { useRemoveEntryPhotoMutation } from './queries';

interface RemovePhotoDialogProps {
  photo: Photo;
  onRemoved?(): void;
  onClose(): void;
}

export function RemovePhotoDialog({
  photo,
  onRemoved,
  onClose,
}: RemovePhotoDialogProps): ReactNode {
  const { t } = useTranslation();
  const removePhoto = useRemoveEntryPhotoMutation(photo.entryId);
  return (
    <ConfirmDialog
      title={t('capture.photos.removeTitle')}
      message={t('entry.photos.removeMessage')}
      confirmLabel={t('capture.photos.remove')}
      isDestructive
      isLoading={removePhoto.isPending}
      onConfirm={() => removePhoto.mutate(photo.id, { onSuccess: onRemoved, onSettled: onClose })}
      onCancel={onClose}
    >
      <PhotoPreview photo={photo} source={{ fileId: photo.thumbnailFileId }} />
    </ConfirmDialog>
  );
}
