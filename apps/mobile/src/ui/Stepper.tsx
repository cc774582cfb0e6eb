import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface StepperProps {
  value: number;
  max: number;
  /** What a screen reader says for the value and for each button. */
  labels: { value: string; decrease: string; increase: string };
  onStep(delta: 1 | -1): void;
}

/** Counts from 0 to `max`. */
export function Stepper({ value, max, labels, onStep }: StepperProps): ReactNode {
  const { formatNumber } = useFormatters();
  useAnnouncement(labels.value);
  return (
    <View style={styles.stepper}>
      <IconButton
        label={labels.decrease}
        icon={Minus}
        fill="fill"
        isDisabled={value <= 0}
        onPress={() => onStep(-1)}
      />
      <Text aria-label={labels.value} variant="button" isCentered isTabular style={styles.value}>
        {formatNumber(value)}
      </Text>
      <IconButton
        label={labels.increase}
        icon={Plus}
        fill="fill"
        isDisabled={value >= max}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 36 },
});
