import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useServices } from '../../shell/servicesContext';
import { useShowToast } from '../../ui/Toast';
import type { ProblemTracker } from './useCaptureProblem';
import { useLeaveGuard } from './useLeaveGuard';

interface DraftClosing {
  isSaving: boolean;
  isConfirming: boolean;
  save(): void;
  discard(): void;
  stay(): void;
}

/** Handles every way of leaving Capture. */
export function useDraftClosing(
  projectId: string,
  hasMedia: boolean,
  { trackMutation }: ProblemTracker,
): DraftClosing {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const { playHaptic, reportError } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { isConfirming, stay, leave } = useLeaveGuard(hasMedia);

  useEffect(() => {
    if (hasMedia) return;
    return navigation.addListener('beforeRemove', () => {
      capture.releaseDraft(projectId).catch(reportError);
    });
  }, [hasMedia, navigation, capture, projectId, reportError]);

  const saveMutation = useMutation({
    ...trackMutation('saveFailed'),
    mutationFn: () => capture.saveDraft(projectId),
    onSuccess(entryId) {
      if (entryId === null) return;
      playHaptic('success');
      showToast({ kind: 'success', message: t('capture.savedToast') });
      leave();
    },
  });
  const discardMutation = useMutation({
    mutationFn: () => capture.discardDraft(projectId),
    onSuccess: leave,
  });

  return {
    isSaving: saveMutation.isPending,
    isConfirming,
    stay,
    save() {
      if (isConfirming) stay();
      saveMutation.mutate();
    },
    discard() {
      stay();
      discardMutation.mutate();
    },
  };
}
