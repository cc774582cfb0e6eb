import { createContext, use, type ComponentType, type Ref } from 'react';
import {
  Text,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
  type TextProps,
} from 'react-native';

interface SystemText {
  Text: ComponentType<TextProps>;
  TextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  /** Replaces the window's `fontScale`. */
  fontScale?: number;
}

/** The platform's scalable text. An entry point whose platform has none provides a stand-in. */
export const SystemTextContext = createContext<SystemText>({ Text, TextInput });

/**
 * Limits the text size of a subtree, such as a bar that does not scroll. The default is a limit
 * too: iOS goes up to 3.6, at which a line no longer holds one long word.
 */
export const MaxFontScaleContext = createContext(2);

/** Returns the size of body text, 2 for 200%. */
export function useFontScale(): number {
  const window = useWindowDimensions();
  const { fontScale = window.fontScale } = use(SystemTextContext);
  return Math.min(fontScale, use(MaxFontScaleContext));
}
