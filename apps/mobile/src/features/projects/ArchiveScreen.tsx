import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { ProjectCard, ProjectCardSkeleton } from './ProjectCard';
import { useProjectsQuery } from './queries';

export function ArchiveScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: projects = [], isPending } = useProjectsQuery();

  const emptyState = (
    <EmptyState
      icon={Archive}
      title={t('projects.archived.emptyTitle')}
      message={t('projects.archived.emptyMessage')}
    />
  );

  return (
    <Screen>
      <ScreenHeader />
      <ScreenList
        data={projects.filter((project) => project.status === 'archived')}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => <ProjectCard key={item.id} project={item} />}
        header={
          <ScreenTitle
            title={t('projects.archived.title')}
            subtitle={t('projects.archived.subtitle')}
          />
        }
        placeholder={isPending ? <ProjectCardSkeleton /> : emptyState}
      />
    </Screen>
  );
}
