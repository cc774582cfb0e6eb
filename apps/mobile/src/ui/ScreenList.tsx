import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from './Screen';
import { SCREEN_MARGIN, SPACING } from './tokens';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  data: Item[];
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the room under the header when there is no data: an empty or a loading state. */
  placeholder?: ReactNode;
}

function Separator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualized list that is a screen's body. */
export function ScreenList<Item>({
  header,
  footer,
  placeholder,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const paddingBottom = useBottomPadding();
  const isEmpty = listProps.data.length === 0;
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        <View style={isEmpty && styles.filling}>
          <View style={styles.section}>{header}</View>
          {isEmpty && <View style={[styles.section, styles.filling]}>{placeholder}</View>}
        </View>
      }
      ListHeaderComponentStyle={isEmpty && styles.filling}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      // New rows arrive at the top, and should push the others down where the user sees them.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 80 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
  filling: { flexGrow: 1 },
  separator: { height: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
