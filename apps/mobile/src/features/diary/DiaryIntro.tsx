import type { DiaryFilter } from '@sitelog/core';
import type { Project } from '@sitelog/protocol';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Flag from 'lucide-react-native/icons/flag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { ScreenTitle } from '../../ui/ScreenHeader';
import { useIsDeletedElsewhere } from '../projects/queries';
import { SyncBanner } from '../sync/SyncBanner';
import { DiaryFilterChips } from './DiaryFilterChips';
import { DraftNotice } from './DraftNotice';
import { useDraftSummariesQuery, useOpenDefectCountQuery } from './queries';

function OpenDefectsLink({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useOpenDefectCountQuery(projectId).data;
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        title={t('diary.defectList')}
        value={count === undefined ? undefined : t('projects.openDefects', { count })}
        isStrong
        onPress={() => router.navigate(`/projects/${projectId}/defects`)}
      />
    </ListGroup>
  );
}

interface DiaryIntroProps {
  project: Project;
  /** Null for a diary with nothing to filter. */
  filter: DiaryFilter | null;
  onFilterChange(filter: DiaryFilter): void;
}

/** All that stands above the first day, and scrolls away with it. */
export function DiaryIntro({ project, filter, onFilterChange }: DiaryIntroProps): ReactNode {
  const { t } = useTranslation();
  const isDeleted = useIsDeletedElsewhere(project.id);
  const draft = useDraftSummariesQuery().data?.find(({ projectId }) => projectId === project.id);
  return (
    <>
      <ScreenTitle
        title={project.name}
        subtitle={[project.client, project.siteLabel].filter(Boolean).join(' · ')}
      />
      {isDeleted ? (
        <Notice
          tone="danger"
          icon={Trash2}
          title={t('projects.deletedElsewhere')}
          message={t('diary.deletedMessage')}
          action={{ label: t('diary.deletedAction'), onPress: () => router.navigate('/sync') }}
        />
      ) : (
        <SyncBanner />
      )}
      {project.status === 'archived' && (
        <Notice tone="info" icon={Archive} title={t('diary.archivedTitle')} />
      )}
      {draft && <DraftNotice draft={draft} title={t('diary.draftTitle')} />}
      {filter && <DiaryFilterChips filter={filter} onChange={onFilterChange} />}
      {filter?.category === 'defect' && <OpenDefectsLink projectId={project.id} />}
    </>
  );
}
