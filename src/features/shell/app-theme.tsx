import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../../domain/settings/settings';
import { ThemeProvider } from '../../ui/theme';
import { PALETTES } from '../../ui/tokens';

interface AppThemeProps {
  setting: Settings['theme'];
  children: ReactNode;
}

/** Applies the theme to the screens, the navigators and the system's own views. */
export function AppTheme({ setting, children }: AppThemeProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = setting === 'system' ? systemThemeName : setting;
  const { isDark, background } = PALETTES[themeName];
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider name={themeName}>{children}</ThemeProvider>
    </NavigationThemeProvider>
  );
}
