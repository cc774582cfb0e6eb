import type { Rejection } from '@sitelog/core';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useNewProject } from '../projects/useNewProject';
import { useMoveRejectionMutation, useMoveTargetsQuery, type MoveTarget } from './queries';

interface TargetSheetProps {
  onSelect(target: MoveTarget): void;
  onNewProject(): void;
  onClose(): void;
}

function TargetSheet({ onSelect, onNewProject, onClose }: TargetSheetProps): ReactNode {
  const { t } = useTranslation();
  const targets = useMoveTargetsQuery().data;
  if (!targets) return null;

  const actions = [
    { title: t('projects.newProject'), icon: Plus, onPress: onNewProject },
    ...targets.map((target) => ({
      title: target.name,
      icon: Folder,
      onPress: () => onSelect(target),
    })),
  ];
  return <ActionSheet title={t('sync.rejection.moveTitle')} actions={actions} onClose={onClose} />;
}

interface MoveRemedyProps {
  rejection: Rejection;
  variant: 'strong' | 'subtle';
}

/** Asks before it merges day sheets into those of an existing project, which cannot be undone. */
export function MoveRemedy({ rejection, variant }: MoveRemedyProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const [mergeTarget, setMergeTarget] = useState<MoveTarget | null>(null);
  const move = useMoveRejectionMutation(rejection.id);
  const newProject = useNewProject(move.mutate);
  const closeDialog = (): void => setMergeTarget(null);

  function selectTarget(target: MoveTarget): void {
    if (rejection.dates.length > 0) setMergeTarget(target);
    else move.mutate(target.id);
  }

  return (
    <>
      <Button
        label={t('sync.rejection.move')}
        variant={variant}
        size="medium"
        isLoading={move.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TargetSheet
          onSelect={selectTarget}
          onNewProject={newProject.openSheetOrPaywall}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {newProject.overlay}
      {mergeTarget && (
        <ConfirmDialog
          title={t('sync.rejection.mergeTitle', { name: mergeTarget.name })}
          message={t('sync.rejection.mergeMessage')}
          confirmLabel={t('sync.rejection.merge')}
          isLoading={move.isPending}
          onConfirm={() => move.mutate(mergeTarget.id, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
