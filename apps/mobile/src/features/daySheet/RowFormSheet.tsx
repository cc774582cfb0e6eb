import type { UseMutationResult } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Sheet } from '../../ui/Sheet';
import { useRemoveRowMutation } from './queries';

interface RowFormSheetProps {
  kind: 'crews' | 'equipment';
  /** Null while adding. */
  row: { id: string; name: string } | null;
  formState: { isDirty: boolean; isSubmitting: boolean };
  saveState: Pick<UseMutationResult, 'isPending' | 'error'>;
  onSubmit(): void;
  onClose(): void;
  children: ReactNode;
}

/** The frame of the crew and equipment forms, with Save and Remove. */
export function RowFormSheet(props: RowFormSheetProps): ReactNode {
  const { kind, row, formState, saveState, onSubmit, onClose, children } = props;
  const { t } = useTranslation();
  const removeRow = useRemoveRowMutation(kind);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      title={t(row ? `daySheet.${kind}.edit` : `daySheet.${kind}.add`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={formState.isSubmitting || saveState.isPending}
          onPress={onSubmit}
        />
      }
    >
      <SaveErrorNotice error={saveState.error} />
      <ListGroup>{children}</ListGroup>
      {row && (
        <ListGroup>
          <ListRow
            icon={Trash2}
            title={t(`daySheet.${kind}.remove`)}
            isDanger
            accessory="none"
            onPress={() => setIsConfirming(true)}
          />
        </ListGroup>
      )}
      {row && isConfirming && (
        <ConfirmDialog
          title={t('daySheet.removeTitle', { name: row.name })}
          message={t('daySheet.removeMessage')}
          confirmLabel={t('daySheet.remove')}
          isDestructive
          isLoading={removeRow.isPending}
          onConfirm={() => removeRow.mutate(row.id, { onSuccess: onClose })}
          onCancel={() => setIsConfirming(false)}
        >
          <SaveErrorNotice error={removeRow.error} />
        </ConfirmDialog>
      )}
    </Sheet>
  );
}
