import type { Project } from '@sitelog/protocol';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { EditProjectSheet } from './EditProjectSheet';
import { useToggleArchivedMutation } from './queries';

interface ProjectActionOptions {
  /** Listed first in the menu. */
  extraActions?: SheetAction[];
  onDeleted?(): void;
}

interface ProjectActions {
  openMenu(): void;
  swipeActions: SheetAction[];
  /** The open menu, form or confirmation. The caller renders it. */
  overlay: ReactNode;
}

/** Edit, archive, restore and delete, for both the project's card and its diary. */
export function useProjectActions(
  project: Project,
  { extraActions = [], onDeleted }: ProjectActionOptions = {},
): ProjectActions {
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const toggleArchived = useToggleArchivedMutation();
  const closeOverlay = (): void => setOpenOverlay(null);

  const isArchived = project.status === 'archived';
  const editAction = {
    title: t('projects.edit'),
    icon: Pencil,
    onPress: () => setOpenOverlay('edit'),
  };
  const exportAction = {
    title: t('projectExport.title'),
    icon: FileArchive,
    onPress: () => router.navigate(`/projects/${project.id}/export`),
  };
  const archiveAction = {
    title: t(isArchived ? 'projects.restore' : 'projects.archive'),
    icon: isArchived ? ArchiveRestore : Archive,
    onPress: () => toggleArchived.mutate(project),
  };
  const deleteAction = {
    title: t('common.delete'),
    icon: Trash2,
    isDanger: true,
    onPress: () => setOpenOverlay('delete'),
  };

  return {
    openMenu: () => setOpenOverlay('menu'),
    swipeActions: [archiveAction, deleteAction],
    overlay: (
      <>
        {openOverlay === 'menu' && (
          <ActionSheet
            title={project.name}
            actions={[...extraActions, exportAction, editAction, archiveAction, deleteAction]}
            onClose={closeOverlay}
          />
        )}
        {openOverlay === 'edit' && <EditProjectSheet project={project} onClose={closeOverlay} />}
        {openOverlay === 'delete' && (
          <DeleteProjectDialog
            project={project}
            onExport={exportAction.onPress}
            onDeleted={() => onDeleted?.()}
            onClose={closeOverlay}
          />
        )}
      </>
    ),
  };
}
