import { I18nManager, type TextStyle, type ViewStyle } from 'react-native';

/** Follows the layout, not the language: a language chosen during a recording is not mirrored. */
export function useIsRightToLeft(): boolean {
  return I18nManager.isRTL;
}

/** Returns the style of a row that runs left to right in every language, as time and digits do. */
export function useLeftToRightRow(): ViewStyle {
  return { flexDirection: useIsRightToLeft() ? 'row-reverse' : 'row' };
}

/** Aligns an input to the start of the line. Unlike `Text`, an input is not mirrored natively. */
export function useInputAlignment(): TextStyle {
  return { textAlign: useIsRightToLeft() ? 'right' : 'left' };
}
