import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../theme/icon';
import { Text, type Tone } from '../theme/text';
import { useTheme } from '../theme/theme';
import { SIZES, SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

export interface ButtonProps {
  label: string;
  /** Lets `label` tick without cancelling a press. */
  actionId?: string;
  /** Follows the label, in tabular digits. */
  value?: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  destructive: 'danger',
};

export function Button({
  label,
  actionId,
  value,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const tone = VARIANT_TONES[variant];
  const backgroundColor = {
    primary: theme.accent,
    secondary: theme.fill,
    plain: 'transparent',
    destructive: theme.fill,
  }[variant];
  return (
    <Touchable
      label={label}
      actionId={actionId}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      aria-valuetext={value}
      aria-busy={isBusy}
      style={[
        BUTTON_STYLES.button,
        variant === 'primary' && BUTTON_STYLES.primary,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} isCentered style={BUTTON_STYLES.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text tone={tone} isTabular>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

export const BUTTON_STYLES = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.mainButton / 2,
  },
  primary: { minHeight: SIZES.mainButton, paddingHorizontal: SPACING.xl },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
});
