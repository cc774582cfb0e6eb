import type { Project } from '@sitelog/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { VoiceIllustration } from '../../ui/illustrations/VoiceIllustration';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { useProjectQuery } from '../projects/queries';
import { useProjectActions } from '../projects/useProjectActions';
import { KeepProjectSheet } from '../sync/KeepProjectSheet';
import { SyncBanner } from '../sync/SyncBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { DayHeading } from './DayHeading';
import { DiaryActions } from './DiaryActions';
import { buildDiaryItems, type DiaryItem } from './diaryItems';
import { DraftNotice } from './DraftNotice';
import { EntryCard } from './EntryCard';
import { useDiaryQuery, useDraftSummariesQuery } from './queries';

function renderItem({ item }: { item: DiaryItem }): ReactElement {
  return item.type === 'day' ? (
    <DayHeading dailyLog={item.dailyLog} />
  ) : (
    <EntryCard entry={item.entry} />
  );
}

interface DiaryProps {
  project: Project;
  items: DiaryItem[];
  onEndReached(): void;
}

function Diary({ project, items, onEndReached }: DiaryProps): ReactNode {
  const { t } = useTranslation();
  const [isKeepSheetOpen, setIsKeepSheetOpen] = useState(false);
  const pullToRefresh = usePullToRefresh();
  const draft = useDraftSummariesQuery().data?.find(({ projectId }) => projectId === project.id);
  const { openMenu, overlay } = useProjectActions(project, {
    extraActions: [
      {
        title: t('diary.pastReports'),
        icon: Files,
        onPress: () => router.navigate(`/projects/${project.id}/reports`),
      },
      {
        title: t('sync.keep.title'),
        icon: Download,
        onPress: () => setIsKeepSheetOpen(true),
      },
    ],
    onDeleted: () => router.dismissTo('/'),
  });

  const header = (
    <>
      <ScreenTitle
        title={project.name}
        subtitle={[project.client, project.siteLabel].filter(Boolean).join(' · ')}
      />
      <SyncBanner />
      {project.status === 'archived' && (
        <Notice tone="info" icon={Archive} title={t('diary.archivedTitle')} />
      )}
      {draft && <DraftNotice draft={draft} title={t('diary.draftTitle')} />}
    </>
  );

  return (
    <Screen>
      <ScreenHeader>
        <IconButton label={t('common.moreActions')} icon={Ellipsis} onPress={openMenu} />
      </ScreenHeader>
      <ScreenList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        header={header}
        placeholder={
          <EmptyState
            illustration={<VoiceIllustration />}
            title={t('diary.emptyTitle')}
            message={t('diary.emptyMessage')}
          />
        }
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        {...pullToRefresh}
      />
      <DiaryActions projectId={project.id} />
      {overlay}
      {isKeepSheetOpen && (
        <KeepProjectSheet projectId={project.id} onClose={() => setIsKeepSheetOpen(false)} />
      )}
    </Screen>
  );
}

export function DiaryScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProjectQuery(projectId).data;
  const { data: diary, hasNextPage, fetchNextPage } = useDiaryQuery(projectId);

  if (project === null) return <NotFoundScreen />;
  if (!project || !diary) return <LoadingScreen cardHeights={[28, 220, 110, 110]} />;
  return (
    <Diary
      project={project}
      items={buildDiaryItems(diary.pages)}
      onEndReached={() => hasNextPage && void fetchNextPage()}
    />
  );
}
