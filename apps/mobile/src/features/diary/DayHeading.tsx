import type { DailyLog } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

export function DayHeading({ dailyLog }: { dailyLog: DailyLog }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getRelativeDay } = useFormatters();
  const date = formatDate(dailyLog.date);
  const day = getRelativeDay(dailyLog.date);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {day ? t('diary.relativeDate', { day, date }) : date}
      </Text>
      <Text variant="secondary">{t('common.entryCount', { count: dailyLog.entryCount })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
});
