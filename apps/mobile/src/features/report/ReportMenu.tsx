import type { ReportView } from '@sitelog/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../shell/useIsConnected';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { IconButton } from '../../ui/IconButton';
import { useDeleteReportMutation, useRevokeAudioLinksMutation } from './queries';

interface ReportMenuProps {
  report: ReportView;
  /** Listed before the actions that every report has. */
  leadingActions?: SheetAction[];
  onDeleted?(): void;
}

export function ReportMenu({ report, leadingActions = [], onDeleted }: ReportMenuProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [overlay, setOverlay] = useState<'menu' | 'revoke' | 'delete' | null>(null);
  const revocation = useRevokeAudioLinksMutation(report.id);
  const deletion = useDeleteReportMutation(report.id, onDeleted);
  const closeOverlay = (): void => setOverlay(null);
  const hasActiveLinks = report.audioLinkState === 'active';

  const revokeAction = {
    title: t('report.audioLinks.revoke'),
    icon: VolumeOff,
    onPress: () => setOverlay('revoke'),
  };
  const deleteAction = {
    title: t('report.delete.action'),
    icon: Trash2,
    isDanger: true,
    onPress: () => setOverlay('delete'),
  };
  const actions = [...leadingActions, ...(hasActiveLinks ? [revokeAction] : []), deleteAction];

  return (
    <>
      <IconButton
        label={t('report.list.actions', { title: report.title })}
        icon={Ellipsis}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet title={report.title} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'revoke' && (
        <ConfirmDialog
          title={t('report.audioLinks.revokeTitle')}
          message={t(
            isConnected
              ? 'report.audioLinks.revokeMessage'
              : 'report.audioLinks.revokeOfflineMessage',
          )}
          confirmLabel={t('report.audioLinks.revokeConfirm')}
          isDestructive
          isLoading={revocation.isPending}
          onConfirm={() => revocation.mutate(undefined, { onSettled: closeOverlay })}
          onCancel={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('report.delete.title')}
          message={t(hasActiveLinks ? 'report.delete.messageWithLinks' : 'report.delete.message')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(undefined, { onSettled: closeOverlay })}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
