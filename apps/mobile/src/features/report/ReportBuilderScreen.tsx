import { router, useLocalSearchParams } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { BottomBar, Screen, ScreenBody } from '../../ui/Screen';
import { ScreenSkeleton } from '../../ui/Skeleton';
import { useProjectQuery } from '../projects/queries';
import { BuilderHeader } from './BuilderHeader';
import { useReportDefaultsQuery } from './queries';
import { ReportForm } from './ReportForm';
import { ReportIllustration } from './ReportIllustration';

export function ReportBuilderScreen(): ReactNode {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const { data: project } = useProjectQuery(projectId);
  const { data: defaults } = useReportDefaultsQuery(projectId);

  if (project === null) return <NotFoundScreen />;
  if (!defaults) {
    return (
      <Screen>
        <BuilderHeader projectId={projectId} />
        <ScreenBody>
          <ScreenSkeleton cardHeights={[113, 130, 170]} />
        </ScreenBody>
      </Screen>
    );
  }
  if (defaults.range) {
    return (
      <ReportForm
        initialSelection={{
          projectId,
          ...defaults.range,
          exclusions: {},
          excludedCategories: defaults.excludedCategories,
        }}
        initialChoices={defaults.choices}
      />
    );
  }
  return (
    <Screen>
      <BuilderHeader projectId={projectId} />
      <ScreenBody>
        <EmptyState
          illustration={<ReportIllustration />}
          title={t('report.builder.emptyTitle')}
          message={t('report.builder.emptyMessage')}
        />
      </ScreenBody>
      <BottomBar>
        <Button
          label={t('report.builder.startLog')}
          icon={Mic}
          onPress={() => router.replace(`/projects/${projectId}/capture`)}
        />
      </BottomBar>
    </Screen>
  );
}
