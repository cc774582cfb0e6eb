import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows or fields, with a divider between each two. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionLabel text={title} />}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

function SectionLabel({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" variant="secondaryStrong" color="secondaryText" style={styles.label}>
      {text}
    </Text>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  group: { gap: SPACING.sm },
  label: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.divider },
}));
