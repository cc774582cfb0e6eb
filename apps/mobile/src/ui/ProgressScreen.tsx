import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressBar } from './ProgressBar';
import { BottomBar, Screen, ScreenBody } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Text } from './Text';
import { useColors } from './theme';
import { SPACING } from './tokens';

interface ProgressScreenProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Names the current step. */
  status: string;
  fraction: number;
  onCancel(): void;
}

/** Fills the screen while a long job runs. Going back cancels the job. */
export function ProgressScreen({
  illustration,
  title,
  message,
  status,
  fraction,
  onCancel,
}: ProgressScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen>
      <ScreenHeader onExit={onCancel} />
      <ScreenBody>
        <EmptyState illustration={illustration} title={title} message={message}>
          <View style={styles.progress}>
            <ProgressBar label={status} fraction={fraction} />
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
