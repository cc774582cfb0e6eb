import {
  canCreateProject,
  countOverdueDefects,
  createProject,
  deleteProject,
  getProject,
  getProjectContents,
  listDeletedProjectIds,
  listProjects,
  updateProject,
  type ProjectContents,
  type ProjectDetails,
  type ProjectSummary,
} from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../shell/servicesContext';
import { useToday } from '../../shell/useToday';
import { useShowToast } from '../../ui/Toast';

export function useProjectsQuery(): UseQueryResult<ProjectSummary[]> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['projects'], queryFn: () => listProjects(store) });
}

/** The data is null once the project has been deleted. */
export function useProjectQuery(projectId: string): UseQueryResult<Project | null> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['project', projectId],
    queryFn: () => getProject(store, projectId),
  });
}

export function useOverdueDefectCountQuery(projectId: string): UseQueryResult<number> {
  const { store } = useAccount();
  const today = useToday();
  return useQuery({
    queryKey: ['overdueDefectCount', projectId, today],
    queryFn: () => countOverdueDefects(store, projectId, today),
  });
}

export function useIsDeletedElsewhere(projectId: string): boolean {
  const { store } = useAccount();
  const { data } = useQuery({
    queryKey: ['deletedProjectIds'],
    queryFn: () => listDeletedProjectIds(store),
  });
  return data?.includes(projectId) ?? false;
}

export function useProjectContentsQuery(projectId: string): UseQueryResult<ProjectContents> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['projectContents', projectId],
    queryFn: () => getProjectContents(store, projectId),
  });
}

/** A mutation, so that the answer is read at the moment of the tap. */
export function useCheckProjectLimitMutation(): UseMutationResult<boolean, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => canCreateProject(store) });
}

export function useCreateProjectMutation(): UseMutationResult<string, Error, ProjectDetails> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (details) => createProject(store, details),
    meta: { showsOwnError: true },
  });
}

export function useUpdateProjectMutation(
  projectId: string,
): UseMutationResult<void, Error, Partial<ProjectDetails>> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (changes) => updateProject(store, projectId, changes),
    meta: { showsOwnError: true },
  });
}

export function useToggleArchivedMutation(): UseMutationResult<void, Error, Project> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: ({ id, status }) =>
      updateProject(store, id, { status: status === 'active' ? 'archived' : 'active' }),
    onSuccess(_result, { status }) {
      const message = t(status === 'active' ? 'projects.archivedToast' : 'projects.restoredToast');
      showToast({ kind: 'success', message });
    },
  });
}

export function useDeleteProjectMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { store, capture } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(projectId) {
      await capture.discardDraft(projectId);
      await deleteProject(store, projectId);
    },
    onSuccess() {
      showToast({ kind: 'success', message: t('projects.deletedToast') });
      onDeleted();
    },
  });
}
