import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useSyncProblem } from './queries';
import { useUnsyncedSummary } from './useUnsyncedSummary';

/** Says how much is not backed up yet, and opens the list. It is absent when all is synced. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const problem = useSyncProblem();
  const summary = useUnsyncedSummary();
  const [title, ...details] = summary?.lines ?? [];
  useAnnouncement(summary ? (title ?? t('sync.doneTitle')) : null);
  if (!summary || title === undefined) return null;

  const { lines, needsAttention } = summary;
  const color = needsAttention ? 'danger' : 'onStrong';
  const activityIcon = problem ? CloudOff : CloudUpload;
  return (
    <Touchable
      label={lines.join('. ')}
      onPress={() => router.navigate('/sync')}
      style={[
        styles.banner,
        { backgroundColor: needsAttention ? colors.dangerFill : colors.strong },
      ]}
    >
      <Icon icon={needsAttention ? CircleAlert : activityIcon} size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="secondaryStrong" color={color}>
          {title}
        </Text>
        {details.map((line) => (
          <Text key={line} variant="caption" color={color}>
            {line}
          </Text>
        ))}
      </View>
      <Icon icon={ChevronRight} size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.notice,
  },
  texts: { flex: 1 },
});
