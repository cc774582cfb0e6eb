import type { ProjectStorage } from '@sitelog/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useIsConnected } from '../../shell/useIsConnected';
import { Card, ListGroup } from '../../ui/Card';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useKeepProjectMutation, useProjectStorageQuery } from './queries';

function StorageProgress({ storage }: { storage: ProjectStorage }): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isConnected = useIsConnected();
  const { isKept, localBytes, totalBytes, missingFileCount, isOutOfSpace } = storage;
  const isComplete = missingFileCount === 0;
  const label = isComplete
    ? t('sync.keep.complete')
    : t('sync.keep.progress', { local: formatSize(localBytes), total: formatSize(totalBytes) });

  return (
    <>
      <Card>
        <Text variant="secondaryStrong">{label}</Text>
        <ProgressBar label={label} fraction={isComplete ? 1 : localBytes / totalBytes} />
      </Card>
      {isOutOfSpace && <Notice tone="warning" icon={HardDrive} title={t('sync.keep.outOfSpace')} />}
      {isKept && !isComplete && !isConnected && (
        <Notice tone="warning" icon={CloudOff} title={t('sync.keep.offline')} />
      )}
    </>
  );
}

interface KeepProjectSheetProps {
  projectId: string;
  onClose(): void;
}

export function KeepProjectSheet({ projectId, onClose }: KeepProjectSheetProps): ReactNode {
  const { t } = useTranslation();
  const storage = useProjectStorageQuery(projectId).data;
  const keepProject = useKeepProjectMutation(projectId);
  if (!storage) return null;

  return (
    <Sheet title={t('sync.keep.title')} onClose={onClose}>
      <Text color="secondaryText">{t('sync.keep.message')}</Text>
      <ListGroup>
        <SwitchRow
          icon={Download}
          title={t('sync.keep.title')}
          isOn={storage.isKept}
          onChange={(isKept) => keepProject.mutate(isKept)}
        />
      </ListGroup>
      <StorageProgress storage={storage} />
      <SaveErrorNotice error={keepProject.error} />
    </Sheet>
  );
}
