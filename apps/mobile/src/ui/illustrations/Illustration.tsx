import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useColors, useIsDark } from '../theme';
import { useIsCompactHeight } from '../useIsCompactHeight';

const MAX_COMPACT_WIDTH = 180;

interface IllustrationProps {
  width?: number;
  /** Shapes in a box of 280 by 220, with the ground at y = 204. They inherit the line style. */
  children: ReactNode;
}

/** A line drawing in front of the sun, or in yellow in front of the moon. */
export function Illustration({ width = 280, children }: IllustrationProps): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const maxWidth = useIsCompactHeight() ? MAX_COMPACT_WIDTH : '100%';
  return (
    <View aria-hidden style={{ width, maxWidth, aspectRatio: 280 / 220 }}>
      <Svg width="100%" height="100%" viewBox="0 0 280 220">
        <Circle cx={140} cy={112} r={104} fill={isDark ? colors.surface : colors.accent} />
        <G
          stroke={isDark ? colors.accent : colors.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
