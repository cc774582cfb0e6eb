import type { EntryView } from '@sitelog/core';
import type { Entry } from '@sitelog/protocol';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { getRepairTag } from '../details/categoryTags';
import { useEntryQuery } from '../entry/queries';
import { StoredImage } from '../media/StoredImage';

export function openRepairCapture({ id, projectId }: Entry): void {
  router.navigate(`/projects/${projectId}/capture?start=camera&defectId=${id}`);
}

/** Pushes, because `navigate` would replace this entry's screen and Back would skip it. */
function openEntry(entryId: string): void {
  router.push(`/entries/${entryId}`);
}

function AfterPhotoRow({ defect }: { defect: Entry }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Camera}
      title={t('defects.close.withPhoto')}
      onPress={() => openRepairCapture(defect)}
    />
  );
}

function ClosingEntryLink({ defect, entryId }: { defect: Entry; entryId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const closingEntry = useEntryQuery(entryId).data;
  if (closingEntry === undefined) return null;
  if (closingEntry === null) return <AfterPhotoRow defect={defect} />;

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

/** Leads from a closed defect to its "after" entry, or offers to make one. */
export function ClosingEntryRow({ defect }: { defect: Entry }): ReactNode {
  if (defect.defectClosingEntryId === null) return <AfterPhotoRow defect={defect} />;
  return <ClosingEntryLink defect={defect} entryId={defect.defectClosingEntryId} />;
}

/** Leads from an "after" entry to its defect. Any other entry shows nothing. */
export function RepairedDefectLink({ entry }: { entry: EntryView }): ReactNode {
  const { t } = useTranslation();
  const defect = entry.repairedDefect;
  const tag = getRepairTag(t, entry);
  if (!defect || !tag) return null;
  return (
    <ListGroup>
      <ListRow
        icon={tag.icon}
        title={tag.label}
        subtitle={defect.title ?? t('defects.repair.openDefect')}
        isStrong
        onPress={() => openEntry(defect.id)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  photo: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: RADIUS.tag },
});
