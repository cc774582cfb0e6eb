import type { ReportProgress } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressScreen } from '../../ui/ProgressScreen';
import { ReportIllustration } from './ReportIllustration';

interface GenerationProgressProps {
  progress: ReportProgress | null;
  onCancel(): void;
}

export function GenerationProgress({ progress, onCancel }: GenerationProgressProps): ReactNode {
  const { t } = useTranslation();
  // A small report prints in one step, so its count would stay at zero.
  const hasCount = progress && (progress.stage === 'downloading' || progress.completedCount > 0);
  const status = hasCount
    ? t(`report.progress.${progress.stage}`, { ...progress })
    : t('report.progress.starting');
  return (
    <ProgressScreen
      illustration={<ReportIllustration />}
      title={t('report.progress.title')}
      message={t('report.progress.message')}
      status={status}
      fraction={hasCount ? progress.completedCount / progress.totalCount : 0}
      onCancel={onCancel}
    />
  );
}
