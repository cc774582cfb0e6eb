import type { Project } from '@sitelog/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import { useDeleteProjectMutation, useProjectContentsQuery } from './queries';

interface DeleteProjectDialogProps {
  project: Project;
  onExport(): void;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteProjectDialog(props: DeleteProjectDialogProps): ReactNode {
  const { project, onExport, onDeleted, onClose } = props;
  const { t } = useTranslation();
  const contents = useProjectContentsQuery(project.id).data;
  const deleteProject = useDeleteProjectMutation(onDeleted);
  if (!contents) return null;

  const { entryCount, unsyncedEntryCount, hasDraft } = contents;
  return (
    <ConfirmDialog
      title={t('projects.deletion.title', { name: project.name })}
      message={
        entryCount === 0
          ? t('projects.deletion.empty')
          : t('projects.deletion.message', { count: entryCount })
      }
      confirmLabel={t('projects.deleteProject')}
      isDestructive
      isLoading={deleteProject.isPending}
      onConfirm={() => deleteProject.mutate(project.id, { onSettled: onClose })}
      onCancel={onClose}
    >
      {unsyncedEntryCount > 0 && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('projects.deletion.unsynced', { count: unsyncedEntryCount })}
        />
      )}
      {hasDraft && <Notice tone="warning" icon={Mic} title={t('projects.deletion.draft')} />}
      <Button
        label={t('projects.deletion.exportFirst')}
        variant="outline"
        onPress={() => {
          onClose();
          onExport();
        }}
      />
    </ConfirmDialog>
  );
}
