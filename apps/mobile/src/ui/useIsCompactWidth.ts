import { useWindowDimensions } from 'react-native';

import { useFontScale } from './systemText';

const MIN_REGULAR_WIDTH = 270;

/** True with text so large that columns must stack, because a long word would not fit one. */
export function useIsCompactWidth(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
