import { pickChangedFields, type ProjectDetails } from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectFormSheet } from './ProjectFormSheet';
import { useUpdateProjectMutation } from './queries';

interface EditProjectSheetProps {
  project: Project;
  onClose(): void;
}

export function EditProjectSheet({ project, onClose }: EditProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateProject = useUpdateProjectMutation(project.id);
  const [initialDetails] = useState<ProjectDetails>(project);

  /** Sends only what the user changed, so that another phone's change to the rest survives. */
  function saveChanges(details: ProjectDetails): void {
    const changes = pickChangedFields(initialDetails, details);
    if (Object.keys(changes).length === 0) onClose();
    else updateProject.mutate(changes, { onSuccess: onClose });
  }

  return (
    <ProjectFormSheet
      title={t('projects.edit')}
      submitLabel={t('common.save')}
      initialDetails={initialDetails}
      isSaving={updateProject.isPending}
      error={updateProject.error}
      onSubmit={saveChanges}
      onClose={onClose}
    />
  );
}
