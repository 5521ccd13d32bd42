import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemTheme } from '../../application/react/system';
import type { Settings } from '../../domain/settings/settings';
import { ThemeProvider } from '../../ui/theme/theme';
import { PALETTES } from '../../ui/theme/tokens';

interface AppThemeProps {
  setting: Settings['theme'];
  children: ReactNode;
}

/** Applies the theme to the screens, the navigators and the system's own views. */
export function AppTheme({ setting, children }: AppThemeProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = setting === 'system' ? systemThemeName : setting;
  const { isDark, background } = PALETTES[themeName];
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [isDark, background]);
  useSystemTheme(setting === 'black' ? 'dark' : setting, background);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider name={themeName}>{children}</ThemeProvider>
    </NavigationThemeProvider>
  );
}
