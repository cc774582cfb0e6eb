import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Illustration } from '../../ui/illustrations/Illustration';
import { useColors } from '../../ui/theme';

/** Two pages of a report. */
export function ReportIllustration(): ReactNode {
  const { surface } = useColors();
  return (
    <Illustration width={240}>
      <Path d="M10 204H270" />
      <Rect x={124} y={52} width={108} height={152} rx={8} fill={surface} />
      <Path d="M186 80h30M186 94h30M186 108h18M186 140h30M186 154h30M186 168h12" />
      <Rect x={50} y={28} width={124} height={176} rx={8} fill={surface} />
      <Path d="M68 52h62" strokeWidth={8} />
      <Path d="M68 68h38M68 164h88M68 180h56" />
      <Rect x={68} y={86} width={88} height={60} rx={4} />
      <Path d="M68 138l26-26 20 20 12-10 28 22" />
      <Circle cx={137} cy={104} r={6} />
    </Illustration>
  );
}

/** A report's cover in miniature. */
export function CoverThumbnail(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={48} height={66} viewBox="0 0 48 66">
        <Rect
          x={0.5}
          y={0.5}
          width={47}
          height={65}
          rx={6}
          fill={colors.background}
          stroke={colors.outline}
        />
        <Rect x={8} y={9} width={10} height={3} fill={colors.accent} />
        <Rect x={8} y={15} width={26} height={4} rx={1} fill={colors.text} />
        <Rect x={8} y={24} width={32} height={20} rx={2} fill={colors.outline} />
        <Path d="M8 50h32M8 56h20" stroke={colors.outline} strokeWidth={2} />
      </Svg>
    </View>
  );
}
