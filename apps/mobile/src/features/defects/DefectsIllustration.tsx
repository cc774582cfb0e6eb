import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { Illustration } from '../../ui/illustrations/Illustration';
import { useColors } from '../../ui/theme';

/** A flag beside a sound brick wall. */
export function DefectsIllustration(): ReactNode {
  const { surface } = useColors();
  return (
    <Illustration width={240}>
      <Path d="M10 204H270" />
      <Rect x={112} y={108} width={136} height={96} fill={surface} />
      <Path d="M112 132h136M112 156h136M112 180h136" />
      <Path d="M157 108v24M203 108v24M135 132v24M180 132v24M225 132v24M157 156v24M203 156v24M135 180v24M180 180v24M225 180v24" />
      <Path d="M68 204V26" />
      <Path d="M68 32h84l-18 25 18 25H68Z" fill={surface} />
      <Path d="M88 57l10 10 19-20" />
    </Illustration>
  );
}
