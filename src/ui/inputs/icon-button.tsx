import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../theme/icon';
import type { Tone } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SIZES } from '../theme/tokens';
import { Touchable } from './touchable';

const DIAMETERS = { small: 36, medium: SIZES.touchTarget, large: SIZES.mainButton };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'filled' | 'tinted';
  /** The size of the visible circle. The touch target is never under 48 dp. */
  size?: keyof typeof DIAMETERS;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  size = 'medium',
  tone = variant === 'tinted' ? 'accent' : 'text',
  ...touchableProps
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const diameter = DIAMETERS[size];
  const backgroundColor = { plain: 'transparent', filled: theme.fill, tinted: theme.accentTint }[
    variant
  ];
  return (
    <Touchable {...touchableProps} style={styles.target}>
      <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}>
        <Icon name={icon} tone={tone} size={size === 'small' ? 18 : 24} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
