import { createContext, use, type ComponentType } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

interface SystemText {
  Text: ComponentType<TextProps>;
  /** Replaces the window's `fontScale`. */
  fontScale?: number;
}

/** The platform's scalable text. An entry point whose platform has none provides a stand-in. */
export const SystemTextContext = createContext<SystemText>({ Text });

/** Returns the system's text size, 2 for 200%. */
export function useFontScale(): number {
  const window = useWindowDimensions();
  return use(SystemTextContext).fontScale ?? window.fontScale;
}
