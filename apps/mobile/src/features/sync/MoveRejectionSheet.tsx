import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { useMoveRejectionMutation, useMoveTargetsQuery } from './queries';

interface MoveRejectionSheetProps {
  rejectionId: string;
  onClose(): void;
}

export function MoveRejectionSheet({ rejectionId, onClose }: MoveRejectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const targets = useMoveTargetsQuery().data;
  const move = useMoveRejectionMutation(rejectionId);
  if (!targets) return null;

  function moveTo(projectId: string): void {
    if (!move.isPending) move.mutate(projectId, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('sync.rejection.moveTitle')} onClose={onClose}>
      <SaveErrorNotice error={move.error} />
      {targets.length === 0 ? (
        <EmptyState
          icon={FolderPlus}
          title={t('sync.rejection.noTargetsTitle')}
          message={t('sync.rejection.noTargetsMessage')}
        />
      ) : (
        <ListGroup>
          {targets.map(({ id, name }) => (
            <ListRow key={id} icon={Folder} title={name} onPress={() => moveTo(id)} />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
