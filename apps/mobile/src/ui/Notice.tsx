import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { InlineIcon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADIUS, SPACING, type Tone } from './tokens';
import { useAlertAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone: Tone;
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; isLoading?: boolean };
}

/** Explains a condition inside a screen, and offers the way forward. */
export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Fill`];
  useAlertAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View accessible role="alert" style={styles.content}>
        <InlineIcon icon={icon} size={20} color={tone} />
        <View style={styles.texts}>
          <Text variant="secondaryStrong" color={tone}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="secondary" color={tone}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="strong" size="medium" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: 14, borderRadius: RADIUS.notice },
  content: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
