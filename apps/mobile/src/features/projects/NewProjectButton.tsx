import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { useNewProject } from './useNewProject';

export function NewProjectButton(): ReactNode {
  const { t } = useTranslation();
  const { openSheetOrPaywall, overlay } = useNewProject((id) => router.push(`/projects/${id}`));
  return (
    <>
      <Button label={t('projects.newProject')} icon={Plus} onPress={openSheetOrPaywall} />
      {overlay}
    </>
  );
}
