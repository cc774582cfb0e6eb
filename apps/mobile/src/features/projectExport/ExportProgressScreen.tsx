import type { ExportProgress } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ProgressScreen } from '../../ui/ProgressScreen';
import { ExportIllustration } from './ExportIllustration';

interface ExportProgressScreenProps {
  progress: ExportProgress | null;
  onCancel(): void;
}

/** Each stage fills half of the bar, so that it never moves back. */
function getFraction(progress: ExportProgress | null): number {
  if (!progress) return 0;
  const { stage, completedCount, totalCount } = progress;
  return ((stage === 'writing' ? 1 : 0) + completedCount / totalCount) / 2;
}

export function ExportProgressScreen({ progress, onCancel }: ExportProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();

  function getStatus(): string {
    if (!progress) return t('projectExport.progress.starting');
    if (progress.stage === 'collecting')
      return t('projectExport.progress.collecting', { ...progress });
    return t('projectExport.progress.writing', {
      completedSize: formatSize(progress.completedCount),
      totalSize: formatSize(progress.totalCount),
    });
  }

  return (
    <ProgressScreen
      illustration={<ExportIllustration />}
      title={t('projectExport.progress.title')}
      message={t('projectExport.progress.message')}
      status={getStatus()}
      fraction={getFraction(progress)}
      onCancel={onCancel}
    />
  );
}
