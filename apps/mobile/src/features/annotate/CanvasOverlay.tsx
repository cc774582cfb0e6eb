import {
  canAddShape,
  formatDuration,
  getZoom,
  MAX_ZOOM,
  type AnnotationEditor,
  type ImageSize,
} from '@sitelog/core';
import Crop from 'lucide-react-native/icons/crop';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useFormatters } from '../../i18n/useFormatters';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/tokens';
import { RecordingDot } from '../capture/RecordingTimer';
import { useCaptureState } from '../capture/useCaptureState';

const ZOOM_STEP = 1.5;

function Badge({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.badge}>
      {children}
      <Text variant="secondaryStrong" isTabular maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function RecordingBadge(): ReactNode {
  const { t } = useTranslation();
  const elapsedSec = useCaptureState((state) =>
    state.recordingProjectId === null ? null : state.elapsedSec,
  );
  if (elapsedSec === null) return null;
  return (
    <Badge text={t('annotate.recording', { duration: formatDuration(elapsedSec) })}>
      <RecordingDot />
    </Badge>
  );
}

interface CanvasOverlayProps {
  editor: AnnotationEditor;
  imageSize: ImageSize;
}

/** The badges and zoom buttons that float over the photo. */
export function CanvasOverlay({ editor, imageSize }: CanvasOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const tool = useStore(editor.state, (state) => state.tool);
  const annotation = useStore(editor.state, (state) => state.history.present);
  const zoom = useStore(editor.state, ({ preview, history }) =>
    getZoom((preview ?? history.present).crop, imageSize),
  );
  const isToolUsed =
    tool === 'zoom' ? zoom > 1 : annotation.shapes.some(({ type }) => type === tool);

  function renderStatusBadge(): ReactNode {
    if (tool !== 'zoom' && !canAddShape(annotation))
      return <Badge text={t('annotate.hints.shapeLimit')} />;
    if (!isToolUsed) return <Badge text={t(`annotate.hints.${tool}`)} />;
    if (zoom === 1) return null;
    return (
      <Badge text={t('annotate.zoomLevel', { zoom: formatNumber(zoom, 1) })}>
        <Icon icon={Crop} size={16} />
      </Badge>
    );
  }

  return (
    <View style={styles.overlay}>
      <RecordingBadge />
      <View style={styles.zoomButtons}>
        {tool === 'zoom' && (
          <>
            <IconButton
              label={t('annotate.zoomIn')}
              icon={Plus}
              isDisabled={zoom >= MAX_ZOOM}
              onPress={() => editor.zoomBy(ZOOM_STEP)}
            />
            <IconButton
              label={t('annotate.zoomOut')}
              icon={Minus}
              isDisabled={zoom === 1}
              onPress={() => editor.zoomBy(1 / ZOOM_STEP)}
            />
          </>
        )}
      </View>
      {renderStatusBadge()}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: SPACING.md,
    gap: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  zoomButtons: {
    flex: 1,
    alignSelf: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED_COLORS.photoScrim,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
