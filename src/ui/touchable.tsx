import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'disabled'> {
  label: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable control: a labelled button that dims while pressed or disabled. */
export function Touchable({
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        isDisabled && { opacity: OPACITY.disabled },
      ]}
      {...pressableProps}
    />
  );
}
