import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';
import { Illustration } from './Illustration';

/** A hard hat beside a speech bubble. */
export function VoiceIllustration({ width }: { width?: number }): ReactNode {
  const { surface } = useColors();
  return (
    <Illustration width={width}>
      <Path d="M10 204H270" />
      <Path d="M44 186a56 56 0 0 1 112 0Z" fill={surface} />
      <Path d="M88 162v-30a6 6 0 0 1 6-6h12a6 6 0 0 1 6 6v30" fill={surface} />
      <Rect x={32} y={186} width={136} height={18} rx={6} fill={surface} />
      <Path
        d="M142 28h100a16 16 0 0 1 16 16v48a16 16 0 0 1-16 16h-66l-24 22v-22h-10a16 16 0 0 1-16-16V44a16 16 0 0 1 16-16Z"
        fill={surface}
      />
      <Path d="M150 64v8M164 54v28M178 60v16M192 46v44M206 58v20M220 52v32M234 64v8" />
      <Path d="M204 204l16-52h10l16 52M210 186h30M215 169h20" />
    </Illustration>
  );
}
