import { I18nManager, type ViewStyle } from 'react-native';

/** Follows the layout, not the language: a language chosen during a recording is not mirrored. */
export function isRightToLeft(): boolean {
  return I18nManager.isRTL;
}

/** Returns the style of a row that runs left to right in every language, as time and digits do. */
export function getLeftToRightRowStyle(): ViewStyle {
  return { flexDirection: isRightToLeft() ? 'row-reverse' : 'row' };
}
