import { isUnreachableError } from '@sitelog/core';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FolderX from 'lucide-react-native/icons/folder-x';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountManager, useServices } from '../../shell/servicesContext';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { TextField } from '../../ui/TextField';
import { useUserQuery } from './queries';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { openSubscriptionSettings, reportError } = useServices();
  const accountManager = useAccountManager();
  const isPro = useUserQuery().data?.plan === 'pro';
  const [typedText, setTypedText] = useState('');
  const deleteAccount = useMutation({
    mutationFn: () => accountManager.deleteAccount(),
    meta: { showsOwnError: true },
  });

  const word = t('settings.deletion.word');
  const isConfirmed = typedText.trim().toLowerCase() === word.toLowerCase();
  const manageAction = {
    label: t('settings.plan.manage'),
    onPress: () => void openSubscriptionSettings().catch(reportError),
  };

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle
          title={t('settings.deletion.title')}
          subtitle={t('settings.deletion.subtitle')}
        />
        <ListGroup>
          <ListRow
            icon={FolderX}
            title={t('settings.deletion.data')}
            subtitle={t('settings.deletion.dataDetail')}
            isStrong
          />
          <ListRow
            icon={Smartphone}
            title={t('settings.deletion.phones')}
            subtitle={t('settings.deletion.phonesDetail')}
            isStrong
          />
        </ListGroup>
        <Notice
          tone="warning"
          icon={CreditCard}
          title={t('settings.deletion.subscriptionTitle')}
          message={t('settings.deletion.subscriptionMessage')}
          action={isPro ? manageAction : undefined}
        />
        <ListGroup>
          <TextField
            label={t('settings.deletion.prompt', { word })}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </ListGroup>
      </ScreenBody>
      <BottomBar>
        {deleteAccount.isError && (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title={t('settings.deletion.failed')}
            message={t(
              isUnreachableError(deleteAccount.error)
                ? 'common.errors.offline'
                : 'common.errors.server',
            )}
          />
        )}
        <Button
          label={t('settings.deletion.submit')}
          icon={Trash2}
          variant="danger"
          isDisabled={!isConfirmed}
          isLoading={deleteAccount.isPending}
          onPress={() => deleteAccount.mutate()}
        />
      </BottomBar>
    </Screen>
  );
}
