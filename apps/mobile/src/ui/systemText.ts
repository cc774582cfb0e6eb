import { createContext, use, type ComponentType } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

/** iOS goes up to 3.6, at which a line of a phone no longer holds one long word. */
export const MAX_FONT_SCALE = 2;

interface SystemText {
  Text: ComponentType<TextProps>;
  /** Replaces the window's `fontScale`. */
  fontScale?: number;
}

/** The platform's scalable text. An entry point whose platform has none provides a stand-in. */
export const SystemTextContext = createContext<SystemText>({ Text });

/** Returns the size of body text, 2 for 200%. */
export function useFontScale(): number {
  const window = useWindowDimensions();
  return Math.min(use(SystemTextContext).fontScale ?? window.fontScale, MAX_FONT_SCALE);
}
