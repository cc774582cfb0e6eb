import { SHAPE_COLORS, type AnnotationEditor } from '@sitelog/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../shell/servicesContext';
import { createStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function ColorPicker({ editor }: { editor: AnnotationEditor }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const styles = useStyles();
  const selectedColor = useStore(editor.state, (state) => state.color);

  return (
    <View role="radiogroup" aria-label={t('annotate.colorPicker')} style={styles.row}>
      {(['red', 'yellow', 'white'] as const).map((color) => (
        <Touchable
          key={color}
          role="radio"
          label={t(`annotate.colors.${color}`)}
          aria-checked={color === selectedColor}
          onPress={() => {
            playHaptic('selection');
            editor.state.setState({ color });
          }}
          style={[styles.ring, color === selectedColor && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: SHAPE_COLORS[color] }]} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2 },
  ring: { padding: 3, borderWidth: 3, borderColor: 'transparent', borderRadius: RADIUS.full },
  selectedRing: { borderColor: colors.text },
  swatch: { width: 42, height: 42, borderRadius: RADIUS.full },
}));
