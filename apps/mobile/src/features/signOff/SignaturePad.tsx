import {
  buildSignaturePath,
  extendSignatureStroke,
  startSignatureStroke,
  type SignatureStroke,
} from '@sitelog/core';
import { SIGNATURE_SIZE, type Point } from '@sitelog/protocol';
import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useStore, type StoreApi } from 'zustand';

import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { SignatureDrawing } from './SignatureDrawing';

/** A store, so that a moving finger renders the pad and not the whole form. */
export type StrokeStore = StoreApi<{ strokes: SignatureStroke[] }>;

function createDrawGesture(store: StrokeStore, padWidth: number): PanGesture {
  const scale = SIGNATURE_SIZE.width / padWidth;
  const scalePoint = ({ x, y }: Point): Point => ({ x: x * scale, y: y * scale });
  return Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(0)
    .onBegin((event) =>
      store.setState(({ strokes }) => ({
        strokes: startSignatureStroke(strokes, scalePoint(event)),
      })),
    )
    .onUpdate((event) =>
      store.setState(({ strokes }) => ({
        strokes: extendSignatureStroke(strokes, scalePoint(event)),
      })),
    );
}

interface SignaturePadProps {
  store: StrokeStore;
  /** Shown under the line. */
  error?: string;
}

/** Place it outside any scroll view, which would take a vertical stroke for a scroll. */
export function SignaturePad({ store, error }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const strokes = useStore(store, (state) => state.strokes);
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  const gesture = useMemo(() => createDrawGesture(store, padWidth), [store, padWidth]);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="secondaryStrong" color="secondaryText">
          {t('signOff.form.signature')}
        </Text>
        <Button
          label={t('signOff.form.clear')}
          icon={Eraser}
          variant="plain"
          size="medium"
          isDisabled={strokes.length === 0}
          onPress={() => store.setState({ strokes: [] })}
          style={styles.clearButton}
        />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signOff.form.padLabel')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          style={styles.pad}
        >
          <View style={[styles.baseline, error !== undefined && styles.invalidBaseline]}>
            <Text
              variant={error ? 'tag' : 'caption'}
              color={error ? 'danger' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {error ?? t('signOff.form.padPrompt')}
            </Text>
          </View>
          <SignatureDrawing path={buildSignaturePath(strokes)} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  section: { paddingHorizontal: SCREEN_MARGIN, borderTopWidth: 1, borderColor: colors.divider },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingStart: SPACING.xs,
  },
  clearButton: { flexShrink: 1, paddingHorizontal: SPACING.xs },
  pad: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  baseline: {
    position: 'absolute',
    start: SPACING.xl,
    end: SPACING.xl,
    bottom: 0,
    minHeight: 40,
    paddingTop: SPACING.sm,
    borderTopWidth: 1.5,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  invalidBaseline: { borderColor: colors.danger },
}));
