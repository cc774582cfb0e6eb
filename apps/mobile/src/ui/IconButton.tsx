import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useColors } from './theme';
import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress(): void;
  /** Null draws no circle. */
  fill?: ColorName | null;
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  fill = 'surface',
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
