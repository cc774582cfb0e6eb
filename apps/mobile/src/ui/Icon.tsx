import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsRightToLeft } from './layoutDirection';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each icon singly, as `lucide-react-native/icons/mic`: the root has 2,200 modules. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  /** Mirrors an arrow or chevron in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
  isDirectional,
}: IconProps): ReactNode {
  const colorValue = useColors()[color];
  const isRightToLeft = useIsRightToLeft();
  return (
    <View aria-hidden style={isDirectional && isRightToLeft && styles.mirrored}>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
