import { getExportSummary, type ExportSummary, type ProjectArchive } from '@sitelog/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount, useServices } from '../../shell/servicesContext';
import { useShowToast } from '../../ui/Toast';

export function useExportSummaryQuery(projectId: string): UseQueryResult<ExportSummary> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['exportSummary', projectId],
    queryFn: () => getExportSummary(store, projectId),
  });
}

/** Hands the archive to the share sheet or the file picker. */
export function useSendArchiveMutation({
  uri,
  fileName,
}: ProjectArchive): UseMutationResult<void, Error, 'share' | 'save'> {
  const { t } = useTranslation();
  const { fileSharing, reportError } = useServices();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn(destination) {
      const file = { uri, fileName, contentType: 'application/zip' };
      if (destination === 'share') await fileSharing.shareFile(file);
      else if ((await fileSharing.saveFile(file)) === 'saved') {
        showToast({ kind: 'success', message: t('projectExport.ready.savedToast') });
      }
    },
    onError(error) {
      reportError(error);
      showToast({ kind: 'error', message: t('projectExport.ready.notSent') });
    },
    meta: { showsOwnError: true },
  });
}
