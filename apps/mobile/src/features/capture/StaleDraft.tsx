import { toLocalDate, type DraftContent } from '@sitelog/core';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { BottomBar, ScreenBody } from '../../ui/Screen';
import { NamedNotice } from './CaptureNotice';
import { ClipStrip } from './ClipStrip';
import { PhotoStrip } from './PhotoStrip';
import { useDiscardDraftMutation, useSaveDraftMutation } from './queries';
import { useCaptureProblem } from './useCaptureProblem';

interface StaleDraftProps {
  projectId: string;
  draft: DraftContent;
}

/** Has the user save or discard a draft of an earlier day. Capture then starts a new one. */
export function StaleDraft({ projectId, draft }: StaleDraftProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { recordedAt, tzOffsetMin, clips, photos } = draft;
  const date = formatDate(toLocalDate(recordedAt, tzOffsetMin));
  const problems = useCaptureProblem();
  const saveDraft = useSaveDraftMutation(
    projectId,
    problems,
    t('capture.stale.savedToast', { date }),
  );
  const discardDraft = useDiscardDraftMutation(projectId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <ScreenBody>
        {problems.problem && <NamedNotice name={problems.problem} />}
        <EmptyState
          icon={ArchiveRestore}
          title={t('capture.recovered.title')}
          message={t('capture.stale.message', { time: formatDateTime(recordedAt, tzOffsetMin) })}
        />
        {clips.length > 0 && <ClipStrip projectId={projectId} clips={clips} canPlay />}
        {photos.length > 0 && <PhotoStrip projectId={projectId} photos={photos} isAdding={false} />}
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('capture.stale.save')}
          isLoading={saveDraft.isPending}
          onPress={saveDraft.mutate}
        />
        <Button
          label={t('capture.leave.discard')}
          variant="subtle"
          size="medium"
          onPress={() => setIsConfirming(true)}
        />
      </BottomBar>
      {isConfirming && (
        <ConfirmDialog
          title={t('sync.rejection.discardTitle')}
          message={t('capture.leave.message')}
          confirmLabel={t('capture.leave.discard')}
          isDestructive
          isLoading={discardDraft.isPending}
          onConfirm={() => discardDraft.mutate(undefined, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
