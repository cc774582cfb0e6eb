import { SIGNATURE_SIZE } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui/theme';

const { width, height } = SIGNATURE_SIZE;
const STROKE_WIDTH = 5;

/** Draws a signature's path data across the width of its parent. */
export function SignatureDrawing({ path }: { path: string }): ReactNode {
  const color = useColors().text;
  return (
    <View style={styles.drawing}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: width / height, pointerEvents: 'none' },
});
