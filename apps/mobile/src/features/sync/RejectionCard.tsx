import type { Rejection } from '@sitelog/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Tag, TagRow } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { RemedyButtons } from './RemedyButtons';

function useRejectionTitle({ subject, projectName, entries, reports, dates }: Rejection): string {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const [entry] = entries;
  const [date] = dates;
  if (subject === 'daySheet' && date) return t('sync.daySheet', { date: formatDate(date) });
  if ((subject === 'entry' || subject === 'photo') && entry) {
    return entry.title ?? formatDateTime(entry.recordedAt, entry.tzOffsetMin);
  }
  const name = subject === 'report' ? reports[0]?.title : projectName;
  return name ?? t(`sync.rejection.subjects.${subject}`);
}

/** A project is described by what it holds, and anything else by its project. */
function useRejectionSubtitle({ subject, projectName, entries, dates }: Rejection): string | null {
  const { t } = useTranslation();
  if (subject !== 'project') return projectName;
  const counts = [
    entries.length > 0 && t('common.entryCount', { count: entries.length }),
    dates.length > 0 && t('sync.daySheetCount', { count: dates.length }),
  ];
  return counts.filter(Boolean).join(' · ');
}

/** Explains one thing that could not sync, and offers its remedies. */
export function RejectionCard({ rejection }: { rejection: Rejection }): ReactNode {
  const { t } = useTranslation();
  const title = useRejectionTitle(rejection);
  const subtitle = useRejectionSubtitle(rejection);

  return (
    <Card>
      <TagRow>
        <Tag tone="danger" icon={CircleAlert} label={t('sync.reasons.rejected')} />
      </TagRow>
      <View>
        <Text variant="heading">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <Text>{t(`sync.rejection.${rejection.reason}`)}</Text>
      {rejection.hasLostMedia && (
        <Notice tone="warning" icon={ImageOff} title={t('entry.lostMedia')} />
      )}
      <RemedyButtons rejection={rejection} />
    </Card>
  );
}
