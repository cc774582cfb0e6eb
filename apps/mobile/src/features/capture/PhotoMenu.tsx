import type { DraftPhoto } from '@sitelog/core';
import { getFileName } from '@sitelog/protocol';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../ui/ActionSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { PhotoPreview } from '../media/PhotoPreview';
import { useRemovePhotoMutation } from './queries';
import { openAnnotate } from './usePhotoPicking';

function DraftPhotoPreview({ photo }: { photo: DraftPhoto }): ReactNode {
  const fileName = getFileName(photo.copies?.print ?? photo.original);
  return <PhotoPreview photo={photo} source={{ fileName }} />;
}

interface PhotoMenuProps {
  photo: DraftPhoto;
  title: string;
  onRemove(): void;
  onClose(): void;
}

export function PhotoMenu({ photo, title, onRemove, onClose }: PhotoMenuProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={title}
      onClose={onClose}
      actions={[
        {
          title: t('capture.photos.annotate'),
          icon: Pencil,
          onPress: () => openAnnotate(photo.id),
        },
        { title: t('capture.photos.remove'), icon: Trash, isDanger: true, onPress: onRemove },
      ]}
    >
      <DraftPhotoPreview photo={photo} />
    </ActionSheet>
  );
}

interface RemoveDraftPhotoDialogProps {
  projectId: string;
  photo: DraftPhoto;
  onClose(): void;
}

export function RemoveDraftPhotoDialog({
  projectId,
  photo,
  onClose,
}: RemoveDraftPhotoDialogProps): ReactNode {
  const { t } = useTranslation();
  const removePhoto = useRemovePhotoMutation(projectId);
  return (
    <ConfirmDialog
      title={t('capture.photos.removeTitle')}
      message={t('capture.photos.removeMessage')}
      confirmLabel={t('capture.photos.remove')}
      isDestructive
      isLoading={removePhoto.isPending}
      onConfirm={() => removePhoto.mutate(photo.id, { onSettled: onClose })}
      onCancel={onClose}
    >
      <DraftPhotoPreview photo={photo} />
    </ConfirmDialog>
  );
}
