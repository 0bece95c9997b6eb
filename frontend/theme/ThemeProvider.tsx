import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';

import { useAppearanceStore } from '../stores/appearance';
import { palettes, type ColorScheme, type Palette } from './palettes';

const SchemeContext = createContext<ColorScheme>('dark');

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Keyboards, switches and share sheets follow the native scheme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palettes[scheme].background },
    }),
    [scheme],
  );

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </SchemeContext>
  );
}

export function useTheme() {
  const scheme = use(SchemeContext);
  return { scheme, colors: palettes[scheme] };
}

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
) {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
  };
  return function useStyles() {
    return styleSheets[use(SchemeContext)];
  };
}
