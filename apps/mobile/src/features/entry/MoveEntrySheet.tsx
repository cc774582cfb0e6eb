import { IncompleteEntryError, UploadingEntryError } from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { useMoveTargetsQuery } from '../sync/queries';
import type { EntryOverlayProps } from './EntrySheets';
import { useMoveEntryMutation } from './queries';

type Target = Pick<Project, 'id' | 'name'>;

function MoveErrorNotice({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (error instanceof UploadingEntryError) {
    return <Notice tone="warning" icon={CloudUpload} title={t('entry.move.uploading')} />;
  }
  if (error instanceof IncompleteEntryError) {
    return <Notice tone="warning" icon={CloudOff} title={t('entry.move.incomplete')} />;
  }
  return <SaveErrorNotice error={error} />;
}

function MoveEntryDialog({
  entry,
  target,
  onClose,
}: EntryOverlayProps & { target: Target }): ReactNode {
  const { t } = useTranslation();
  const moveEntry = useMoveEntryMutation(entry.id);
  const paragraphs = [
    t(entry.category === 'defect' ? 'entry.move.defectMessage' : 'entry.move.message'),
    entry.repairedDefect !== null && t('entry.move.repairNote'),
    entry.receivedAt !== null && t('entry.move.uploadNote'),
  ];

  function closeUnlessMoving(): void {
    if (!moveEntry.isPending) onClose();
  }

  return (
    <ConfirmDialog
      title={t('entry.move.title', { name: target.name })}
      message={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('entry.move.confirm')}
      isLoading={moveEntry.isPending}
      onConfirm={() => moveEntry.mutate(target)}
      onCancel={closeUnlessMoving}
    >
      <MoveErrorNotice error={moveEntry.error} />
    </ConfirmDialog>
  );
}

export function MoveEntrySheet({ entry, onClose }: EntryOverlayProps): ReactNode {
  const { t } = useTranslation();
  const targets = useMoveTargetsQuery().data?.filter(({ id }) => id !== entry.projectId);
  const [chosenTarget, setChosenTarget] = useState<Target | null>(null);
  if (chosenTarget)
    return <MoveEntryDialog entry={entry} target={chosenTarget} onClose={onClose} />;
  if (!targets) return null;

  return (
    <Sheet title={t('sync.rejection.moveTitle')} onClose={onClose}>
      {targets.length === 0 ? (
        <EmptyState
          icon={FolderPlus}
          title={t('entry.move.noTargetsTitle')}
          message={t('entry.move.noTargetsMessage')}
        />
      ) : (
        <ListGroup>
          {targets.map((target) => (
            <ListRow
              key={target.id}
              icon={Folder}
              title={target.name}
              onPress={() => setChosenTarget(target)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
