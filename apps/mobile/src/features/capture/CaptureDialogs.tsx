import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';

export function useOpenSettings(): () => void {
  const { permissions, reportError } = useServices();
  return () => void permissions.openSettings().catch(reportError);
}

export function CameraDeniedDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <ConfirmDialog
      title={t('capture.cameraDenied.title')}
      message={t('capture.cameraDenied.message')}
      confirmLabel={t('capture.openSettings')}
      cancelLabel={t('capture.cameraDenied.cancel')}
      onConfirm={() => {
        onClose();
        openSettings();
      }}
      onCancel={onClose}
    />
  );
}

interface LeaveDialogProps {
  onSave(): void;
  onDiscard(): void;
  onCancel(): void;
}

export function LeaveDialog({ onSave, onDiscard, onCancel }: LeaveDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('capture.leave.title')}
      message={t('capture.leave.message')}
      confirmLabel={t('capture.leave.discard')}
      cancelLabel={t('capture.leave.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onCancel}
    >
      <Button label={t('capture.leave.save')} onPress={onSave} />
    </ConfirmDialog>
  );
}
