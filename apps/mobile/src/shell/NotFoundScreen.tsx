import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BottomBar, Screen, ScreenBody } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Shown for an unknown link, and in place of a screen whose row has been deleted. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState
          icon={Signpost}
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
        />
      </ScreenBody>
      <BottomBar>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </BottomBar>
    </Screen>
  );
}
