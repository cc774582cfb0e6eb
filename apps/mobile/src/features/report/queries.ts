import {
  ApiError,
  deleteReport,
  getReport,
  getReportDefaults,
  getReportFileName,
  getReportPage,
  getReportSummary,
  getToday,
  listDayEntries,
  listReportDays,
  revokeAudioLinks,
  type EntryView,
  type ReportCursor,
  type ReportDay,
  type ReportDefaults,
  type ReportSelection,
  type ReportSummary,
  type ReportView,
} from '@sitelog/core';
import { FILE_FORMATS } from '@sitelog/protocol';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount, useServices } from '../../shell/servicesContext';
import { usePagedList, type PagedList } from '../../shell/usePagedList';
import { useShowToast } from '../../ui/Toast';

export function useReportDefaultsQuery(projectId: string): UseQueryResult<ReportDefaults> {
  const { store } = useAccount();
  const { clock } = useServices();
  return useQuery({
    queryKey: ['reportDefaults', projectId],
    queryFn: () => getReportDefaults(store, projectId, getToday(clock)),
  });
}

export function useReportSummaryQuery(selection: ReportSelection): UseQueryResult<ReportSummary> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['reportSummary', selection],
    queryFn: () => getReportSummary(store, selection),
    placeholderData: keepPreviousData,
  });
}

export function useReportDaysQuery(selection: ReportSelection): UseQueryResult<ReportDay[]> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['reportDays', selection],
    queryFn: () => listReportDays(store, selection),
    placeholderData: keepPreviousData,
  });
}

export function useDayEntriesQuery(
  projectId: string,
  date: string | null,
): UseQueryResult<EntryView[]> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['reportDayEntries', projectId, date],
    queryFn: () => (date === null ? [] : listDayEntries(store, projectId, date)),
  });
}

export function useReportList(projectId: string): PagedList<ReportView> {
  const { store } = useAccount();
  const { clock } = useServices();
  return usePagedList(['reports', projectId], async (cursor: ReportCursor | null) => {
    const { reports, nextCursor } = await getReportPage(store, clock, projectId, cursor);
    return { items: reports, nextCursor };
  });
}

/** The data is null once the report has been deleted. */
export function useReportQuery(reportId: string): UseQueryResult<ReportView | null> {
  const { store } = useAccount();
  const { clock } = useServices();
  return useQuery({
    queryKey: ['report', reportId],
    queryFn: () => getReport(store, clock, reportId),
  });
}

export function useRevokeAudioLinksMutation(
  reportId: string,
): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => revokeAudioLinks(store, reportId) });
}

export function useDeleteReportMutation(
  reportId: string,
  onDeleted?: () => void,
): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: () => deleteReport(store, reportId),
    onSuccess() {
      showToast({ kind: 'success', message: t('report.delete.toast') });
      onDeleted?.();
    },
  });
}

interface SendRequest {
  destination: 'share' | 'save';
  volumeIndex: number;
}

/** Hands one volume to the share sheet or the file picker, after downloading it if necessary. */
export function useSendReportMutation(
  report: ReportView,
): UseMutationResult<void, Error, SendRequest> {
  const { t } = useTranslation();
  const { files, media } = useAccount();
  const { fileSharing, reportError } = useServices();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn({ destination, volumeIndex }) {
      const fileId = report.fileIds[volumeIndex];
      if (!fileId) throw new Error(`report ${report.id} has no volumeIndex ${volumeIndex}`);
      const file = {
        uri: await files.getUri(await media.ensureLocalFile(fileId)),
        fileName: getReportFileName(report, report.projectName, volumeIndex),
        contentType: FILE_FORMATS.pdf.contentType,
      };
      if (destination === 'share') return fileSharing.shareFile(file);
      if ((await fileSharing.saveFile(file)) === 'saved') {
        showToast({ kind: 'success', message: t('report.preview.savedToast') });
      }
    },
    onError(error) {
      const isDownloadError = error instanceof ApiError;
      if (!isDownloadError) reportError(error);
      const message = t(
        isDownloadError ? 'report.preview.notDownloadedMessage' : 'report.preview.notSent',
      );
      showToast({ kind: 'error', message });
    },
    meta: { showsOwnError: true },
  });
}
