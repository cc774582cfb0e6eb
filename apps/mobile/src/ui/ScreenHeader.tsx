import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { MaxFontScaleContext } from './systemText';
import { Text } from './Text';
import { HEADER_HEIGHT, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from './tokens';

/** The title and the buttons share one line. */
const MAX_HEADER_FONT_SCALE = 1.2;

/** Goes back, or to Projects when a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  /** `close` suits a task that the user finishes or abandons. `none` suits the first screen. */
  exit?: 'back' | 'close' | 'none';
  onExit?(): void;
  /** Centred between the buttons, or large when `exit` is `none`. */
  title?: string;
  /** Icon buttons at the end of the bar. */
  children?: ReactNode;
}

export function ScreenHeader({
  exit = 'back',
  onExit = goBack,
  title,
  children,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isRoot = exit === 'none';
  return (
    <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
      <View style={styles.header}>
        {exit === 'back' && (
          <IconButton label={t('common.back')} icon={ChevronLeft} onPress={onExit} />
        )}
        {exit === 'close' && <IconButton label={t('common.close')} icon={X} onPress={onExit} />}
        <View style={styles.title}>
          {title !== undefined && (
            <Text
              role="heading"
              variant={isRoot ? 'title' : 'bodyStrong'}
              isCentered={!isRoot}
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </MaxFontScaleContext>
  );
}

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

/** The large title that opens a screen's body and scrolls away with it. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.largeTitle}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm, minWidth: TOUCH_TARGET_SIZE },
  largeTitle: { gap: 2 },
});
