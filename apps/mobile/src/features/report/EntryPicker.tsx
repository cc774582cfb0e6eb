import {
  isCategoryIncluded,
  isDayIncluded,
  isEntryIncluded,
  setDayIncluded,
  toggleEntry,
  type EntryView,
  type Exclusions,
  type ReportDay,
  type ReportSelection,
} from '@sitelog/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ModalWindow } from '../../ui/ModalWindow';
import { BottomBar, Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { DayRow, EntryRow } from './EntryPickerRows';
import { useDayEntriesQuery } from './queries';

interface EntryPickerProps {
  selection: ReportSelection;
  days: ReportDay[];
  /** Says how many entries are chosen. */
  description: string;
  onChange(exclusions: Exclusions): void;
  onClose(): void;
}

/** Lists the days of the range. Only the expanded day's entries are loaded. */
export function EntryPicker({
  selection,
  days,
  description,
  onChange,
  onClose,
}: EntryPickerProps): ReactNode {
  const { t } = useTranslation();
  const { projectId, fromDate, toDate, exclusions } = selection;
  const [expandedDate, setExpandedDate] = useState(fromDate === toDate ? fromDate : null);
  const { data: dayEntries = [] } = useDayEntriesQuery(projectId, expandedDate);
  const entries = dayEntries.filter((entry) => isCategoryIncluded(selection, entry.category));
  const rows = days.flatMap((day) => (day.date === expandedDate ? [day, ...entries] : [day]));
  const isWhollyIncluded = (day: ReportDay): boolean =>
    isDayIncluded(exclusions, day.date) && day.includedCount === day.entryCount;
  const isAllIncluded = days.every(isWhollyIncluded);

  function toggleAll(): void {
    onChange(isAllIncluded ? Object.fromEntries(days.map(({ date }) => [date, 'all'])) : {});
  }

  function renderRow({ item }: { item: ReportDay | EntryView }): ReactElement {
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
                dayEntries.map(({ id }) => id),
              ),
            )
          }
        />
      );
    }
    const isExpanded = item.date === expandedDate && item.entryCount > 0;
    return (
      <DayRow
        day={item}
        isIncluded={isDayIncluded(exclusions, item.date)}
        isChecked={isWhollyIncluded(item)}
        isExpanded={isExpanded}
        onToggle={() => onChange(setDayIncluded(exclusions, item.date, !isWhollyIncluded(item)))}
        onToggleExpanded={() => setExpandedDate(isExpanded ? null : item.date)}
      />
    );
  }

  return (
    <ModalWindow label={t('report.entries.title')} onRequestClose={onClose}>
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
    </ModalWindow>
  );
}
