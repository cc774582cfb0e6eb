import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ListGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { CraneIllustration } from '../../ui/illustrations/CraneIllustration';
import { ListRow } from '../../ui/ListRow';
import { BottomBar, Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { DraftNotice } from '../diary/DraftNotice';
import { useDraftSummariesQuery } from '../diary/queries';
import { FirstDownloadCard } from '../sync/FirstDownloadCard';
import { useFirstDownloadQuery } from '../sync/queries';
import { SyncBanner } from '../sync/SyncBanner';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { NewProjectButton } from './NewProjectButton';
import { ProjectCard, ProjectCardSkeleton } from './ProjectCard';
import { useProjectsQuery } from './queries';

export function ProjectsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: projects = [], isPending } = useProjectsQuery();
  const downloadProgress = useFirstDownloadQuery().data;
  const drafts = useDraftSummariesQuery().data ?? [];
  const pullToRefresh = usePullToRefresh();
  const activeProjects = projects.filter((project) => project.status === 'active');
  const archivedCount = projects.length - activeProjects.length;

  const isDownloading = typeof downloadProgress === 'number';
  const isLoading = isPending || downloadProgress === undefined || isDownloading;

  const header = (
    <>
      <SyncBanner />
      {isDownloading && <FirstDownloadCard progress={downloadProgress} />}
      {drafts.map((draft) => {
        const name = projects.find(({ id }) => id === draft.projectId)?.name ?? '';
        return (
          <DraftNotice key={draft.projectId} draft={draft} title={t('diary.draftIn', { name })} />
        );
      })}
    </>
  );
  const emptyState = (
    <EmptyState
      illustration={<CraneIllustration />}
      title={t(archivedCount > 0 ? 'projects.allArchivedTitle' : 'projects.emptyTitle')}
      message={t(archivedCount > 0 ? 'projects.allArchivedMessage' : 'projects.emptyMessage')}
    />
  );
  const archiveLink = (
    <ListGroup>
      <ListRow
        icon={Archive}
        title={t('projects.archived.title')}
        value={formatNumber(archivedCount)}
        onPress={() => router.navigate('/archive')}
      />
    </ListGroup>
  );

  return (
    <Screen>
      <ScreenHeader exit="none" title={t('projects.title')}>
        {projects.length > 0 && (
          <IconButton
            label={t('search.open')}
            icon={Search}
            onPress={() => router.navigate('/search')}
          />
        )}
        <IconButton
          label={t('projects.settings')}
          icon={Settings}
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      <ScreenList
        data={activeProjects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectCard key={item.id} project={item} />}
        // Following a card that moves down the order would scroll the sync banner out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        header={header}
        placeholder={isLoading ? <ProjectCardSkeleton /> : emptyState}
        footer={archivedCount > 0 && archiveLink}
        {...pullToRefresh}
      />
      <BottomBar>
        <NewProjectButton />
      </BottomBar>
    </Screen>
  );
}
