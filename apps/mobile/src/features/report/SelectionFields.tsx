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
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../shell/servicesContext';
import { ListGroup } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { DateRangeSheet } from './DateRangeSheet';
import { EntryPicker } from './EntryPicker';

interface SelectionFieldsProps {
  selection: ReportSelection;
  summary: ReportSummary | undefined;
  onChange(selection: ReportSelection): void;
}

export function SelectionFields({ selection, summary, onChange }: SelectionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const today = getToday(useServices().clock);
  const [openPicker, setOpenPicker] = useState<'dates' | 'entries' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const changeRange = (range: DateRange): void => onChange({ ...selection, ...range });
  const selectedPreset = PERIOD_PRESETS.find((preset) => {
    const { fromDate, toDate } = getPresetRange(preset, today);
    return fromDate === selection.fromDate && toDate === selection.toDate;
  });
  const count = summary ? summary.entryCount + summary.omittedEntryCount : 0;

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
          icon={ListChecks}
          title={describeEntries()}
          value={
            summary?.photoCount ? t('common.photoCount', { count: summary.photoCount }) : undefined
          }
          onPress={count > 0 ? () => setOpenPicker('entries') : undefined}
        />
      </ListGroup>
      {openPicker === 'dates' && (
        <DateRangeSheet range={selection} onChange={changeRange} onClose={closePicker} />
      )}
      {openPicker === 'entries' && (
        <EntryPicker
          selection={selection}
          description={describeEntries()}
          onChange={(exclusions) => onChange({ ...selection, exclusions })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
