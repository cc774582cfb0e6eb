import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';
import { createStyles } from './theme';
import { useIsCompactWidth } from './useIsCompactWidth';

/** Two short fields side by side, which keeps the form above the keyboard on a small phone. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const styles = useStyles();
  const isSideBySide = !useIsCompactWidth();
  return (
    <View style={isSideBySide && styles.pair}>
      <View style={isSideBySide && styles.half}>{children[0]}</View>
      {isSideBySide ? <View style={styles.divider} /> : <Divider />}
      <View style={isSideBySide && styles.half}>{children[1]}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.divider },
}));
