import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineIcon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, type Tone } from './tokens';

export interface TagProps {
  label: string;
  /** Required, because a status is never shown by colour alone. */
  icon: IconComponent;
  tone: Tone;
}

export function Tag({ label, icon, tone }: TagProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <InlineIcon icon={icon} size={14} color={tone} />
      <Text variant="tag" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Lines up tags and short texts, and wraps them when they do not fit. */
export function TagRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, flexShrink: 1 },
});
