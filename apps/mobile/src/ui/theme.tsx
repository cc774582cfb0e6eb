import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

const IsForcedDarkContext = createContext(false);

/** Keeps its children dark whatever the system's setting, for screens that are led by a photo. */
export function ForcedDarkTheme({ children }: { children: ReactNode }): ReactNode {
  return <IsForcedDarkContext value>{children}</IsForcedDarkContext>;
}

export function useIsDark(): boolean {
  const colorScheme = useColorScheme();
  return use(IsForcedDarkContext) || colorScheme === 'dark';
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
