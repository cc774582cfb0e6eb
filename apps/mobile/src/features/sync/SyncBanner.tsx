import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useRejectionsQuery, useSyncActivity, useWaitingCountQuery } from './queries';

/** Says how much is not backed up yet, and opens the list. It is absent when all is synced. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const activity = useSyncActivity();
  const waitingCount = useWaitingCountQuery().data;
  const rejectionCount = useRejectionsQuery().data?.length ?? 0;

  const needsAttention = rejectionCount > 0;
  const isVisible = needsAttention || Boolean(waitingCount);
  const label = needsAttention
    ? t('sync.attention', { count: rejectionCount })
    : t('sync.waiting', { count: waitingCount ?? 0 });
  const announcement = isVisible ? label : t('sync.doneTitle');
  useAnnouncement(waitingCount === undefined ? null : announcement);
  if (!isVisible) return null;

  const color = needsAttention ? 'danger' : 'onStrong';
  const activityIcon = activity === 'offline' || activity === 'failing' ? CloudOff : CloudUpload;
  return (
    <Touchable
      label={label}
      onPress={() => router.navigate('/sync')}
      style={[
        styles.banner,
        { backgroundColor: needsAttention ? colors.dangerFill : colors.strong },
      ]}
    >
      <Icon icon={needsAttention ? CircleAlert : activityIcon} size={20} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} size={20} color={color} isDirectional />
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
  label: { flex: 1 },
});
