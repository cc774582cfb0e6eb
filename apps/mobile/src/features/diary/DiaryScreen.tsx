import type { DiaryFilter } from '@sitelog/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useToday } from '../../shell/useToday';
import { EmptyState } from '../../ui/EmptyState';
import { VoiceIllustration } from '../../ui/illustrations/VoiceIllustration';
import { Screen } from '../../ui/Screen';
import { ScreenList } from '../../ui/ScreenList';
import { useProjectQuery } from '../projects/queries';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { DayHeading } from './DayHeading';
import { DiaryActions } from './DiaryActions';
import { DiaryHeader } from './DiaryHeader';
import { DiaryIntro } from './DiaryIntro';
import { addOpeningDay, type DiaryItem } from './diaryItems';
import { EntryCard } from './EntryCard';
import { useDiaryList } from './queries';

function EmptyDiary({ isFiltered }: { isFiltered: boolean }): ReactNode {
  const { t } = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon={ListFilter}
      title={t('diary.noMatchTitle')}
      message={t('diary.noMatchMessage')}
    />
  ) : (
    <EmptyState
      illustration={<VoiceIllustration />}
      title={t('diary.emptyTitle')}
      message={t('diary.emptyMessage')}
    />
  );
}

export function DiaryScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const today = useToday();
  const listRef = useRef<FlashListRef<DiaryItem>>(null);
  const [filter, setFilter] = useState<DiaryFilter>({});
  const project = useProjectQuery(projectId).data;
  const { items, isPlaceholderData, pagingProps } = useDiaryList(projectId, filter);
  const pullToRefresh = usePullToRefresh();

  if (project === null) return <NotFoundScreen />;
  if (!project || !items) return <LoadingScreen cardHeights={[40, 48, 220, 110]} />;

  const isFiltered = filter.category !== undefined;
  const isNewDiary = items.length === 0 && !isFiltered && !filter.latestDate && !isPlaceholderData;
  const openingLog = { projectId, date: filter.latestDate ?? today, entryCount: 0 };

  function showFromTop(newFilter: DiaryFilter): void {
    setFilter(newFilter);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function jumpToDate(localDate: string): void {
    showFromTop({ ...filter, latestDate: localDate === today ? undefined : localDate });
  }

  return (
    <Screen>
      <DiaryHeader project={project} latestDate={filter.latestDate} onJumpToDate={jumpToDate} />
      <ScreenList
        ref={listRef}
        data={isFiltered || isNewDiary ? items : addOpeningDay(items, openingLog)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'day' ? (
            <DayHeading {...item.dailyLog} isFiltered={isFiltered} />
          ) : (
            <EntryCard entry={item.entry} />
          )
        }
        header={
          <DiaryIntro
            project={project}
            filter={isNewDiary ? null : filter}
            onFilterChange={setFilter}
          />
        }
        placeholder={<EmptyDiary isFiltered={isFiltered} />}
        {...pagingProps}
        {...pullToRefresh}
      />
      {/* A new log must be in view afterwards, however the list was filtered or scrolled. */}
      <DiaryActions projectId={projectId} onStartLog={() => showFromTop({})} />
    </Screen>
  );
}
