import type { ReportProgress } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { ReportIllustration } from './ReportIllustration';

interface GenerationProgressProps {
  progress: ReportProgress | null;
  onCancel(): void;
}

export function GenerationProgress({ progress, onCancel }: GenerationProgressProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // A small report prints in one step, so its count would stay at zero.
  const hasCount = progress && (progress.stage === 'downloading' || progress.completedCount > 0);
  const status = hasCount
    ? t(`report.progress.${progress.stage}`, { ...progress })
    : t('report.progress.starting');
  return (
    <Screen>
      <ScreenHeader onExit={onCancel} />
      <ScreenBody>
        <EmptyState
          illustration={<ReportIllustration />}
          title={t('report.progress.title')}
          message={t('report.progress.message')}
        >
          <View style={styles.progress}>
            <ProgressBar
              label={status}
              fraction={progress ? progress.completedCount / progress.totalCount : 0}
            />
            <View aria-hidden style={styles.status}>
              <ActivityIndicator color={colors.secondaryText} />
              <Text variant="secondary" isTabular style={styles.statusText}>
                {status}
              </Text>
            </View>
          </View>
        </EmptyState>
      </ScreenBody>
      <BottomBar>
        <Button label={t('common.cancel')} variant="outline" onPress={onCancel} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  statusText: { flexShrink: 1 },
});
