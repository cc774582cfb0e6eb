import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { SPACING } from '../../ui/tokens';

interface PhotoActionsProps {
  photoId: string;
  index: number;
  total: number;
  onStep(step: number): void;
}

export function PhotoActions({ photoId, index, total, onStep }: PhotoActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {total > 1 && (
        <IconButton
          label={t('entry.photos.previous')}
          icon={ChevronLeft}
          isDisabled={index === 0}
          onPress={() => onStep(-1)}
        />
      )}
      <Button
        label={t('entry.photos.annotate')}
        icon={PenLine}
        onPress={() => router.navigate(`/annotate?photoId=${photoId}`)}
        style={styles.main}
      />
      {total > 1 && (
        <IconButton
          label={t('entry.photos.next')}
          icon={ChevronRight}
          isDisabled={index === total - 1}
          onPress={() => onStep(1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  main: { flex: 1 },
});
