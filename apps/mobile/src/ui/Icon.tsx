import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LogOut from 'lucide-react-native/icons/log-out';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Send from 'lucide-react-native/icons/send';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isRightToLeft } from './layoutDirection';
import { useFontScale } from './systemText';
import { useColors } from './theme';
import type { ColorName } from './tokens';

/** Import each icon singly, as `lucide-react-native/icons/mic`: the root has 2,200 modules. */
export type IconComponent = LucideIcon;

/** These follow the direction of reading, and are mirrored in a right-to-left layout. */
const DIRECTIONAL_ICONS = new Set([
  ArrowLeft,
  ArrowRight,
  ArrowUpRight,
  ChevronLeft,
  ChevronRight,
  LogOut,
  Redo2,
  Send,
  TextAlignStart,
  Undo2,
]);

const MAX_INLINE_SCALE = 1.5;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 22, color = 'text', isFilled }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  const isMirrored = isRightToLeft() && DIRECTIONAL_ICONS.has(Glyph);
  return (
    <View aria-hidden style={isMirrored && styles.mirrored}>
      <Glyph size={size} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}

/** An icon beside text, which grows with the text size. */
export function InlineIcon({ size, ...props }: IconProps & { size: number }): ReactNode {
  return <Icon size={size * Math.min(useFontScale(), MAX_INLINE_SCALE)} {...props} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
