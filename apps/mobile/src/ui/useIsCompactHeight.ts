import { useWindowDimensions } from 'react-native';

import { useFontScale } from './systemText';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone or with large text, where decoration must make room for content. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height / useFontScale() < MIN_REGULAR_HEIGHT;
}
