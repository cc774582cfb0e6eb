import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const MARKER_SIZE = 36;

export interface TimelineEventProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** One step of a history, with a line down to the next. */
export function TimelineEvent(props: TimelineEventProps & { isLast: boolean }): ReactNode {
  const { icon, title, subtitle, children, isLast } = props;
  const styles = useStyles();
  return (
    <View style={styles.event}>
      <View style={styles.track}>
        <View style={styles.marker}>
          <Icon icon={icon} size={18} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View accessible>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="secondary" isTabular>
              {subtitle}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  event: { flexDirection: 'row', gap: SPACING.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: 20 },
}));
