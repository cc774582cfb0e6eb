import { ProjectLimitError, type ProjectDetails } from '@sitelog/core';
import { router, useFocusEffect } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ProjectFormSheet } from './ProjectFormSheet';
import { useCheckProjectLimitMutation, useCreateProjectMutation } from './queries';

/** A project to create, with whatever the user has typed for it. */
interface ProjectRequest {
  initialDetails?: ProjectDetails;
}

interface NewProjectSheetProps extends ProjectRequest {
  onLimitReached(details: ProjectDetails): void;
  onClose(): void;
}

function NewProjectSheet(props: NewProjectSheetProps): ReactNode {
  const { initialDetails, onLimitReached, onClose } = props;
  const { t } = useTranslation();
  const createProject = useCreateProjectMutation();
  return (
    <ProjectFormSheet
      title={t('projects.newProject')}
      submitLabel={t('projects.form.create')}
      initialDetails={initialDetails}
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
            if (error instanceof ProjectLimitError) onLimitReached(details);
          },
        })
      }
    />
  );
}

export function NewProjectButton(): ReactNode {
  const { t } = useTranslation();
  const [openRequest, setOpenRequest] = useState<ProjectRequest | null>(null);
  const requestAtPaywall = useRef<ProjectRequest | null>(null);
  const { mutate: checkLimit } = useCheckProjectLimitMutation();

  function openPaywall(request: ProjectRequest): void {
    setOpenRequest(null);
    requestAtPaywall.current = request;
    router.navigate('/paywall?reason=projectLimit');
  }

  function openSheetOrPaywall(): void {
    checkLimit(undefined, {
      onSuccess: (canCreate) => (canCreate ? setOpenRequest({}) : openPaywall({})),
    });
  }

  const resumeAfterPaywall = useCallback(() => {
    const request = requestAtPaywall.current;
    if (!request) return;
    requestAtPaywall.current = null;
    checkLimit(undefined, { onSuccess: (canCreate) => setOpenRequest(canCreate ? request : null) });
  }, [checkLimit]);
  useFocusEffect(resumeAfterPaywall);

  return (
    <>
      <Button label={t('projects.newProject')} icon={Plus} onPress={openSheetOrPaywall} />
      {openRequest && (
        <NewProjectSheet
          initialDetails={openRequest.initialDetails}
          onLimitReached={(initialDetails) => openPaywall({ initialDetails })}
          onClose={() => setOpenRequest(null)}
        />
      )}
    </>
  );
}
