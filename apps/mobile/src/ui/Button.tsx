import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { MAIN_BUTTON_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './Touchable';
import { useIsCompactWidth } from './useIsCompactWidth';

interface ButtonColors {
  text: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  /** One for each screen. */
  accent: { text: 'onAccent', fill: 'accent' },
  outline: { text: 'text', fill: 'surface', border: 'outline' },
  strong: { text: 'onStrong', fill: 'strong' },
  subtle: { text: 'text', fill: 'fill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  plain: { text: 'text' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  /** Shows only the icon. The label is still read out. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'accent',
  size = 'large',
  isIconOnly,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, fill, border }: ButtonColors = VARIANTS[variant];
  const hasRoomForIcon = !useIsCompactWidth() || isIconOnly;
  return (
    <Touchable
      label={label}
      onPress={isLoading ? undefined : () => onPress()}
      disabled={isDisabled}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1.5, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isLoading && icon && hasRoomForIcon && (
        <Icon icon={icon} size={size === 'large' ? 22 : 18} color={text} />
      )}
      {!isIconOnly && (
        <Text
          variant={size === 'large' ? 'button' : 'secondaryStrong'}
          color={text}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: {
    minHeight: MAIN_BUTTON_HEIGHT,
    minWidth: MAIN_BUTTON_HEIGHT,
    borderRadius: RADIUS.button,
  },
  medium: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.notice,
  },
  label: { flexShrink: 1 },
});
