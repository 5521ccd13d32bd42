import { scaleLinear } from 'd3-scale';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { RING_INSET } from './dial-geometry';

const RING_WIDTH = 4;
const TICK_COUNT = 60;
const TICKS_PER_MAJOR_TICK = 5;
const MARK_RADIUS = 4.5;
// More marks than ticks would overlap.
const MAX_MARK_COUNT = TICK_COUNT;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function buildTicksPath(radius: number, tickCount: number, length: number): string {
  const getAngle = scaleLinear([0, tickCount], [0, 2 * Math.PI]);
  return Array.from({ length: tickCount }, (_, tickIndex) => {
    const sine = Math.sin(getAngle(tickIndex));
    const cosine = Math.cos(getAngle(tickIndex));
    const formatPoint = (distance: number): string =>
      `${(radius + distance * sine).toFixed(2)} ${(radius - distance * cosine).toFixed(2)}`;
    return `M${formatPoint(radius - 1)}L${formatPoint(radius - 1 - length)}`;
  }).join('');
}

function Marks({
  center,
  fractions,
}: {
  center: number;
  fractions: number[];
}): ReactElement | null {
  const theme = useTheme();
  const ringRadius = center - RING_INSET;
  if (fractions.length > MAX_MARK_COUNT) return null;
  return (
    <G fill={theme.text} stroke={theme.background} strokeWidth={2}>
      {fractions.map((fraction) => (
        <Circle
          key={fraction}
          testID="dial-mark"
          cx={center + ringRadius * Math.sin(2 * Math.PI * fraction)}
          cy={center - ringRadius * Math.cos(2 * Math.PI * fraction)}
          r={MARK_RADIUS}
        />
      ))}
    </G>
  );
}

interface DialProps {
  size: number;
  /** The filled part of the ring, from 0 to 1, clockwise from the top. */
  progress: DerivedValue<number>;
  /** Tints the whole ring, to show that the arc lies on top of a full turn. */
  hasFullTurn?: boolean;
  /** Dots on the ring, each as a fraction of a turn. */
  marks?: number[];
  /** Centered inside the ring. */
  children?: ReactNode;
}

/** A ring inside sixty ticks. It follows `progress` on the UI thread, without rendering. */
export function Dial({
  size,
  progress,
  hasFullTurn = false,
  marks = [],
  children,
}: DialProps): ReactElement {
  const theme = useTheme();
  const center = size / 2;
  const ringProps = {
    cx: center,
    cy: center,
    r: center - RING_INSET,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const circumference = 2 * Math.PI * ringProps.r;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <G stroke={theme.outline} strokeLinecap="round">
          <Path d={buildTicksPath(center, TICK_COUNT, 4)} strokeWidth={1} strokeOpacity={0.6} />
          <Path
            d={buildTicksPath(center, TICK_COUNT / TICKS_PER_MAJOR_TICK, 7)}
            strokeWidth={1.5}
          />
        </G>
        <Circle
          {...ringProps}
          stroke={hasFullTurn ? theme.accent : theme.border}
          strokeOpacity={hasFullTurn ? 0.35 : 1}
        />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...ringProps}
            stroke={theme.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </G>
        <Marks center={center} fractions={[...new Set(marks)]} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', padding: RING_INSET + SPACING.sm },
});
