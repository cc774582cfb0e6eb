import type { ExportSummary } from '@sitelog/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useIsConnected } from '../../shell/useIsConnected';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { FirstDownloadNotice } from './FirstDownloadNotice';

const CONTENT_ROWS = [
  { name: 'entries', icon: Table2, countKey: 'entryCount' },
  { name: 'photos', icon: Images, countKey: 'photoCount' },
  { name: 'clips', icon: Mic, countKey: 'clipCount' },
  { name: 'days', icon: ClipboardList, countKey: 'dayCount' },
  { name: 'reports', icon: FileText, countKey: 'reportCount' },
] as const;

/** What the export will hold, and what this phone still lacks for it. */
export function ExportContents({ summary }: { summary: ExportSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatSize } = useFormatters();
  const isConnected = useIsConnected();

  return (
    <>
      <FirstDownloadNotice message={t('projectExport.incomplete.message')} />
      {summary.remoteFileCount > 0 && (
        <Notice
          tone={isConnected ? 'info' : 'warning'}
          icon={isConnected ? CloudDownload : CloudOff}
          title={t('projectExport.remote.title', { count: summary.remoteFileCount })}
          message={
            isConnected
              ? t('projectExport.remote.online', { size: formatSize(summary.remoteBytes) })
              : t('projectExport.remote.offline')
          }
        />
      )}
      <ListGroup title={t('projectExport.contents.title')}>
        {CONTENT_ROWS.filter(({ countKey }) => summary[countKey] > 0).map(
          ({ name, icon, countKey }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`projectExport.contents.${name}`)}
              value={formatNumber(summary[countKey])}
            />
          ),
        )}
      </ListGroup>
    </>
  );
}
