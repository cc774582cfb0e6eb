import { getErrorCode } from '@sitelog/core';
import { SIGN_IN_CODE_LENGTH } from '@sitelog/protocol';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { useShowToast } from '../../ui/Toast';
import { CodeInput } from './CodeInput';
import { useRequestCodeMutation, useSignInMutation } from './queries';
import { RequestNotice } from './SignInNotices';

interface CodeStepProps {
  email: string;
  onBack(): void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const signIn = useSignInMutation(email);
  const requestCode = useRequestCodeMutation();
  const isCodeInvalid = getErrorCode(signIn.error) === 'code_invalid';

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function changeCode(newCode: string): void {
    if (newCode === code || signIn.isPending) return;
    setCode(newCode);
    requestCode.reset();
    if (newCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(newCode);
    else signIn.reset();
  }

  function resendCode(): void {
    setCode('');
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess: () => showToast({ kind: 'success', message: t('signIn.resent') }),
    });
  }

  return (
    <Screen>
      <ScreenHeader onExit={onBack} />
      <ScreenBody>
        <ScreenTitle title={t('signIn.codeTitle')} />
        <Text color="secondaryText">{t('signIn.codeSubtitle', { email })}</Text>
        <CodeInput value={code} hasError={isCodeInvalid} onChange={changeCode} />
        {isCodeInvalid ? (
          <Notice tone="danger" icon={CircleAlert} title={t('signIn.codeInvalid')} />
        ) : (
          <RequestNotice error={signIn.error ?? requestCode.error} />
        )}
        <Button
          label={t('signIn.resend')}
          variant="plain"
          size="medium"
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('signIn.submit')}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      </BottomBar>
    </Screen>
  );
}
