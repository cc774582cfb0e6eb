import type { AnnotationEditor, AnnotationTool } from '@sitelog/core';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Type from 'lucide-react-native/icons/type';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../shell/servicesContext';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { MAIN_BUTTON_HEIGHT, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const TOOLS: { tool: AnnotationTool; icon: IconComponent }[] = [
  { tool: 'zoom', icon: ZoomIn },
  { tool: 'arrow', icon: MoveUpRight },
  { tool: 'freehand', icon: Pencil },
  { tool: 'circle', icon: Circle },
  { tool: 'text', icon: Type },
];

export function ToolPicker({ editor }: { editor: AnnotationEditor }): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const styles = useStyles();
  const selectedTool = useStore(editor.state, (state) => state.tool);

  return (
    <View role="radiogroup" aria-label={t('annotate.toolPicker')} style={styles.row}>
      {TOOLS.map(({ tool, icon }) => {
        const isSelected = tool === selectedTool;
        const color = isSelected ? 'onStrong' : 'text';
        return (
          <Touchable
            key={tool}
            role="radio"
            label={t(`annotate.tools.${tool}`)}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              editor.selectTool(tool);
            }}
            style={[styles.tool, isSelected && styles.selectedTool]}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(`annotate.tools.${tool}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 2 },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MAIN_BUTTON_HEIGHT + SPACING.xs,
    borderRadius: RADIUS.notice,
  },
  selectedTool: { backgroundColor: colors.strong },
}));
