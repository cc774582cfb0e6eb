import {
  formatDateRange,
  getPresetRange,
  getToday,
  PERIOD_PRESETS,
  type DateRange,
  type ReportSelection,
  type ReportSummary,
} from '@sitelog/core';
import Calendar from 'lucide-react-native/icons/calendar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { CategoryPicker, describeCategories } from './CategoryPicker';
import { DateRangeSheet } from './DateRangeSheet';
import { EntryPicker } from './EntryPicker';
import { useReportDaysQuery } from './queries';

interface SelectionFieldsProps {
  selection: ReportSelection;
  summary: ReportSummary | undefined;
  includeDaySheets: boolean;
  onChange(selection: ReportSelection): void;
}

export function SelectionFields({
  selection,
  summary,
  includeDaySheets,
  onChange,
}: SelectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const today = getToday(useServices().clock);
  const [openPicker, setOpenPicker] = useState<'dates' | 'categories' | 'entries' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const changeRange = (range: DateRange): void => onChange({ ...selection, ...range });
  const selectedPreset = PERIOD_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return fromDate === selection.fromDate && toDate === selection.toDate;
  });
  const { excludedCategories = [] } = selection;
  const count = summary ? summary.entryCount + summary.omittedEntryCount : 0;
  const { data: allDays = [] } = useReportDaysQuery(selection);
  const days = allDays
    .map((day) => ({ ...day, hasSheet: includeDaySheets && day.hasSheet }))
    .filter((day) => day.hasSheet || day.entryCount > 0);

  function describeEntries(): string {
    if (!summary) return t('common.loading');
    if (count === 0) return t('report.entries.none');
    return summary.omittedEntryCount === 0
      ? t('report.entries.all', { count })
      : t('report.entries.some', { count, includedCount: summary.entryCount });
  }

  return (
    <>
      <ChipRow>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`report.period.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => changeRange(getPresetRange(preset, today))}
          />
        ))}
        <Chip
          label={t('report.period.custom')}
          isSelected={!selectedPreset}
          onPress={() => setOpenPicker('dates')}
        />
      </ChipRow>
      <ListGroup>
        <ListRow
          icon={Calendar}
          title={formatDateRange(selection, locale)}
          onPress={() => setOpenPicker('dates')}
        />
        <ListRow
          icon={Tags}
          title={describeCategories(t, excludedCategories)}
          onPress={() => setOpenPicker('categories')}
        />
        <ListRow
          icon={ListChecks}
          title={describeEntries()}
          value={
            summary?.photoCount ? t('common.photoCount', { count: summary.photoCount }) : undefined
          }
          onPress={days.length > 0 ? () => setOpenPicker('entries') : undefined}
        />
      </ListGroup>
      {openPicker === 'dates' && (
        <DateRangeSheet range={selection} onChange={changeRange} onClose={closePicker} />
      )}
      {openPicker === 'categories' && (
        <CategoryPicker
          excludedCategories={excludedCategories}
          onChange={(categories) => onChange({ ...selection, excludedCategories: categories })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'entries' && (
        <EntryPicker
          selection={selection}
          days={days}
          description={describeEntries()}
          onChange={(exclusions) => onChange({ ...selection, exclusions })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
