import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { i18n } from '../../i18n/i18n';
import { Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { BUTTON_STYLES, type ButtonProps } from './button';
import { Touchable } from './touchable';

const HOLD_DURATION_MS = 1500;
const RELEASE_DURATION_MS = 200;

export interface HoldButtonProps extends Pick<ButtonProps, 'label' | 'isBusy' | 'style'> {
  onConfirm: () => unknown;
}

/**
 * Confirms an irreversible action by a long press, which no series of taps can produce. Assistive
 * technology activates it like any button, since moving the focus here is already a second step.
 */
export function HoldButton({
  label,
  isBusy = false,
  style,
  onConfirm,
}: HoldButtonProps): ReactElement {
  const theme = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const completeHold = useEffectEvent(() => {
    setIsHeld(false);
    void onConfirm();
  });

  // Pressable's `onLongPress` is cancelled when the finger drifts by 10 dp, with no callback.
  useEffect(() => {
    if (!isHeld) return;
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        // The fill shows the remaining time, so it must not jump to its end.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timeoutId = setTimeout(() => completeHold(), HOLD_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      progress.set(withTiming(0, { duration: RELEASE_DURATION_MS }));
    };
  }, [isHeld, progress]);

  function confirmWithoutHold(): void {
    if (!isBusy) void onConfirm();
  }

  return (
    <Touchable
      label={label}
      isDisabled={isBusy}
      aria-busy={isBusy}
      accessibilityHint={i18n.t('Double-tap to confirm. You do not need to hold.')}
      accessibilityActions={[{ name: 'activate', label: i18n.t('Confirm') }]}
      onAccessibilityAction={confirmWithoutHold}
      onAccessibilityTap={confirmWithoutHold}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      // Pressable delays the press-out of a short tap, and drops it when the next tap comes first.
      onPress={() => setIsHeld(false)}
      style={[BUTTON_STYLES.button, styles.button, { backgroundColor: theme.fill }, style]}
    >
      <Animated.View style={[styles.progress, { backgroundColor: theme.danger }, progressStyle]} />
      {isBusy && <ActivityIndicator aria-hidden color={theme.danger} />}
      <Text variant="label" tone="danger" isCentered style={BUTTON_STYLES.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { overflow: 'hidden' },
  progress: { position: 'absolute', inset: 0, transformOrigin: 'left', opacity: 0.3 },
});
