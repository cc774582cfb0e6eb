import type { Entry } from '@sitelog/protocol';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { getDefectName } from '../details/categoryTags';
import { StoredImage } from '../media/StoredImage';
import { useDefectLinksQuery } from './queries';

export function openRepairCapture({ id, projectId }: Entry): void {
  router.navigate(`/projects/${projectId}/capture?start=camera&defectId=${id}`);
}

/** Pushes, because `navigate` would replace this entry's screen and Back would skip it. */
function openEntry(entryId: string): void {
  router.push(`/entries/${entryId}`);
}

/** Leads from a closed defect to its "after" entry, or offers to make one. */
export function ClosingEntryRow({ defect }: { defect: Entry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const closingEntry = useDefectLinksQuery(defect.id).data?.closingEntry;
  if (closingEntry === undefined) return null;
  if (closingEntry === null) {
    return (
      <ListRow
        icon={Camera}
        title={t('defects.close.withPhoto')}
        onPress={() => openRepairCapture(defect)}
      />
    );
  }

  const [photo] = closingEntry.photos;
  return (
    <ListRow
      icon={Camera}
      title={t('defects.repair.entry')}
      subtitle={formatDateTime(closingEntry.recordedAt, closingEntry.tzOffsetMin)}
      isStrong
      onPress={() => openEntry(closingEntry.id)}
    >
      {photo && <StoredImage source={{ fileId: photo.thumbnailFileId }} style={styles.photo} />}
    </ListRow>
  );
}

/** Leads from an "after" entry to its defect. Any other entry shows nothing. */
export function RepairedDefectLink({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const defect = useDefectLinksQuery(entryId).data?.repairedDefect;
  if (!defect) return null;
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        title={t('defects.withStatus.closed', { name: getDefectName(t, defect.defectNumber) })}
        subtitle={t('defects.repair.defect')}
        isStrong
        onPress={() => openEntry(defect.id)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: RADIUS.tag },
});
