import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { Illustration } from '../../ui/illustrations/Illustration';
import { useColors } from '../../ui/theme';

/** An archive box. It is open, with a photo and a table in it, until `isClosed`. */
export function ExportIllustration({ isClosed = false }: { isClosed?: boolean }): ReactNode {
  const { surface } = useColors();
  return (
    <Illustration width={isClosed ? 140 : 240}>
      <Path d="M10 204H270" />
      {isClosed ? (
        <>
          <Rect x={66} y={90} width={148} height={114} rx={8} fill={surface} />
          <Rect x={54} y={62} width={172} height={32} rx={6} fill={surface} />
          <Circle cx={140} cy={148} r={30} />
          <Path d="M126 149l10 10 19-21" />
        </>
      ) : (
        <>
          <Rect x={132} y={36} width={70} height={96} rx={6} fill={surface} />
          <Path d="M132 58h70M132 78h70M132 98h70M168 58v70" />
          <Rect x={76} y={64} width={76} height={68} rx={6} fill={surface} />
          <Path d="M76 112l22-22 18 18 10-8 26 18" />
          <Circle cx={133} cy={81} r={5} />
          <Rect x={62} y={122} width={156} height={82} rx={8} fill={surface} />
          <Rect x={118} y={144} width={44} height={16} rx={8} />
        </>
      )}
    </Illustration>
  );
}
