import type { DailyLog } from '@sitelog/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { DaySummaryRow } from '../daySheet/DaySummaryRow';

interface DayHeadingProps extends DailyLog {
  /** Leaves out the count and the summary, which describe the whole day. */
  isFiltered: boolean;
}

export const DayHeading = memo(function DayHeading(props: DayHeadingProps) {
  const { projectId, date, entryCount, isFiltered } = props;
  const { t } = useTranslation();
  const { formatDate, getRelativeDay } = useFormatters();
  const day = getRelativeDay(date);
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading">
          {day ? t('diary.relativeDate', { day, date: formatDate(date) }) : formatDate(date)}
        </Text>
        {!isFiltered && (
          <Text variant="secondary">
            {entryCount === 0
              ? t('diary.noEntries')
              : t('common.entryCount', { count: entryCount })}
          </Text>
        )}
      </View>
      {!isFiltered && <DaySummaryRow projectId={projectId} date={date} />}
    </View>
  );
});

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
