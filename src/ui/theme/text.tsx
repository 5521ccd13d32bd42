import { createContext, use, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import { clampValue } from '../inputs/value-range';
import { useTheme } from './theme';
import { TYPOGRAPHY } from './tokens';

type Variant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;

/** For text in a container that cannot grow or scroll, such as a header or a dial. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** Lowers the largest font scale of every `Text` inside. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

// As in the system's own text styles, large type grows less than body text.
const MAX_VARIANT_FONT_SCALES: Partial<Record<Variant, number>> = {
  timer: 1,
  display: 1.4,
  title: 1.7,
};

/** Returns the factor by which `Text` is enlarged, for a width that must grow with it. */
export function useFontScale(): number {
  return clampValue(useWindowDimensions().fontScale, { min: 1, max: MAX_FONT_SCALE });
}

export type Tone = 'text' | 'secondaryText' | 'accent' | 'danger' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: Variant;
  /** Defaults to `secondaryText` for the `secondary` and `caption` variants. */
  tone?: Tone;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

// The timer is inside a figure of fixed size.
const TIMER_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

export function Text({
  variant = 'body',
  tone = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text',
  isCentered = false,
  isTabular = variant === 'timer',
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    MAX_VARIANT_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...(variant === 'timer' && TIMER_PROPS)}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: theme[tone] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
