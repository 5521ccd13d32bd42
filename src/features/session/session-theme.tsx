import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { hasHapticGuidance } from '../../domain/breath/breath-guidance';
import type { Preset } from '../../domain/presets/preset';
import { AccentProvider, ThemeProvider } from '../../ui/theme/theme';

interface SessionThemeProps {
  preset: Preset;
  children: ReactNode;
}

/** Applies the mode's accent. Haptic guidance is for closed eyes, so its screens are black. */
export function SessionTheme({ preset, children }: SessionThemeProps): ReactElement {
  // The mixer opens above the session in the app's theme, and needs that theme's status bar.
  const isFocused = useIsFocused();
  const content = <AccentProvider name={preset.mode}>{children}</AccentProvider>;
  if (!hasHapticGuidance(preset)) return content;
  return (
    <ThemeProvider name="black">
      {isFocused && <StatusBar style="light" />}
      {content}
    </ThemeProvider>
  );
}
