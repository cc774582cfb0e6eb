import { getWaitReason, type WaitingEntry } from '@sitelog/core';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useFormatters } from '../../i18n/useFormatters';
import { useAccount } from '../../shell/servicesContext';
import { ProgressBar } from '../../ui/ProgressBar';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const REASON_STYLES = {
  rejected: { icon: CircleAlert, tone: 'danger' },
  storageLimit: { icon: HardDrive, tone: 'danger' },
  offline: { icon: CloudOff, tone: 'neutral' },
  wifiHold: { icon: Wifi, tone: 'neutral' },
  serverFailing: { icon: RotateCw, tone: 'warning' },
  queued: { icon: Clock, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'info' },
} as const;

export function WaitingEntryRow({ entry }: { entry: WaitingEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatSize } = useFormatters();
  const reason = useStore(
    useAccount().sync.status,
    useShallow((status) => getWaitReason(entry, status)),
  );
  const progress = reason.type === 'uploading' ? reason.progress : null;
  const reasonLabel = t(`sync.reasons.${reason.type}`, {
    percent: Math.floor((progress ?? 0) * 100),
  });
  const title = entry.title ?? formatDateTime(entry.recordedAt, entry.tzOffsetMin);
  const size = entry.waitingBytes > 0 && formatSize(entry.waitingBytes);
  const subtitle = [entry.projectName, size].filter(Boolean).join(' · ');

  return (
    <Touchable
      label={`${title}, ${subtitle}, ${reasonLabel}`}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={styles.row}
    >
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <TagRow>
        <Tag {...REASON_STYLES[reason.type]} label={reasonLabel} />
      </TagRow>
      {progress !== null && <ProgressBar label={reasonLabel} fraction={progress} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
});
