import type { Photo } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../../ui/Text';

interface PhotoTimesProps {
  photo: Photo;
  tzOffsetMin: number;
  variant: 'secondary' | 'caption';
  isCentered?: boolean;
}

/** Says when the photo was taken and, if it was added after Save, when that was. */
export function PhotoTimes({ photo, tzOffsetMin, ...textProps }: PhotoTimesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isImported, takenAt, addedAt } = photo;
  return (
    <>
      <Text {...textProps}>
        {t(isImported ? 'entry.photos.imported' : 'entry.photos.taken', {
          dateTime: formatDateTime(takenAt, tzOffsetMin),
        })}
      </Text>
      {addedAt !== null && (
        <Text {...textProps}>
          {t('entry.photos.added', { dateTime: formatDateTime(addedAt, tzOffsetMin) })}
        </Text>
      )}
    </>
  );
}
