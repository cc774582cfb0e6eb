import type { Project } from '@sitelog/protocol';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../shell/servicesContext';
import { useToday } from '../../shell/useToday';
import { IconButton } from '../../ui/IconButton';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useProjectActions } from '../projects/useProjectActions';
import { KeepProjectSheet } from '../sync/KeepProjectSheet';

interface DiaryHeaderProps {
  project: Project;
  latestDate?: string;
  onJumpToDate(localDate: string): void;
}

export function DiaryHeader({ project, latestDate, onJumpToDate }: DiaryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [openOverlay, setOpenOverlay] = useState<'date' | 'keep' | null>(null);
  const closeOverlay = (): void => setOpenOverlay(null);
  const projectPath = `/projects/${project.id}`;
  const today = useToday();

  const { openMenu, overlay } = useProjectActions(project, {
    extraActions: [
      {
        title: t('diary.todaysSheet'),
        icon: ClipboardList,
        onPress: () => router.navigate(`${projectPath}/days/${today}`),
      },
      {
        title: t('diary.defectList'),
        icon: Flag,
        onPress: () => router.navigate(`${projectPath}/defects`),
      },
      {
        title: t('diary.pastReports'),
        icon: Files,
        onPress: () => router.navigate(`${projectPath}/reports`),
      },
      {
        title: t('sync.keep.title'),
        subtitle: t('sync.keep.summary'),
        icon: Download,
        onPress: () => setOpenOverlay('keep'),
      },
    ],
    onDeleted: () => router.dismissTo('/'),
  });

  return (
    <>
      <ScreenHeader>
        <IconButton
          label={t('diary.goToDate')}
          icon={Calendar}
          onPress={() => setOpenOverlay('date')}
        />
        <IconButton
          label={t('search.open')}
          icon={Search}
          onPress={() => router.navigate(`/search?projectId=${project.id}`)}
        />
        <IconButton label={t('common.moreActions')} icon={Ellipsis} onPress={openMenu} />
      </ScreenHeader>
      {overlay}
      {openOverlay === 'keep' && <KeepProjectSheet projectId={project.id} onClose={closeOverlay} />}
      {openOverlay === 'date' && (
        <DatePicker
          title={t('diary.goToDate')}
          value={latestDate ?? today}
          maximumDate={today}
          onSelect={(localDate) => {
            closeOverlay();
            onJumpToDate(localDate);
          }}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
