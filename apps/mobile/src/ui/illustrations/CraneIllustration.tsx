import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { Illustration } from './Illustration';

export function CraneIllustration({ width }: { width?: number }): ReactNode {
  const colors = useColors();
  return (
    <Illustration width={width}>
      <Path d="M10 204H270M74 204V48M94 204V48M74 48l20 26-20 26 20 26-20 26 20 26-20 26" />
      <Path d="M38 48H234M84 48V16M42 48 84 16l132 32M194 48V86" />
      <Rect x={36} y={48} width={20} height={18} rx={2} fill={colors.surface} />
      <Rect x={170} y={86} width={48} height={16} rx={2} fill={colors.surface} />
      <Rect x={128} y={136} width={108} height={68} rx={2} fill={colors.surface} />
      <Path d="M164 136v68M200 136v68M128 170H236" />
    </Illustration>
  );
}
