import type { Rejection } from '@sitelog/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { MoveRemedy } from './MoveRemedy';
import {
  useDiscardRejectionMutation,
  useKeepPhotoMutation,
  useRetryRejectionMutation,
} from './queries';

export function RemedyButtons({ rejection }: { rejection: Rejection }): ReactNode {
  const { t } = useTranslation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const retry = useRetryRejectionMutation();
  const keepPhoto = useKeepPhotoMutation();
  const discard = useDiscardRejectionMutation();
  const { id, projectId, reason, remedies } = rejection;
  const isOverLimit = reason === 'project_limit_exceeded';
  const closeDialog = (): void => setIsDiscarding(false);

  return (
    <>
      {isOverLimit && (
        <Button
          label={t('sync.rejection.upgrade')}
          variant="strong"
          size="medium"
          onPress={() => router.navigate('/paywall?reason=projectLimit')}
        />
      )}
      {rejection.hasDraft && (
        <Button
          label={t('diary.draftAction')}
          variant="subtle"
          size="medium"
          onPress={() => router.navigate(`/projects/${projectId}/capture`)}
        />
      )}
      {remedies.includes('retry') && (
        <Button
          label={t('common.tryAgain')}
          variant="strong"
          size="medium"
          isLoading={retry.isPending}
          onPress={() => retry.mutate(id)}
        />
      )}
      {remedies.includes('move') && (
        <MoveRemedy rejection={rejection} variant={isOverLimit ? 'subtle' : 'strong'} />
      )}
      {remedies.includes('keep') && (
        <Button
          label={t('sync.rejection.keepPhoto')}
          variant="strong"
          size="medium"
          isLoading={keepPhoto.isPending}
          onPress={() => keepPhoto.mutate(id)}
        />
      )}
      {remedies.includes('discard') && (
        <Button
          label={t('sync.rejection.discard')}
          variant="subtle"
          size="medium"
          onPress={() => setIsDiscarding(true)}
        />
      )}

      {isDiscarding && (
        <ConfirmDialog
          title={t('sync.rejection.discardTitle')}
          message={t('sync.rejection.discardMessage')}
          confirmLabel={t('sync.rejection.discard')}
          isDestructive
          isLoading={discard.isPending}
          onConfirm={() => discard.mutate(id, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
