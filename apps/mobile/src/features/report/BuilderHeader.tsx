import { router } from 'expo-router';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/Chip';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function BuilderHeader({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenHeader>
      <Chip
        label={t('report.list.title')}
        icon={Files}
        onPress={() => router.navigate(`/projects/${projectId}/reports`)}
      />
    </ScreenHeader>
  );
}
