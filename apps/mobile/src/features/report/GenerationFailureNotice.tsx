import { MAX_REPORT_ENTRY_COUNT } from '@sitelog/protocol';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Notice } from '../../ui/Notice';
import type { GenerationFailure } from './useReportGeneration';

interface GenerationFailureNoticeProps {
  failure: GenerationFailure | null;
  onAllowMissingPhotos(): void;
  onDismiss(): void;
}

export function GenerationFailureNotice({
  failure,
  onAllowMissingPhotos,
  onDismiss,
}: GenerationFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const renderNotice = (message: string): ReactNode => (
    <Notice tone="danger" icon={CircleAlert} title={t('report.errors.title')} message={message} />
  );

  switch (failure?.kind) {
    case undefined:
    case 'cancelled':
      return null;
    case 'photos_missing':
      return (
        <ConfirmDialog
          title={t('report.missingPhotos.title', { count: failure.photoCount })}
          message={t('report.missingPhotos.message')}
          confirmLabel={t('report.missingPhotos.confirm')}
          onConfirm={onAllowMissingPhotos}
          onCancel={onDismiss}
        />
      );
    case 'no_entries':
      return renderNotice(t('report.errors.noEntries'));
    case 'too_many_entries':
      return renderNotice(t('report.errors.tooManyEntries', { max: MAX_REPORT_ENTRY_COUNT }));
    case 'storage_full':
      return renderNotice(
        t('report.errors.storageFull', { size: formatSize(failure.requiredBytes) }),
      );
    case 'entries_changed':
      return renderNotice(t('report.errors.entriesChanged'));
    case 'unknown':
      return renderNotice(t('report.errors.unknown'));
  }
}
