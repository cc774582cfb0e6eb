import {
  addDays,
  findRepeatedCrew,
  formatLocalDate,
  type Day,
  type DaySheetView,
} from '@sitelog/core';
import { MAX_CREW_SIZE, type Crew } from '@sitelog/protocol';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Stepper } from '../../ui/Stepper';
import { useFontScale } from '../../ui/systemText';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CrewSheet } from './CrewSheet';
import { useAdjustPeopleMutation, useCopyLastDayMutation, type DayPage } from './queries';
import { useDayFormatters } from './useDayFormatters';

/** With less room than this at the user's text size, the stepper moves below the names. */
const MIN_NAMES_WIDTH = 110;

function CopyButton({ day, sourceDate }: { day: Day; sourceDate: string }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const copyLastDay = useCopyLastDayMutation(day);
  const isWithinWeek = sourceDate > addDays(day.date, -7);
  const label = t('daySheet.copyFrom', {
    day: isWithinWeek
      ? formatLocalDate(sourceDate, locale, { weekday: 'long' })
      : formatDate(sourceDate),
  });
  return (
    <Touchable label={label} onPress={() => copyLastDay.mutate()} style={styles.copyButton}>
      <Text variant="secondaryStrong">{label}</Text>
    </Touchable>
  );
}

function CrewRow({ crew, onPress }: { crew: Crew; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const { formatHours } = useDayFormatters();
  const adjustPeople = useAdjustPeopleMutation(crew.id);
  const fontScale = useFontScale();
  const { company, trade, peopleCount } = crew;
  const hours = crew.hours !== null && t('daySheet.hours', { hours: formatHours(crew.hours) });
  const details = [trade, hours].filter(Boolean).join(' · ');

  return (
    <View style={styles.row}>
      <Touchable
        label={[company, details].filter(Boolean).join(', ')}
        accessibilityHint={t('daySheet.crews.edit')}
        onPress={onPress}
        style={[styles.names, { flexBasis: MIN_NAMES_WIDTH * fontScale }]}
      >
        <Text variant="bodyStrong">{company}</Text>
        {details ? <Text variant="secondary">{details}</Text> : null}
      </Touchable>
      <Stepper
        value={peopleCount}
        max={MAX_CREW_SIZE}
        labels={{
          value: t('daySheet.crews.count', { count: peopleCount, company }),
          decrease: t('daySheet.crews.decrease', { company }),
          increase: t('daySheet.crews.increase', { company }),
        }}
        onStep={(delta) => {
          playHaptic('selection');
          adjustPeople.mutate(delta);
        }}
      />
    </View>
  );
}

/** Returns the total hours, and whatever would make the totals mislead. */
function useTotalsText({ crews, totals, isNoWorkDay }: DaySheetView): string {
  const { t } = useTranslation();
  const hours = useDayFormatters().formatHours(totals.labourHours);
  const hasHours = totals.labourHours > 0;
  const repeatedCrew = findRepeatedCrew(crews);
  const lines = [
    hasHours &&
      t(isNoWorkDay ? 'daySheet.crews.idleHours' : 'daySheet.crews.labourHours', { hours }),
    hasHours && crews.some((crew) => crew.hours === null) && t('daySheet.crews.missingHours'),
    repeatedCrew && t('daySheet.crews.repeated', { company: repeatedCrew.company }),
  ];
  return lines.filter(Boolean).join('\n');
}

type CrewSectionProps = Pick<DayPage, 'day' | 'sheet' | 'copySource'>;

export function CrewSection({ day, sheet, copySource }: CrewSectionProps): ReactNode {
  const { t } = useTranslation();
  const [form, setForm] = useState<{ crew: Crew | null } | null>(null);
  const totalsText = useTotalsText(sheet);

  return (
    <View>
      <View style={styles.heading}>
        <Text role="heading" variant="secondaryStrong" color="secondaryText">
          {sheet.crews.length > 0
            ? t('daySheet.crews.titleWithCount', { total: sheet.totals.peopleCount })
            : t('daySheet.crews.title')}
        </Text>
        {copySource && <CopyButton day={day} sourceDate={copySource.date} />}
      </View>
      <ListGroup footer={totalsText || undefined}>
        {sheet.crews.map((crew) => (
          <CrewRow key={crew.id} crew={crew} onPress={() => setForm({ crew })} />
        ))}
        <ListRow
          icon={Plus}
          title={t('daySheet.crews.add')}
          isStrong
          accessory="none"
          onPress={() => setForm({ crew: null })}
        />
      </ListGroup>
      {form && <CrewSheet day={day} crew={form.crew} onClose={() => setForm(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  copyButton: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
  names: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
