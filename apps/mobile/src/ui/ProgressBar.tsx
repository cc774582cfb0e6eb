import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';
import { RADIUS } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.full, backgroundColor: colors.divider },
  fill: { height: 8, minWidth: 8, borderRadius: RADIUS.full, backgroundColor: colors.strong },
}));
