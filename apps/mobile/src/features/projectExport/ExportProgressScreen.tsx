import type { ExportProgress } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { ExportIllustration } from './ExportIllustration';

interface ExportProgressScreenProps {
  progress: ExportProgress | null;
  onCancel(): void;
}

/** Each stage fills half of the bar, so that it never moves back. */
function getFraction(progress: ExportProgress | null): number {
  if (!progress) return 0;
  const { stage, completedCount, totalCount } = progress;
  return ((stage === 'writing' ? 1 : 0) + completedCount / totalCount) / 2;
}

export function ExportProgressScreen({ progress, onCancel }: ExportProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();

  function getStatus(): string {
    if (!progress) return t('projectExport.progress.starting');
    if (progress.stage === 'collecting')
      return t('projectExport.progress.collecting', { ...progress });
    return t('projectExport.progress.writing', {
      completedSize: formatSize(progress.completedCount),
      totalSize: formatSize(progress.totalCount),
    });
  }

  return (
    <Screen>
      <ScreenHeader onExit={onCancel} />
      <ScreenBody>
        <EmptyState
          illustration={<ExportIllustration />}
          title={t('projectExport.progress.title')}
          message={t('projectExport.progress.message')}
        >
          <View style={styles.progress}>
            <ProgressBar label={getStatus()} fraction={getFraction(progress)} />
            <Text aria-hidden variant="secondary" isTabular isCentered>
              {getStatus()}
            </Text>
          </View>
        </EmptyState>
      </ScreenBody>
      <BottomBar>
        <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { alignSelf: 'stretch', gap: SPACING.md } });
