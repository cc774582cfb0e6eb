import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SheetAction } from './ActionSheet';
import { Icon } from './Icon';
import { getLeftToRightRowStyle } from './layoutDirection';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface SwipeRowProps {
  /** Each must also be reachable without a swipe. */
  actions: SheetAction[];
  /** While `isOpen`, the card must ignore presses: a tap then only closes the row. */
  children(isOpen: boolean): ReactNode;
}

/**
 * Reveals buttons when its card is swiped to the left, in every language. Left actions cannot be
 * tapped on Android, where ReanimatedSwipeable's transparent right panel covers them.
 */
export function SwipeRow({ actions, children }: SwipeRowProps): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (): ReactNode => (
    <View aria-hidden={!isOpen} style={[styles.actions, getLeftToRightRowStyle()]}>
      {/* An empty first item leaves a gap beside the card. */}
      <View />
      {actions.map(({ title, icon, isDanger, onPress }) => {
        const tone = isDanger ? 'danger' : 'info';
        return (
          <Touchable
            key={title}
            label={title}
            tabIndex={isOpen ? 0 : -1}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[`${tone}Fill`] }]}
          >
            <Icon icon={icon} size={24} color={tone} />
            <Text variant="tag" color={tone} isCentered maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      {children(isOpen)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actions: { gap: SPACING.sm },
  action: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
