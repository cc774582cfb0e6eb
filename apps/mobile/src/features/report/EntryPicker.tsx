import {
  countIncludedEntries,
  isEntryIncluded,
  toggleDay,
  toggleEntry,
  type DailyLog,
  type EntryView,
  type Exclusions,
  type ReportSelection,
} from '@sitelog/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';

import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { BottomBar, Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { DayRow, EntryRow } from './EntryPickerRows';
import { useDayEntriesQuery, useReportDaysQuery } from './queries';

interface EntryPickerProps {
  selection: ReportSelection;
  /** Says how many entries are chosen. */
  description: string;
  onChange(exclusions: Exclusions): void;
  onClose(): void;
}

/** Lists the days of the range. Only the expanded day's entries are loaded. */
export function EntryPicker({
  selection,
  description,
  onChange,
  onClose,
}: EntryPickerProps): ReactNode {
  const { t } = useTranslation();
  const { projectId, fromDate, toDate, exclusions } = selection;
  const [expandedDate, setExpandedDate] = useState(fromDate === toDate ? fromDate : null);
  const { data: days = [] } = useReportDaysQuery(selection);
  const { data: entries = [] } = useDayEntriesQuery(projectId, expandedDate);
  const rows = days.flatMap((day) => (day.date === expandedDate ? [day, ...entries] : [day]));
  const countIncluded = (day: DailyLog): number =>
    countIncludedEntries(exclusions, day.date, day.entryCount);
  const isAllIncluded = days.every((day) => countIncluded(day) === day.entryCount);

  function toggleAll(): void {
    onChange(isAllIncluded ? Object.fromEntries(days.map(({ date }) => [date, 'all'])) : {});
  }

  function renderRow({ item }: { item: DailyLog | EntryView }): ReactElement {
    if ('id' in item) {
      return (
        <EntryRow
          entry={item}
          isIncluded={isEntryIncluded(exclusions, item.localDate, item.id)}
          isLast={item === entries.at(-1)}
          onToggle={() =>
            onChange(
              toggleEntry(
                exclusions,
                item.localDate,
                item.id,
                entries.map(({ id }) => id),
              ),
            )
          }
        />
      );
    }
    const isExpanded = item.date === expandedDate;
    return (
      <DayRow
        day={item}
        includedCount={countIncluded(item)}
        isExpanded={isExpanded}
        onToggle={() => onChange(toggleDay(exclusions, item.date))}
        onToggleExpanded={() => setExpandedDate(isExpanded ? null : item.date)}
      />
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('report.entries.title')}
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader exit="close" onExit={onClose}>
          <Chip
            label={t(isAllIncluded ? 'report.entries.selectNone' : 'report.entries.selectAll')}
            onPress={toggleAll}
          />
        </ScreenHeader>
        <ScreenList
          data={rows}
          keyExtractor={(row) => ('id' in row ? row.id : row.date)}
          getItemType={(row) => ('id' in row ? 'entry' : 'day')}
          renderItem={renderRow}
          ItemSeparatorComponent={null}
          header={<ScreenTitle title={t('report.entries.title')} subtitle={description} />}
        />
        <BottomBar>
          <Button label={t('common.done')} onPress={onClose} />
        </BottomBar>
      </Screen>
    </Modal>
  );
}
