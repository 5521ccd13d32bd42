import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { PALETTES, TINT_ALPHA_HEX, type AccentName, type Palette, type ThemeName } from './tokens';

interface Theme extends Palette {
  accent: string;
  /** A translucent `accent`, for the background of a selected control. */
  accentTint: string;
}

const ThemeNameContext = createContext<ThemeName>('light');
const AccentNameContext = createContext<AccentName>('breathe');

interface ProviderProps<Name> {
  name: Name;
  children: ReactNode;
}

export function ThemeProvider({ name, children }: ProviderProps<ThemeName>): ReactElement {
  return <ThemeNameContext value={name}>{children}</ThemeNameContext>;
}

export function AccentProvider({ name, children }: ProviderProps<AccentName>): ReactElement {
  return <AccentNameContext value={name}>{children}</AccentNameContext>;
}

export function useTheme(): Theme {
  const palette = PALETTES[use(ThemeNameContext)];
  const accent = palette.accents[use(AccentNameContext)];
  return { ...palette, accent, accentTint: accent + TINT_ALPHA_HEX };
}
