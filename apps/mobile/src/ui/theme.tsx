import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

const IsDarkContext = createContext(false);

/** Follows the system's setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}

/** Keeps its children dark whatever the system's setting, for screens that are led by a photo. */
export function ForcedDarkTheme({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value>{children}</IsDarkContext>;
}

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
