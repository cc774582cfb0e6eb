import type { Entry } from '@sitelog/protocol';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';

/** An entry without a title is named by its time. */
export function useEntryTitle({ title, recordedAt, tzOffsetMin }: Entry): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return title ?? t('entry.untitled', { time: formatTime(recordedAt, tzOffsetMin) });
}
