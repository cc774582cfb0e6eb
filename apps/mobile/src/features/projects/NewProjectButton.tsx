import { ProjectLimitError } from '@sitelog/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ProjectFormSheet } from './ProjectFormSheet';
import { useCheckProjectLimitMutation, useCreateProjectMutation } from './queries';

const PAYWALL_HREF = '/paywall?reason=projectLimit';

function NewProjectSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const createProject = useCreateProjectMutation();
  return (
    <ProjectFormSheet
      title={t('projects.newProject')}
      submitLabel={t('projects.form.create')}
      isSaving={createProject.isPending}
      error={createProject.error}
      onClose={onClose}
      onSubmit={(details) =>
        createProject.mutate(details, {
          onSuccess(projectId) {
            onClose();
            router.push(`/projects/${projectId}`);
          },
          onError(error) {
            // Another phone's project can arrive while the sheet is open.
            if (!(error instanceof ProjectLimitError)) return;
            onClose();
            router.push(PAYWALL_HREF);
          },
        })
      }
    />
  );
}

export function NewProjectButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const checkLimit = useCheckProjectLimitMutation();

  function openSheetOrPaywall(): void {
    checkLimit.mutate(undefined, {
      onSuccess: (canCreate) => (canCreate ? setIsSheetOpen(true) : router.navigate(PAYWALL_HREF)),
    });
  }

  return (
    <>
      <Button label={t('projects.newProject')} icon={Plus} onPress={openSheetOrPaywall} />
      {isSheetOpen && <NewProjectSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
