import type { Day, DaySummary } from '@sitelog/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon, type IconComponent } from '../../ui/Icon';
import { IconLabel } from '../../ui/IconLabel';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getSignOffTag } from '../signOff/getSignOffTag';
import { useDaySummaryQuery } from './queries';
import { useDayFormatters } from './useDayFormatters';
import { getWeatherIcon } from './weatherIcons';

interface Fact {
  icon: IconComponent;
  label: string;
}

function useFacts(summary: DaySummary | undefined): Fact[] {
  const { t } = useTranslation();
  const { formatWeather } = useDayFormatters();
  if (!summary) return [];

  const facts: Fact[] = [];
  const weather = formatWeather(summary);
  if (weather) facts.push({ icon: getWeatherIcon(summary.weather), label: weather });
  if (summary.isNoWorkDay) facts.push({ icon: CalendarOff, label: t('daySheet.noWork.summary') });
  const count = summary.peopleCount;
  if (count > 0) facts.push({ icon: HardHat, label: t('daySheet.crews.onSite', { count }) });
  return facts;
}

/** The line under a day's heading in the diary. It opens the day sheet. */
export function DaySummaryRow({ projectId, date }: Day): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const summary = useDaySummaryQuery({ projectId, date }).data;
  const facts = useFacts(summary);
  const state = summary?.signOffState ?? 'unsigned';
  const tag = state === 'unsigned' ? null : getSignOffTag(t, state);
  const labels = [...facts, ...(tag ? [tag] : [])].map((fact) => fact.label);

  return (
    <Touchable
      label={[...labels, t('daySheet.openLabel', { date: formatDate(date) })].join(', ')}
      onPress={() => router.navigate(`/projects/${projectId}/days/${date}`)}
      style={styles.row}
    >
      <View style={styles.facts}>
        {facts.map((fact) => (
          <IconLabel key={fact.label} variant="secondary" {...fact} />
        ))}
        {tag && <Tag {...tag} />}
      </View>
      <View style={styles.link}>
        <Text variant="secondaryStrong" style={styles.linkLabel}>
          {t('daySheet.title')}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    minHeight: TOUCH_TARGET_SIZE,
    // The touch target reaches into the space around the line.
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1, marginStart: 'auto' },
  linkLabel: { flexShrink: 1 },
});
