import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** Give a drawing for a first use, and an icon otherwise. */
  illustration?: ReactNode;
  icon?: IconComponent;
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { title, message, illustration, icon, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.disc}>
          <Icon icon={icon} size={40} color="onAccent" />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="largeHeading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  disc: { padding: 28, borderRadius: RADIUS.full, backgroundColor: colors.accent },
  texts: { gap: SPACING.sm, maxWidth: 340 },
}));
