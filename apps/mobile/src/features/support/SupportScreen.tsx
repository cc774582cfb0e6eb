import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_SUPPORT_MESSAGE_LENGTH, supportRequestSchema } from '@sitelog/protocol';
import Send from 'lucide-react-native/icons/send';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useIsConnected } from '../../shell/useIsConnected';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { FormField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useUserQuery } from '../settings/queries';
import { useCreateSupportRequestMutation } from './queries';
import { SupportHistory } from './SupportHistory';

const formSchema = supportRequestSchema.pick({ message: true });

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const user = useUserQuery().data;
  const createRequest = useCreateSupportRequestMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: '' },
  });
  const discardDialog = useDiscardGuard(formState.isDirty);

  function confirmRequest(): void {
    reset();
    Keyboard.dismiss();
    const message = t(isConnected ? 'settings.support.sentToast' : 'settings.support.queuedToast');
    showToast({ kind: 'success', message });
  }
  const submitForm = handleSubmit(({ message }) =>
    createRequest.mutate(message, { onSuccess: confirmRequest }),
  );

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <ScreenTitle
          title={t('settings.support.title')}
          subtitle={user && t('settings.support.subtitle', { email: user.email })}
        />
        {user?.plan === 'pro' && (
          <Notice
            tone="info"
            icon={Zap}
            title={t('settings.support.priority')}
            message={t('settings.support.priorityMessage')}
          />
        )}
        <ListGroup>
          <FormField
            control={control}
            name="message"
            label={t('settings.support.message')}
            placeholder={t('settings.support.placeholder')}
            invalidMessage={t('settings.support.invalid', { max: MAX_SUPPORT_MESSAGE_LENGTH })}
            multiline
            style={styles.message}
          />
        </ListGroup>
        <SupportHistory />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('settings.support.send')}
          icon={Send}
          isLoading={createRequest.isPending || formState.isSubmitting}
          onPress={() => void submitForm()}
        />
      </BottomBar>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ message: { height: 168 } });
