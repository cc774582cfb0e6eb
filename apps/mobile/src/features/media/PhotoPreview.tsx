import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RADIUS } from '../../ui/tokens';
import type { FileSource } from './queries';
import { StoredImage } from './StoredImage';

const WINDOW_HEIGHT_FRACTION = 0.26;

/** Shows, whole, the photo that a menu or a question is about. */
export function PhotoPreview({ source }: { source: FileSource }): ReactNode {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <StoredImage
      source={source}
      contentFit="contain"
      style={{ height, borderRadius: RADIUS.image }}
    />
  );
}
