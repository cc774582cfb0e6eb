import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { InlineIcon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave it out for a chip that acts or opens something instead of selecting. */
  isSelected?: boolean;
  icon?: IconComponent;
  endIcon?: IconComponent;
  /** Use `fill` on a card, where the default would be invisible. */
  fill?: 'surface' | 'fill';
  /** What a screen reader says, when `label` alone is unclear. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  endIcon,
  fill = 'surface',
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'onStrong' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[isSelected ? 'strong' : fill] }]}>
        {icon && <InlineIcon icon={icon} size={16} color={color} />}
        <Text variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </Text>
        {endIcon && <InlineIcon icon={endIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Scrolls chips sideways up to the screen's edges, from inside a body with the usual margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    flexShrink: 1,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 40,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
