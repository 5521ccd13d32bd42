import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const RING_WIDTH = 3;
// The arc fades over this last part of its turn, so that it does not blink when it starts again.
const FADE_FRACTION = 0.05;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface StepRingProps {
  size: number;
  /** The filled part of the ring, from 0 to 1, clockwise from the top. */
  progress: DerivedValue<number>;
  /** Centered inside the ring. */
  children: ReactNode;
}

/** A thin ring that fills once for each step of a breath, on the UI thread. */
export function StepRing({ size, progress, children }: StepRingProps): ReactElement {
  const theme = useTheme();
  const center = size / 2;
  const ringProps = { cx: center, cy: center, r: center - RING_WIDTH, fill: 'none' };
  const circumference = 2 * Math.PI * ringProps.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    strokeOpacity: Math.min(1, (1 - progress.get()) / FADE_FRACTION),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...ringProps} stroke={theme.border} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...ringProps}
            stroke={theme.accent}
            strokeWidth={RING_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
