import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/Notice';
import { useFirstDownloadQuery } from '../sync/queries';

/** Warns that this phone has only a part of the diary, until its first download has finished. */
export function FirstDownloadNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const isDownloading = typeof useFirstDownloadQuery().data === 'number';
  if (!isDownloading) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudDownload}
      title={t('projectExport.incomplete.title')}
      message={message}
    />
  );
}
