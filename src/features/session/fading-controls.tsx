import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock, useHasScreenReader } from '../../application/react/system';
import { SECOND_MS } from '../../domain/time/units';
import { PressGuardScope } from '../../ui/inputs/press-guard';

const IDLE_TIMEOUT_MS = 5 * SECOND_MS;

interface ControlsFade {
  isFaded: boolean;
  /** Shows the controls and restarts the timeout. */
  showControls: () => void;
}

/** Fades after `IDLE_TIMEOUT_MS` on screen without a touch, and never for a screen reader. */
export function useControlsFade(canFade: boolean): ControlsFade {
  const { isForeground, isSessionScreenFocused } = useApplication();
  const clock = useClock();
  const isAppVisible = useObservable(isForeground);
  const isFocused = useObservable(isSessionScreenFocused);
  const hasScreenReader = useHasScreenReader();
  const isEnabled = canFade && isAppVisible && isFocused && hasScreenReader === false;
  const [isFaded, setIsFaded] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const cancelTimer = clock.startTimer(IDLE_TIMEOUT_MS, () => setIsFaded(true));
    return () => {
      cancelTimer();
      setIsFaded(false);
    };
  }, [clock, isEnabled, touchCount]);

  return { isFaded, showControls: () => setTouchCount((count) => count + 1) };
}

interface FadingControlsProps {
  isFaded: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Its controls keep their space while they are faded, and cannot be touched. */
export function FadingControls({ isFaded, style, children }: FadingControlsProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(isFaded ? 0 : 1) }));
  return (
    <Animated.View testID="fading-controls" style={[style, opacityStyle]}>
      <PressGuardScope resetKey={isFaded} isBlocked={isFaded}>
        {children}
      </PressGuardScope>
    </Animated.View>
  );
}
