import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BottomBar, Screen, ScreenBody } from '../ui/Screen';
import { useServices } from './servicesContext';

export function ErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={TrafficCone}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        />
      </ScreenBody>
      <BottomBar>
        <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />
      </BottomBar>
    </Screen>
  );
}

export function RouteErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);
  return <ErrorScreen onRetry={() => void retry()} />;
}
