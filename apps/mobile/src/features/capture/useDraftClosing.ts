import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useServices } from '../../shell/servicesContext';
import { useDiscardDraftMutation, useSaveDraftMutation } from './queries';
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
  problems: ProblemTracker,
): DraftClosing {
  const { t } = useTranslation();
  const { capture } = useAccount();
  const { reportError } = useServices();
  const navigation = useNavigation();
  const { isConfirming, stay, leave } = useLeaveGuard(hasMedia);

  useEffect(() => {
    if (hasMedia) return;
    return navigation.addListener('beforeRemove', () => {
      capture.releaseDraft(projectId).catch(reportError);
    });
  }, [hasMedia, navigation, capture, projectId, reportError]);

  const saveMutation = useSaveDraftMutation(projectId, problems, t('capture.savedToast'));
  const discardMutation = useDiscardDraftMutation(projectId);

  return {
    isSaving: saveMutation.isPending,
    isConfirming,
    stay,
    save() {
      if (isConfirming) stay();
      saveMutation.mutate(undefined, { onSuccess: leave });
    },
    discard() {
      stay();
      discardMutation.mutate(undefined, { onSuccess: leave });
    },
  };
}
