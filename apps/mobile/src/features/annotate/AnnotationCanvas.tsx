import {
  buildOverlaySvg,
  getCropFrame,
  type AnnotationEditor,
  type ImageSize,
} from '@sitelog/core';
import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SvgAst } from 'react-native-svg';
import { useStore } from 'zustand';

import { createCanvasGesture } from './canvasGesture';
import { parseOverlaySvg } from './parseOverlaySvg';

interface AnnotationCanvasProps {
  editor: AnnotationEditor;
  imageUri: string;
  imageSize: ImageSize;
}

/** Draws exactly what Done saves: the crop, under the same SVG. */
function CroppedPhoto({ editor, imageUri, imageSize }: AnnotationCanvasProps): ReactNode {
  const annotation = useStore(editor.state, (state) => state.preview ?? state.history.present);
  const canvasSize = useStore(editor.state, (state) => state.canvasSize);
  const overlay = useMemo(() => parseOverlaySvg(buildOverlaySvg(annotation)), [annotation]);
  const { crop } = annotation;
  const { width, height, scale } = getCropFrame(crop, canvasSize);
  const unzoomed = getCropFrame(imageSize, canvasSize);

  // A transform, because a change of layout would decode the photo again.
  const transform = [
    { translateX: ((imageSize.width - crop.width) / 2 - crop.x) * scale },
    { translateY: ((imageSize.height - crop.height) / 2 - crop.y) * scale },
    { scale: scale / unzoomed.scale },
  ];

  return (
    <View style={[styles.crop, { width, height }]}>
      <View style={{ width: unzoomed.width, height: unzoomed.height, transform }}>
        <Image
          source={{ uri: imageUri }}
          accessibilityLabel=""
          allowDownscaling={false}
          cachePolicy="none"
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <SvgAst ast={overlay} override={{ width, height }} />
      </View>
    </View>
  );
}

export function AnnotationCanvas(props: AnnotationCanvasProps): ReactNode {
  const { editor } = props;
  const { t } = useTranslation();
  const gesture = useMemo(() => createCanvasGesture(editor), [editor]);
  const [isMeasured, setIsMeasured] = useState(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    editor.state.setState({ canvasSize: { width, height } });
    setIsMeasured(true);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('annotate.canvas')}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.canvas}
      >
        {isMeasured && <CroppedPhoto {...props} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  crop: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
