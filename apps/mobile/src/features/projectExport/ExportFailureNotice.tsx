import type { ExportRequest } from '@sitelog/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import type { ProjectExportFailure } from './useProjectExport';

interface ExportFailureNoticeProps {
  failure: ProjectExportFailure | null;
  onRetry(changes: Partial<ExportRequest>): void;
  onDismiss(): void;
}

export function ExportFailureNotice(props: ExportFailureNoticeProps): ReactNode {
  const { failure, onRetry, onDismiss } = props;
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  if (!failure || failure.kind === 'cancelled') return null;

  if (failure.kind === 'files_missing') {
    return (
      <ConfirmDialog
        title={t('projectExport.missing.title', { count: failure.fileCount })}
        message={t('projectExport.missing.message')}
        confirmLabel={t('projectExport.missing.confirm')}
        onConfirm={() => onRetry({ allowsMissingFiles: true })}
        onCancel={onDismiss}
      />
    );
  }
  if (failure.kind === 'no_space_to_share') {
    const size = formatSize(failure.requiredBytes);
    return (
      <ConfirmDialog
        title={t('projectExport.noSpaceToShare.title')}
        message={t('projectExport.noSpaceToShare.message', { size })}
        confirmLabel={t('projectExport.missing.confirm')}
        onConfirm={() => onRetry({ reservesShareCopy: false })}
        onCancel={onDismiss}
      />
    );
  }
  const message =
    failure.kind === 'storage_full'
      ? t('projectExport.errors.storageFull', { size: formatSize(failure.requiredBytes) })
      : t(`projectExport.errors.${failure.kind === 'unknown' ? 'unknown' : 'projectChanged'}`);
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('projectExport.errors.title')}
      message={message}
    />
  );
}
