import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../ui/Button';
import { BottomBar } from '../../ui/Screen';
import { useFontScale } from '../../ui/systemText';

/** Below this width, in points at normal text size, three labelled buttons do not fit one row. */
const MIN_LABELLED_WIDTH = 360;

interface DiaryActionsProps {
  projectId: string;
  onStartLog?(): void;
}

export function DiaryActions({ projectId, onStartLog }: DiaryActionsProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useWindowDimensions().width / useFontScale() < MIN_LABELLED_WIDTH;

  function openCapture(query: string): void {
    onStartLog?.();
    router.navigate(`/projects/${projectId}/capture${query}`);
  }

  return (
    <BottomBar isRow>
      <Button
        label={t('diary.report')}
        variant="outline"
        icon={isNarrow ? FileText : undefined}
        isIconOnly={isNarrow}
        onPress={() => router.navigate(`/projects/${projectId}/reports/new`)}
      />
      <Button
        label={t('diary.takePhoto')}
        variant="outline"
        icon={Camera}
        isIconOnly
        onPress={() => openCapture('?start=camera')}
      />
      <Button
        label={t('diary.startLog')}
        icon={Mic}
        onPress={() => openCapture('')}
        style={styles.main}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
