import { localDateSchema, type Project } from '@sitelog/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { LoadingScreen } from '../../shell/LoadingScreen';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { useProjectQuery } from '../projects/queries';
import { useDayPageQuery, type DayPage } from './queries';

export interface DayContentProps extends DayPage {
  project: Project;
}

interface DayRouteProps {
  Content: ComponentType<DayContentProps>;
  /** Sketches `Content` while the day loads. */
  cardHeights: number[];
}

/** Loads the day that the route names, and shows `Content` for it. */
export function DayRoute({ Content, cardHeights }: DayRouteProps): ReactNode {
  const { projectId, date } = useLocalSearchParams<{ projectId: string; date: string }>();
  const project = useProjectQuery(projectId).data;
  const page = useDayPageQuery({ projectId, date }).data;

  if (project === null || !localDateSchema.safeParse(date).success) return <NotFoundScreen />;
  if (!project || !page) return <LoadingScreen cardHeights={cardHeights} />;
  return <Content key={page.day.date} project={project} {...page} />;
}
