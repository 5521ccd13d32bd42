import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../theme/theme';

/** Follows the system setting while the app runs. Reanimated's hook reads it only at launch. */
function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

const PETAL_ANGLES_DEG = [0, 60, 120, 180, 240, 300];
const OPENING_ROTATION_DEG = 60;
const CLOSED_SCALE = 0.55;
const CLOSED_OFFSET_RATIO = 0.18;
const FADED_OPACITY = 0.25;

interface BloomProps {
  size: number;
  /** From 0 (closed) to 1 (open). */
  fullness: DerivedValue<number>;
}

/** Maps a `fraction` from 0 to 1 onto the range from `start` to 1. */
function interpolateFrom(start: number, fraction: number): number {
  'worklet';
  return start + (1 - start) * fraction;
}

/** Six petals that follow `fullness` on the UI thread. With reduced motion they fade instead. */
export function Bloom({ size, fullness }: BloomProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const petalFullness = useDerivedValue(() => (isMotionReduced ? 1 : fullness.get()));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? interpolateFrom(FADED_OPACITY, fullness.get()) : 1,
  }));
  return (
    <View aria-hidden>
      <Animated.View
        testID="bloom"
        style={[styles.bloom, { width: size, height: size }, fadeStyle]}
      >
        {PETAL_ANGLES_DEG.map((angleDeg) => (
          <Petal key={angleDeg} angleDeg={angleDeg} size={size / 2} fullness={petalFullness} />
        ))}
      </Animated.View>
    </View>
  );
}

// A view transform is composited by the GPU, whereas animated SVG geometry is redrawn every frame.
function Petal({ angleDeg, size, fullness }: BloomProps & { angleDeg: number }): ReactElement {
  const theme = useTheme();
  const radius = size / 2;
  const petalStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${angleDeg + OPENING_ROTATION_DEG * fullness.get()}deg` },
      { translateY: -radius * interpolateFrom(CLOSED_OFFSET_RATIO, fullness.get()) },
      { scale: interpolateFrom(CLOSED_SCALE, fullness.get()) },
    ],
  }));
  return (
    <Animated.View style={[styles.petal, petalStyle]}>
      <Svg width={size} height={size}>
        <Circle
          cx={radius}
          cy={radius}
          r={radius - 1}
          fill={theme.accent}
          fillOpacity={0.2}
          stroke={theme.accent}
          strokeOpacity={0.35}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bloom: { alignItems: 'center', justifyContent: 'center' },
  petal: { position: 'absolute' },
});
