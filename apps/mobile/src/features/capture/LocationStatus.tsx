import type { EntryLocation } from '@sitelog/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenSettings } from './CaptureDialogs';
import { useLocationStatus } from './useLocationStatus';

interface LocationStatusProps {
  projectId: string;
  /** Null until the first clip or photo. The row keeps its height meanwhile. */
  location: EntryLocation | null;
}

export function LocationStatus({ projectId, location }: LocationStatusProps): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const status = useLocationStatus(
    location?.locationStatus ?? 'unavailable',
    (search) => search.projectId === projectId,
  );
  if (!location) return <View style={styles.row} />;

  function getText({ accuracyM }: EntryLocation): string {
    if (status !== 'ok') return t(`capture.location.${status}`);
    if (accuracyM === null) return t('capture.location.found');
    return t('capture.location.foundWithin', { accuracyM: Math.ceil(accuracyM) });
  }

  const icon = status === 'ok' || status === 'searching' ? MapPin : MapPinOff;
  const content = (
    <>
      <Icon icon={icon} size={16} color="secondaryText" />
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.4}
        style={[styles.text, status === 'denied' && styles.link]}
      >
        {getText(location)}
      </Text>
    </>
  );
  if (status !== 'denied') return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" label={getText(location)} onPress={openSettings} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -SPACING.md,
  },
  text: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
