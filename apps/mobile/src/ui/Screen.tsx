import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from './systemText';
import { useColors, useIsDark } from './theme';
import { MAIN_BUTTON_HEIGHT, SCREEN_MARGIN, SPACING } from './tokens';

/** Room for the bottom bar, which rides above the keyboard, and for the field's error. */
const KEYBOARD_CLEARANCE = MAIN_BUTTON_HEIGHT + 2 * SPACING.xxl;

/** The bar does not scroll, and larger text would leave little room for the body. */
const MAX_BAR_FONT_SCALE = 1.6;

interface ChildrenProps {
  children: ReactNode;
}

/** The root of a screen. Its children are a header, a body or list, and perhaps a bottom bar. */
export function Screen({ children }: ChildrenProps): ReactNode {
  const backgroundColor = useColors().background;
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: top }]}>
      <StatusBar style={useIsDark() ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

/** Returns the padding that keeps content clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SCREEN_MARGIN);
}

/** Scrolling content that keeps the focused field above the keyboard. */
export function ScreenBody({ children }: ChildrenProps): ReactNode {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds the screen's main action. With `isRow`, buttons stand side by side and wrap if needed. */
export function BottomBar({ children, isRow }: ChildrenProps & { isRow?: boolean }): ReactNode {
  const backgroundColor = useColors().background;
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - SPACING.md }}>
      <View style={[styles.bar, isRow && styles.row, { backgroundColor, paddingBottom }]}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  bar: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
});
