import {
  estimateReportSize,
  hasReportContent,
  type ReportChoices,
  type ReportSummary,
} from '@sitelog/core';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useIsConnected } from '../../shell/useIsConnected';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { FirstDownloadNotice } from '../projectExport/FirstDownloadNotice';

interface BuilderStatusProps {
  summary: ReportSummary | undefined;
  choices: ReportChoices;
}

/** Says, before generating, what the report would lack. */
export function BuilderNotices({ summary, choices }: BuilderStatusProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!summary) return null;
  const { remotePhotoCount, pendingTranscriptCount } = summary;
  return (
    <>
      <FirstDownloadNotice message={t('report.incompleteMessage')} />
      {choices.includePhotos && remotePhotoCount > 0 && !isConnected && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={t('report.missingPhotos.title', { count: remotePhotoCount })}
          message={t('report.missingPhotos.offlineMessage')}
        />
      )}
      {pendingTranscriptCount > 0 && (
        <Notice
          tone="info"
          icon={Clock}
          title={t('report.pending.title', { count: pendingTranscriptCount })}
          message={t('report.pending.message')}
        />
      )}
    </>
  );
}

export function SizeEstimate({ summary, choices }: BuilderStatusProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { includePhotos, includeDaySheets } = choices;

  function describeEstimate(): string {
    if (!summary) return t('common.loading');
    if (!hasReportContent(summary, includeDaySheets)) {
      return t(
        summary.omittedEntryCount + summary.sheetCount > 0
          ? 'report.estimate.noneSelected'
          : 'report.estimate.noEntries',
      );
    }
    const { sizeBytes, hasSeveralVolumes } = estimateReportSize(summary, includePhotos);
    const size = formatSize(sizeBytes);
    if (includePhotos && summary.remotePhotoCount > 0) {
      return t('report.estimate.download', { size, count: summary.remotePhotoCount });
    }
    return t(hasSeveralVolumes ? 'report.estimate.volumes' : 'report.estimate.offline', { size });
  }

  return (
    <Text variant="secondary" isCentered aria-live="polite">
      {describeEstimate()}
    </Text>
  );
}
