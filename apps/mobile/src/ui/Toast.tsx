import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme';
import { HEADER_HEIGHT, MAIN_BUTTON_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';

const TOAST_DURATION_MS = { success: 2500, error: 6000 };

interface Toast {
  kind: keyof typeof TOAST_DURATION_MS;
  message: string;
}

const ShowToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useShowToast needs a ToastProvider');
});

/** Returns a function that shows a short message. A sheet covers it, so use a `Notice` in one. */
export function useShowToast(): (toast: Toast) => void {
  return use(ShowToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  // Below the header, whose buttons a long message would cover.
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          key={toast.message}
          entering={FadeInUp}
          style={[styles.toast, styles[toast.kind], { top }]}
        >
          <Icon icon={toast.kind === 'error' ? CircleAlert : CircleCheck} color="onStrong" />
          <Text variant="secondaryStrong" color="onStrong" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.notice,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  success: { backgroundColor: colors.success },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
