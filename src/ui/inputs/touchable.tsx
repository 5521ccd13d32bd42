import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY } from '../theme/tokens';
import { usePressGuard } from './press-guard';

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onLayout' | 'disabled'
> {
  label: string;
  /** A change cancels a press. The default is `label`, so set it when that has a ticking value. */
  actionId?: string;
  onPress: () => unknown;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The base of every tappable control: a labelled button that dims while pressed or disabled. The
 * press guard blocks a touch that was aimed at the previous content of its position.
 */
export function Touchable({
  label,
  actionId = label,
  onPress,
  onPressIn,
  isDisabled = false,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { guardStyle, onLayout } = usePressGuard(actionId);
  const actionIdAtPressInRef = useRef<string>(undefined);

  function handlePress(): void {
    // TalkBack presses without a press-in.
    const actionIdAtPressIn = actionIdAtPressInRef.current ?? actionId;
    actionIdAtPressInRef.current = undefined;
    if (actionIdAtPressIn === actionId) void onPress();
  }

  return (
    <Pressable
      accessibilityRole="button"
      aria-label={label}
      disabled={isDisabled}
      onPressIn={(event) => {
        actionIdAtPressInRef.current = actionId;
        onPressIn?.(event);
      }}
      onPress={handlePress}
      onLayout={onLayout}
      // Without this handler VoiceOver simulates a touch, which the guard would block.
      onAccessibilityTap={isDisabled ? undefined : () => void onPress()}
      style={({ pressed }) => [
        style,
        guardStyle,
        pressed && { opacity: OPACITY.pressed },
        isDisabled && { opacity: OPACITY.disabled },
      ]}
      {...pressableProps}
    />
  );
}
