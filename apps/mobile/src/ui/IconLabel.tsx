import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineIcon, type IconComponent } from './Icon';
import { Text } from './Text';
import { SPACING, type ColorName } from './tokens';

interface IconLabelProps {
  icon: IconComponent;
  label: string;
  variant?: 'caption' | 'secondary';
  color?: ColorName;
}

/** A small fact with its icon, quieter than a `Tag`. */
export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'secondaryText',
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <InlineIcon icon={icon} size={variant === 'caption' ? 14 : 17} color={color} />
      <Text variant={variant} color={color} numberOfLines={4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
