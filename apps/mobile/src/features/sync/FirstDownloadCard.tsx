import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useSyncProblem } from './queries';

/** Shown on a new phone until the whole diary's text has arrived. */
export function FirstDownloadCard({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const isPaused = useSyncProblem() !== null;
  // A new account's first pull is over at once, and the card would only flash.
  if (progress === 0 && !isPaused) return null;

  return (
    <Card>
      <View>
        <Text variant="bodyStrong">{t('sync.firstDownload.title')}</Text>
        <Text variant="secondary">
          {t(isPaused ? 'sync.firstDownload.paused' : 'sync.firstDownload.message')}
        </Text>
      </View>
      <ProgressBar label={t('sync.firstDownload.title')} fraction={progress} />
    </Card>
  );
}
