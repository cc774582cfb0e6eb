import { formatCoordinates, type EntryView } from '@sitelog/core';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useLocationStatus } from '../capture/useLocationStatus';
import { SuggestedFieldRow } from '../details/SuggestedFieldRow';
import { getSyncTag } from './statusTags';

function LocationRow({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const { openMap, reportError } = useServices();
  const { lat, lng, accuracyM } = entry;
  const status = useLocationStatus(entry.locationStatus, ({ draftId }) => draftId === entry.id);

  if (status === 'searching') {
    return (
      <ListRow
        icon={MapPin}
        title={t('capture.location.searching')}
        subtitle={t('entry.location.searchingDetail')}
        isStrong
      />
    );
  }
  if (lat === null || lng === null) {
    return (
      <ListRow
        icon={MapPinOff}
        title={t('entry.location.missing')}
        subtitle={t(status === 'denied' ? 'entry.location.denied' : 'entry.location.unavailable')}
        isStrong
      />
    );
  }
  return (
    <ListRow
      icon={MapPin}
      title={formatCoordinates(lat, lng)}
      subtitle={
        accuracyM === null
          ? t('entry.location.openMap')
          : t('entry.location.accuracy', { metres: Math.ceil(accuracyM) })
      }
      isStrong
      accessory="link"
      onPress={() => void openMap(lat, lng).catch(reportError)}
    />
  );
}

function BackupRow({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { syncState, receivedAt, tzOffsetMin } = entry;
  const { icon, label } = getSyncTag(t, syncState);

  if (syncState === 'synced') {
    const dateTime = receivedAt && formatDateTime(receivedAt, tzOffsetMin);
    const subtitle = dateTime ? t('entry.backup.syncedDetail', { dateTime }) : undefined;
    return <ListRow icon={icon} title={label} subtitle={subtitle} isStrong />;
  }
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={t(`entry.backup.${syncState}Detail`)}
      isStrong
      isDanger={syncState === 'error'}
      onPress={() => router.navigate('/sync')}
    />
  );
}

export function EntryFacts({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <SuggestedFieldRow entry={entry} field="siteLocation" />
      <LocationRow entry={entry} />
      <BackupRow entry={entry} />
      <ListRow
        icon={RotateCcwClock}
        title={t('history.title')}
        subtitle={t('history.summary')}
        isStrong
        onPress={() => router.navigate(`/entries/${entry.id}/history`)}
      />
    </ListGroup>
  );
}
