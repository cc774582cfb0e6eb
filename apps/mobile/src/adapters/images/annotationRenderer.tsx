import type { ImageSize, TemporaryImage } from '@sitelog/core';
import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import pTimeout from 'p-timeout';
import { useRef, type ReactNode } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { SvgAst, type JsxAST } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { createStore, useStore } from 'zustand';

import { parseOverlaySvg } from '../../features/annotate/parseOverlaySvg';
import type { AnnotationRenderer, AnnotationRenderRequest } from '../../services';
import { deleteIfExists } from '../storage/deleteIfExists';
import { writeJpeg } from './imageProcessor';

const CAPTURE_TIMEOUT_MS = 30_000;
const OUTPUT_QUALITY = 0.9;

// Without `useRenderInContext`, iOS can capture a large view as blank and report success.
const CAPTURE_OPTIONS = { format: 'jpg', quality: 1, useRenderInContext: true } as const;

interface Composition {
  photoUri: string;
  overlay: JsxAST | null;
  sizePx: ImageSize;
  onCapture(captureUri: string): void;
  onError(error: unknown): void;
}

function waitForFrame(): Promise<number> {
  return new Promise(requestAnimationFrame);
}

/** A capture has the view's size in pixels, so the view is as large as the output. */
function CompositionView(composition: Composition): ReactNode {
  const { photoUri, overlay, sizePx, onCapture, onError } = composition;
  const viewRef = useRef<View>(null);
  const size = { width: sizePx.width / PixelRatio.get(), height: sizePx.height / PixelRatio.get() };

  async function captureView(): Promise<string> {
    // `onLoad` fires before the frame that draws the photo.
    await waitForFrame();
    await waitForFrame();
    return captureRef(viewRef, CAPTURE_OPTIONS);
  }

  return (
    <View style={styles.hidden} pointerEvents="none" aria-hidden>
      <View ref={viewRef} collapsable={false} style={size}>
        <Image
          source={{ uri: photoUri }}
          style={[StyleSheet.absoluteFill, size]}
          resizeMode="stretch"
          // By default Android fades a photo in, and downsamples it to 2,048 pixels.
          fadeDuration={0}
          resizeMethod="none"
          onLoad={() => void captureView().then(onCapture, onError)}
          onError={({ nativeEvent }) => onError(new Error(String(nativeEvent.error)))}
        />
        <SvgAst ast={overlay} override={{ ...size, preserveAspectRatio: 'none' }} />
      </View>
    </View>
  );
}

export function createAnnotationRenderer(): AnnotationRenderer {
  const mutex = new Mutex();
  const compositionStore = createStore<Composition | null>(() => null);

  function Surface(): ReactNode {
    const composition = useStore(compositionStore);
    return composition && <CompositionView key={composition.photoUri} {...composition} />;
  }

  async function render(request: AnnotationRenderRequest): Promise<TemporaryImage> {
    const { imageUri, crop, outputSize: size, overlaySvg } = request;
    const overlay = parseOverlaySvg(overlaySvg);
    const photo = await writeJpeg(imageUri, 1, { crop, size });
    const capture = new Promise<string>((onCapture, onError) => {
      const composition = { photoUri: photo.uri, overlay, sizePx: size, onCapture, onError };
      compositionStore.setState(composition, true);
    });
    const captureUri = await pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS }).finally(() => {
      compositionStore.setState(null, true);
      deleteIfExists(new File(photo.uri));
    });
    try {
      // iOS returns a bare path, and rounding to points can change the size by a pixel.
      const fileUri = captureUri.startsWith('/') ? `file://${captureUri}` : captureUri;
      return await writeJpeg(fileUri, OUTPUT_QUALITY, { size });
    } finally {
      releaseCapture(captureUri);
    }
  }

  return { Surface, render: (request) => mutex.runExclusive(() => render(request)) };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
