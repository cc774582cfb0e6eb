import { useLocalSearchParams } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { goBack, ScreenHeader } from '../../ui/ScreenHeader';
import { useUserQuery } from '../settings/queries';
import { OPTION_HEIGHT } from './PackageOptions';
import { ProOffer } from './ProOffer';

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const plan = useUserQuery().data?.plan;
  if (!plan) return <LoadingScreen cardHeights={[128, OPTION_HEIGHT, OPTION_HEIGHT]} />;

  return (
    <Screen>
      {plan === 'free' && <ProOffer isAtLimit={reason === 'projectLimit'} />}
      {plan === 'pro' && (
        <>
          <ScreenHeader exit="close" />
          <ScreenBody>
            <EmptyState
              icon={BadgeCheck}
              title={t('paywall.activeTitle')}
              message={t('paywall.activeMessage')}
            />
          </ScreenBody>
          <BottomBar>
            <Button label={t('common.done')} onPress={goBack} />
          </BottomBar>
        </>
      )}
    </Screen>
  );
}
