import { useTranslation } from 'react-i18next';
import type { TextStyle, ViewStyle } from 'react-native';

export function useIsRightToLeft(): boolean {
  return useTranslation().i18n.dir() === 'rtl';
}

/** Returns the style of a row that runs left to right in every language, as time and digits do. */
export function useLeftToRightRow(): ViewStyle {
  return { flexDirection: useIsRightToLeft() ? 'row-reverse' : 'row' };
}

/** Aligns an input to the start of the line. Unlike `Text`, an input is not mirrored natively. */
export function useInputAlignment(): TextStyle {
  return { textAlign: useIsRightToLeft() ? 'right' : 'left' };
}
