import type { Photo } from '@sitelog/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RADIUS } from '../../ui/tokens';
import type { FileSource } from './queries';
import { StoredImage } from './StoredImage';

const WINDOW_HEIGHT_FRACTION = 0.26;

interface PhotoPreviewProps {
  photo: Pick<Photo, 'width' | 'height' | 'annotation'>;
  source: FileSource;
}

/** Shows the photo that a menu or a question is about. */
export function PhotoPreview({ photo, source }: PhotoPreviewProps): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const size = photo.annotation?.crop ?? photo;
  const width = (height * size.width) / size.height;
  return <StoredImage source={source} style={[styles.preview, { width, height }]} />;
}

const styles = StyleSheet.create({
  preview: { maxWidth: '100%', alignSelf: 'center', borderRadius: RADIUS.image },
});
