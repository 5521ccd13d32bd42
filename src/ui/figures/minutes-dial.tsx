import { scaleLinear } from 'd3-scale';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { i18n } from '../../i18n/i18n';
import { getAdjustableProps, usePendingValue } from '../inputs/adjustable-value';
import { clampValue, stepValue, type RangeProps } from '../inputs/value-range';
import { useTheme } from '../theme/theme';
import { RADIUS } from '../theme/tokens';
import { Dial } from './dial';
import { getLastTurnFraction, getTurnsBetween, isOnRing, RING_INSET } from './dial-geometry';
import { DialNumber } from './dial-number';

const MINUTES_PER_TURN = 60;
const KNOB_SIZE = 26;

const turnScale = scaleLinear([0, MINUTES_PER_TURN], [0, 1]);

interface MinutesDialProps extends RangeProps {
  size: number;
  /** Each one that is less than the displayed value has a dot on the ring. */
  markedMinutes?: number[];
}

/** A ring that is dragged to set whole minutes, one hour per turn. `onChange` follows the release. */
export function MinutesDial({
  label,
  size,
  value,
  range,
  onChange,
  markedMinutes = [],
}: MinutesDialProps): ReactElement {
  const theme = useTheme();
  const [pendingMinutes, changeMinutes] = usePendingValue(value, onChange);
  const [dragMinutes, setDragMinutes] = useState<number>();
  const minutes = dragMinutes ?? pendingMinutes;
  const valueText = i18n.t('{count, plural, one {# minute} other {# minutes}}', { count: minutes });
  const marks = markedMinutes
    .filter((minute) => minute < minutes)
    .map((minute) => turnScale(minute % MINUTES_PER_TURN));
  const turnRange = { min: turnScale(range.min), max: turnScale(range.max) };

  const turns = useSharedValue(turnScale(minutes));
  const progress = useDerivedValue(() => getLastTurnFraction(turns.get()));
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${360 * turns.get()}deg` }],
  }));

  useEffect(() => {
    if (dragMinutes === undefined) turns.set(withTiming(turnScale(pendingMinutes)));
  }, [dragMinutes, pendingMinutes, turns]);

  function updateDrag(dragTurns: number): void {
    setDragMinutes(Math.round(turnScale.invert(dragTurns)));
  }

  function finishDrag(dragTurns: number): void {
    setDragMinutes(undefined);
    changeMinutes(Math.round(turnScale.invert(dragTurns)));
  }

  const startTurns = turnScale(pendingMinutes);
  const dragGesture = Gesture.Pan()
    .withTestId(label)
    .manualActivation(true)
    // The scroll view handles a touch outside the ring.
    .onTouchesDown(({ allTouches }, stateManager) => {
      if (allTouches.some((touch) => isOnRing(touch, size))) stateManager.activate();
      else stateManager.fail();
    })
    // Cancels an unfinished animation of `turns`.
    .onStart(() => turns.set(startTurns))
    .onChange(({ x, y, changeX, changeY }) => {
      const addedTurns = getTurnsBetween({ x: x - changeX, y: y - changeY }, { x, y }, size);
      turns.set(clampValue(turns.get() + addedTurns, turnRange));
      scheduleOnRN(updateDrag, turns.get());
    })
    .onEnd(() => scheduleOnRN(finishDrag, turns.get()));

  const adjustableProps = getAdjustableProps(label, valueText, (direction) =>
    changeMinutes(stepValue(minutes, direction, range)),
  );

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <View {...adjustableProps}>
          <Dial
            size={size}
            progress={progress}
            hasFullTurn={minutes > MINUTES_PER_TURN}
            marks={marks}
          />
          <Animated.View
            style={[styles.knobContainer, { left: (size - KNOB_SIZE) / 2 }, rotationStyle]}
          >
            <View
              style={[
                styles.knob,
                { backgroundColor: theme.accent, borderColor: theme.background },
              ]}
            />
          </Animated.View>
        </View>
        {/* A screen reader cannot reach a button inside the adjustable view. */}
        <View style={[StyleSheet.absoluteFill, styles.center]}>
          <DialNumber dialSize={size} value={minutes} range={range} onChange={changeMinutes} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  knobContainer: { position: 'absolute', top: 0, bottom: 0 },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginTop: RING_INSET - KNOB_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
