import type { OriginalFile } from '@sitelog/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { PhotoTimes } from '../media/PhotoTimes';
import { StoredImage } from '../media/StoredImage';

interface OriginalFileRowProps {
  file: OriginalFile;
  tzOffsetMin: number;
}

export function OriginalFileRow({ file, tzOffsetMin }: OriginalFileRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatSize } = useFormatters();
  const { photo, number, uploadedAt } = file;

  return (
    <View style={styles.file}>
      <View style={styles.heading}>
        {photo ? (
          <StoredImage source={{ fileId: photo.thumbnailFileId }} style={styles.tile} />
        ) : (
          <View style={styles.tile}>
            <Icon icon={Mic} />
          </View>
        )}
        <View accessible style={styles.titles}>
          <Text variant="bodyStrong">
            {t(photo ? 'history.files.photo' : 'history.files.clip', { number })}
          </Text>
          {photo && <PhotoTimes photo={photo} tzOffsetMin={tzOffsetMin} variant="caption" />}
        </View>
        <Text variant="caption">{formatSize(file.sizeBytes)}</Text>
      </View>
      <View style={styles.checksum}>
        <Text variant="tag" color="secondaryText">
          {t('history.files.checksum')}
        </Text>
        <Text variant="caption" color="text" isTabular selectable>
          {file.sha256}
        </Text>
      </View>
      {photo?.annotation && <IconLabel icon={PenLine} label={t('history.files.markedUp')} />}
      {uploadedAt === null ? (
        <IconLabel icon={CloudOff} label={t('history.files.notUploaded')} />
      ) : (
        <IconLabel
          icon={ShieldCheck}
          color="success"
          label={t('history.files.verified', { dateTime: formatDateTime(uploadedAt, tzOffsetMin) })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  file: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.image,
    backgroundColor: colors.fill,
  },
  titles: { flex: 1 },
  checksum: { padding: SPACING.md, borderRadius: RADIUS.image, backgroundColor: colors.background },
}));
