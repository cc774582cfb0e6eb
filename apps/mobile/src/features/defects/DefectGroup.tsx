import { getDefectStatus } from '@sitelog/core';
import type { Entry } from '@sitelog/protocol';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../shell/useToday';
import { ListGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { getDefectName } from '../details/categoryTags';
import { SuggestedFieldRow } from '../details/SuggestedFieldRow';
import { DueDateRow } from './DueDateRow';
import { useReopenDefectMutation } from './queries';
import { ClosingEntryRow } from './RepairLinks';

function StatusRow({ defect }: { defect: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { defectNumber, defectClosedAt } = defect;
  const status = getDefectStatus(defect, useToday());
  const notes = [
    defectClosedAt !== null && formatDateTime(defectClosedAt),
    defectNumber === null && t('defects.numberPending'),
  ];
  return (
    <ListRow
      icon={status === 'closed' ? CircleCheck : Flag}
      title={t(`defects.withStatus.${status}`, { name: getDefectName(t, defectNumber) })}
      subtitle={notes.filter(Boolean).join('\n')}
      isStrong
      isDanger={status === 'overdue'}
    />
  );
}

function ReopenRow({ defectId }: { defectId: string }): ReactNode {
  const { t } = useTranslation();
  const reopenDefect = useReopenDefectMutation(defectId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  return (
    <>
      <ListRow
        icon={RotateCcw}
        title={t('defects.reopen.action')}
        accessory="none"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('defects.reopen.title')}
          message={t('defects.reopen.message')}
          confirmLabel={t('defects.reopen.action')}
          isLoading={reopenDefect.isPending}
          onConfirm={() => reopenDefect.mutate(undefined, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

export function DefectGroup({ defect }: { defect: Entry }): ReactNode {
  const isClosed = defect.defectClosedAt !== null;
  return (
    <ListGroup>
      <StatusRow defect={defect} />
      {isClosed && <ClosingEntryRow defect={defect} />}
      <SuggestedFieldRow entry={defect} field="defectCompany" />
      <DueDateRow defect={defect} />
      {isClosed && <ReopenRow defectId={defect.id} />}
    </ListGroup>
  );
}
