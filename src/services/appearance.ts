export type ColorScheme = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Colors what the system draws: the keyboard, pickers and the window behind the screens. */
  applyTheme: (colorScheme: ColorScheme, backgroundColor: string) => Promise<void>;
}
