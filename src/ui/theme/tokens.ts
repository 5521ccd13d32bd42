export type ThemeName = 'light' | 'dark' | 'black';
export type AccentName = 'focus' | 'meditate' | 'breathe';

export interface Palette {
  isDark: boolean;
  background: string;
  surface: string;
  /** The background of a control, on either `background` or `surface`. */
  fill: string;
  /** Hairlines and tracks. */
  border: string;
  /** A stroke that identifies a control, with a contrast of at least 3:1. */
  outline: string;
  text: string;
  secondaryText: string;
  danger: string;
  /** Text and icons on an accent. */
  onAccent: string;
  scrim: string;
  accents: Record<AccentName, string>;
  heatmapBins: readonly [string, string, string, string, string];
  /** Text on each of `heatmapBins`. */
  onHeatmapBins: readonly [string, string, string, string, string];
}

const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#FAF7F2',
  surface: '#FFFFFF',
  fill: '#F0ECE4',
  border: '#E2DDD3',
  outline: '#7F8690',
  text: '#1E2630',
  secondaryText: '#56606C',
  danger: '#AD2430',
  onAccent: '#FFFFFF',
  scrim: '#11171F73',
  accents: { focus: '#A34A1C', meditate: '#5F4DA8', breathe: '#146B68' },
  heatmapBins: ['#E9E5DD', '#8CC7BD', '#4A9E95', '#1F706B', '#0C4241'],
  onHeatmapBins: ['#56606C', '#1E2630', '#11171F', '#FFFFFF', '#FFFFFF'],
};

const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#11171F',
  surface: '#1B232E',
  fill: '#28313D',
  border: '#323C49',
  outline: '#717C8A',
  text: '#EEF0F2',
  secondaryText: '#A6AFBA',
  danger: '#FF9D9D',
  onAccent: '#11171F',
  scrim: '#000000A6',
  accents: { focus: '#F0A875', meditate: '#B8A9F2', breathe: '#72CFC4' },
  heatmapBins: ['#28313D', '#245A59', '#338580', '#56B5AB', '#A3E8DD'],
  onHeatmapBins: ['#A6AFBA', '#EEF0F2', '#000000', '#11171F', '#11171F'],
};

export const PALETTES: Record<ThemeName, Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
  black: {
    ...DARK_PALETTE,
    background: '#000000',
    surface: '#111418',
    fill: '#1F242B',
    border: '#2A3038',
  },
};

/** The alpha of an accent's tint, as the last two digits of a hexadecimal color. */
export const TINT_ALPHA_HEX = '1F';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const RADIUS = { field: 12, surface: 20, overlay: 28, pill: 999 } as const;

export const SIZES = {
  touchTarget: 48,
  mainButton: 56,
  minFormWidth: 320,
  maxFormWidth: 560,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.38 } as const;

export const TYPOGRAPHY = {
  timer: { fontSize: 72, fontWeight: '300' },
  display: { fontSize: 32, lineHeight: 40, fontWeight: '300' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '500' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const;
