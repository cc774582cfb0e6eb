import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountManager } from '../../shell/servicesContext';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { useUnsyncedSummary } from '../sync/useUnsyncedSummary';

export function SignOutRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const accountManager = useAccountManager();
  const unsyncedLines = useUnsyncedSummary()?.lines ?? [];
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => accountManager.signOut() });

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('settings.signOut.action')}
        accessory="none"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          isLoading={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {unsyncedLines.length > 0 && (
            <Notice
              tone="warning"
              icon={CloudOff}
              title={unsyncedLines.join('\n')}
              message={t('settings.signOut.unsyncedMessage', { email })}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
