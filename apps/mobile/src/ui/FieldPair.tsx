import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

/** Two short fields side by side, which keeps the form above the keyboard on a small phone. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.divider} />
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  divider: { width: 1, backgroundColor: colors.divider },
}));
