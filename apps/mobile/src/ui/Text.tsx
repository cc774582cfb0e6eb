import { Children, use, type ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { MaxFontScaleContext, SystemTextContext } from './systemText';
import { useColors } from './theme';
import { FONTS, TYPOGRAPHY, type ColorName } from './tokens';

type Variant = keyof typeof TYPOGRAPHY;

/** Headings are large already, and at twice their size one word would not fit a line. */
const MAX_HEADING_SCALES: Partial<Record<Variant, number>> = {
  title: 1.4,
  largeHeading: 1.5,
  heading: 1.7,
};

const ARABIC_LINE_HEIGHT_RATIO = 1.5;
const ARABIC_SCRIPT = /[\u0600-\u06ff]/;
/** Coordinates, timers and codes have no letter from which iOS could tell their direction. */
const ONLY_NUMBERS = /^[\d\s.,:+\-−×]+$/;

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** Inter has no Arabic letters. Spacing would break their joins, and a tight line cuts them off. */
function getArabicStyle(variant: Variant): TextStyle {
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  return {
    fontFamily: 'System',
    fontWeight: fontFamily === FONTS.regular ? 'normal' : 'bold',
    letterSpacing: 0,
    lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO),
  };
}

interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that times line up and timers do not jitter. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { Text: NativeText } = use(SystemTextContext);
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_HEADING_SCALES[variant] ?? Infinity);
  const colors = useColors();
  const text = getPlainText(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TYPOGRAPHY[variant],
        // React Native reads `left` as the start of the layout, whatever the text's own direction.
        { color: colors[color], textAlign: 'left' },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
        ONLY_NUMBERS.test(text) && styles.leftToRight,
        ARABIC_SCRIPT.test(text) && getArabicStyle(variant),
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  leftToRight: { writingDirection: 'ltr' },
  tabular: { fontVariant: ['tabular-nums'] },
});
