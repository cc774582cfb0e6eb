import { getDefectStatus, toLocalDate, type EntryView } from '@sitelog/core';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Signpost from 'lucide-react-native/icons/signpost';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { useToday } from '../../shell/useToday';
import { IconLabel } from '../../ui/IconLabel';
import { Tag, TagRow, type TagProps } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getDefectName } from '../details/categoryTags';
import { getTranscriptText } from '../entry/getTranscriptText';
import { StoredImage } from '../media/StoredImage';

/** More than two lines can show, and little enough to lay out at once. */
const DESCRIPTION_LENGTH = 160;
const PHOTO_SIZE = 76;

/** Returns the closing date or the due date, or null for an open defect without one. */
function useDateTag(defect: EntryView): TagProps | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const today = useToday();
  const { defectClosedAt, defectDueDate } = defect;

  if (defectClosedAt !== null) {
    const tzOffsetMin = clock.getTzOffsetMin(Date.parse(defectClosedAt));
    const date = formatDate(toLocalDate(defectClosedAt, tzOffsetMin));
    return { icon: CircleCheck, tone: 'success', label: t('defects.list.closedOn', { date }) };
  }
  if (defectDueDate === null) return null;
  const date = formatDate(defectDueDate);
  return getDefectStatus(defect, today) === 'overdue'
    ? { icon: CircleAlert, tone: 'danger', label: t('defects.dueDate.overdue', { date }) }
    : { icon: Calendar, tone: 'neutral', label: t('defects.dueDate.open', { date }) };
}

export const DefectCard = memo(function DefectCard({ defect }: { defect: EntryView }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { title, transcript, defectCompany, siteLocation } = defect;
  const [photo] = defect.photos;
  const name = getDefectName(t, defect.defectNumber);
  const dateTag = useDateTag(defect);
  const description = (
    title ||
    (transcript && getTranscriptText(transcript)) ||
    photo?.caption ||
    formatDateTime(defect.recordedAt, defect.tzOffsetMin)
  )
    .slice(0, DESCRIPTION_LENGTH)
    .replace(/\s+/g, ' ');
  const pendingText = defect.defectNumber === null && t('defects.numberPending');
  // In the order of the visible text, which is how voice control users name the card.
  const spokenParts = [name, pendingText, description, defectCompany, siteLocation, dateTag?.label];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${defect.id}`)}
      style={styles.card}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{name}</Text>
          {pendingText && <Text variant="caption">{pendingText}</Text>}
          <Text numberOfLines={2}>{description}</Text>
        </View>
        {photo && <StoredImage source={{ fileId: photo.thumbnailFileId }} style={styles.photo} />}
      </View>
      {(defectCompany !== null || siteLocation !== null) && (
        <View style={styles.facts}>
          {defectCompany !== null && <IconLabel icon={HardHat} label={defectCompany} />}
          {siteLocation !== null && <IconLabel icon={Signpost} label={siteLocation} />}
        </View>
      )}
      {dateTag && (
        <TagRow>
          <Tag {...dateTag} />
        </TagRow>
      )}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.image },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
}));
