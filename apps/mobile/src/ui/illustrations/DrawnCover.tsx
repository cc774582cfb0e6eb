import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../tokens';

const SKY_COLORS = ['#FFF0C7', '#E2EDFB', '#DFF3E4', '#FDE7E4'];

/** Each skyline is in a box of 360 by 112: the white volumes, then the lines over them. */
const SKYLINES = [
  {
    sunX: 250,
    volumes: 'M170 112V62h84v50M254 112V80h46v32M196 38h32v10h-32Z',
    lines:
      'M198 62v50M226 62v50M170 87h84M96 112V24M108 112V24M96 24l12 15-12 15 12 15-12 15 12 14-12 14M66 24h170M102 24V9M70 24 102 9l120 15M212 24v14',
  },
  {
    sunX: 96,
    volumes: 'M120 112V64l40-30 40 30v48M214 112V64l40-30 40 30v48',
    lines:
      'M150 112V84h20v28M234 64v48M254 34v78M274 64v48M214 64h80M304 112V52M326 112V52M294 70h38M294 91h38M304 70l22 21M52 112l9-30h6l9 30M57 97h14',
  },
  {
    sunX: 180,
    volumes: 'M60 112V44h96v68M232 94V66h26l10 28ZM222 112a9 9 0 0 1 0-18h54a9 9 0 0 1 0 18Z',
    lines:
      'M92 44v68M124 44v68M60 67h96M60 90h96M60 44V28M92 44V28M124 44V28M156 44V28M262 76l36-36 30 30M328 70l4 18h-20l6-12Z',
  },
] as const;

/** A skyline that fills its parent. `variant` is any whole number, and picks the scene and sky. */
export function DrawnCover({ variant }: { variant: number }): ReactNode {
  const { sunX, volumes, lines } = SKYLINES[variant % SKYLINES.length] ?? SKYLINES[0];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 112" preserveAspectRatio="xMidYMax slice">
      <Rect width={360} height={112} fill={SKY_COLORS[variant % SKY_COLORS.length]} />
      <Circle cx={sunX} cy={74} r={54} fill={LIGHT_COLORS.accent} />
      <G stroke={LIGHT_COLORS.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={volumes} fill={LIGHT_COLORS.surface} />
        <Path d={`${lines}M0 111H360`} fill="none" />
      </G>
    </Svg>
  );
}
