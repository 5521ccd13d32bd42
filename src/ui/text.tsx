import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { TYPOGRAPHY } from './tokens';

export const MAX_FONT_SCALE = 2;

export type Tone = 'text' | 'secondaryText' | 'accent' | 'danger' | 'onAccent';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to `secondaryText` for the `secondary` and `caption` variants. */
  tone?: Tone;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing number does not shift. */
  isTabular?: boolean;
}

// The timer sits inside a figure of fixed size, and is larger than any scaled body text.
const TIMER_PROPS = { maxFontSizeMultiplier: 1, numberOfLines: 1, adjustsFontSizeToFit: true };

export function Text({
  variant = 'body',
  tone = variant === 'secondary' || variant === 'caption' ? 'secondaryText' : 'text',
  isCentered = false,
  isTabular = variant === 'timer',
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
