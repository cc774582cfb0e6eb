import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { BottomBar, Screen } from '../../ui/Screen';
import { ScreenHeader, ScreenTitle } from '../../ui/ScreenHeader';
import { ScreenList } from '../../ui/ScreenList';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { RADIUS } from '../../ui/tokens';
import { useProjectQuery } from '../projects/queries';
import { useReportList } from './queries';
import { ReportCard } from './ReportCard';
import { ReportIllustration } from './ReportIllustration';

export function ReportListScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { data: project } = useProjectQuery(projectId);
  const { items: reports, pagingProps } = useReportList(projectId);
  if (project === null) return <NotFoundScreen />;

  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={116} radius={RADIUS.card} />
    </SkeletonGroup>
  );
  const emptyState = (
    <EmptyState
      illustration={<ReportIllustration />}
      title={t('report.list.emptyTitle')}
      message={t('report.list.emptyMessage')}
    />
  );

  return (
    <Screen>
      <ScreenHeader />
      <ScreenList
        data={reports ?? []}
        keyExtractor={(report) => report.id}
        renderItem={({ item }) => <ReportCard key={item.id} report={item} />}
        header={<ScreenTitle title={t('report.list.title')} subtitle={project?.name} />}
        placeholder={reports ? emptyState : skeleton}
        {...pagingProps}
      />
      <BottomBar>
        <Button
          label={t('report.builder.title')}
          icon={Plus}
          onPress={() => router.dismissTo(`/projects/${projectId}/reports/new`)}
        />
      </BottomBar>
    </Screen>
  );
}
