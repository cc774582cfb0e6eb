import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { ModalWindow } from './ModalWindow';
import { useBottomPadding } from './Screen';
import { Text } from './Text';
import { createStyles } from './theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Makes every way of closing ask first. */
  hasUnsavedChanges?: boolean;
  /** Fills the screen's height, for a list whose length changes as the user types. */
  isTall?: boolean;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, shown for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  const { title, onClose, hasUnsavedChanges, isTall, header, footer, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.md;
  const paddingBottom = useBottomPadding();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirming(true) : onClose());
  const { panelStyle, scrimStyle, dragGesture } = useSheetMotion(requestClose);

  return (
    <ModalWindow label={title} onRequestClose={requestClose}>
      <GestureHandlerRootView>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
          <Pressable tabIndex={-1} onPress={requestClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={SPACING.md - paddingBottom}
          style={[styles.container, { paddingTop }]}
        >
          <Animated.View
            style={[styles.panel, isTall && styles.fill, { paddingBottom }, panelStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.titleBar}>
                <View style={styles.handle} />
                <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton label={t('common.close')} icon={X} onPress={requestClose} />
              </View>
            </GestureDetector>
            {header && <View style={styles.section}>{header}</View>}
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.section}>
              {children}
            </ScrollView>
            {footer && <View style={styles.section}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {isConfirming && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </ModalWindow>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    gap: SPACING.md,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1, marginVertical: SPACING.sm },
  handle: {
    position: 'absolute',
    top: SPACING.sm,
    start: '50%',
    marginStart: -18,
    width: 36,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  section: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
}));
