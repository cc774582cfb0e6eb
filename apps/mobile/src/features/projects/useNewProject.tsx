import { ProjectLimitError, type ProjectDetails } from '@sitelog/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectFormSheet } from './ProjectFormSheet';
import { useCheckProjectLimitMutation, useCreateProjectMutation } from './queries';

/** A project to create, with whatever the user has typed for it. */
interface ProjectRequest {
  initialDetails?: ProjectDetails;
}

interface NewProjectSheetProps extends ProjectRequest {
  onCreated(projectId: string): void;
  onLimitReached(details: ProjectDetails): void;
  onClose(): void;
}

function NewProjectSheet(props: NewProjectSheetProps): ReactNode {
  const { initialDetails, onCreated, onLimitReached, onClose } = props;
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
            onCreated(projectId);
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

interface NewProject {
  openSheetOrPaywall(): void;
  /** The open sheet. The caller renders it. */
  overlay: ReactNode;
}

/** At the free limit the paywall comes first, and the sheet follows a purchase. */
export function useNewProject(onCreated: (projectId: string) => void): NewProject {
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

  return {
    openSheetOrPaywall,
    overlay: openRequest && (
      <NewProjectSheet
        initialDetails={openRequest.initialDetails}
        onCreated={onCreated}
        onLimitReached={(initialDetails) => openPaywall({ initialDetails })}
        onClose={() => setOpenRequest(null)}
      />
    ),
  };
}
