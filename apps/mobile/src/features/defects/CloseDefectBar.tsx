import type { Entry } from '@sitelog/protocol';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../ui/ActionSheet';
import { Button } from '../../ui/Button';
import { BottomBar } from '../../ui/Screen';
import { useCloseDefectMutation } from './queries';
import { openRepairCapture } from './RepairLinks';

export function CloseDefectBar({ defect }: { defect: Entry }): ReactNode {
  const { t } = useTranslation();
  const closeDefect = useCloseDefectMutation(defect.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const actions = [
    {
      title: t('defects.close.withPhoto'),
      subtitle: t('defects.close.withPhotoDetail'),
      icon: Camera,
      onPress: () => openRepairCapture(defect),
    },
    {
      title: t('defects.close.withoutPhoto'),
      subtitle: t('defects.close.withoutPhotoDetail'),
      icon: Check,
      onPress: () => closeDefect.mutate(),
    },
  ];

  return (
    <BottomBar>
      <Button
        label={t('defects.close.action')}
        icon={Check}
        isLoading={closeDefect.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ActionSheet
          title={t('defects.close.action')}
          actions={actions}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </BottomBar>
  );
}
