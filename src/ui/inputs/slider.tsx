import NativeSlider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/formatters';
import { Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { SIZES, SPACING } from '../theme/tokens';
import { getAdjustableProps, usePendingValue } from './adjustable-value';
import { usePressGuard } from './press-guard';
import { stepValue, type RangeProps, type StepDirection } from './value-range';

// A screen reader crosses the whole range in at most this many swipes.
const MAX_SWIPE_COUNT = 20;
const TRACK_HEIGHT = 4;

interface SliderProps extends Omit<RangeProps, 'onChange'> {
  /** Called on every move. */
  onChange?: (value: number) => unknown;
  /** Called on release. */
  onCommit?: (value: number) => unknown;
  onSlidingStart?: () => void;
  formatValue?: (value: number) => string;
  /** False hides the label and the value above the track. */
  hasHeading?: boolean;
  /** Draws the track alone, without the thumb and the fill that would show `value`. */
  isUnset?: boolean;
}

export function Slider({
  label,
  value,
  range,
  onChange,
  onCommit,
  onSlidingStart,
  formatValue = formatNumber,
  hasHeading = true,
  isUnset = false,
}: SliderProps): ReactElement {
  const theme = useTheme();
  const { guardStyle, onLayout } = usePressGuard(label);
  const [dragValue, setDragValue] = useState<number>();
  const [pendingValue, commitValue] = usePendingValue(value, (nextValue) => onCommit?.(nextValue));
  const valueText = formatValue(dragValue ?? pendingValue);

  function applyStep(direction: StepDirection): void {
    const step = Math.ceil((range.max - range.min) / MAX_SWIPE_COUNT / range.step) * range.step;
    const nextValue = stepValue(pendingValue, direction, { ...range, step });
    onChange?.(nextValue);
    commitValue(nextValue);
  }

  return (
    <View {...getAdjustableProps(label, valueText, applyStep)} onLayout={onLayout}>
      {hasHeading && (
        <View style={styles.heading}>
          <Text style={styles.label}>{label}</Text>
          <Text tone="secondaryText" isTabular>
            {valueText}
          </Text>
        </View>
      )}
      {/* The native slider would be read as a percentage, whatever its range. */}
      <View aria-hidden collapsable={false} style={guardStyle}>
        {isUnset && <View style={[styles.unsetTrack, { backgroundColor: theme.outline }]} />}
        <NativeSlider
          testID={`slider-${label}`}
          value={pendingValue}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          tapToSeek
          minimumTrackTintColor={isUnset ? 'transparent' : theme.accent}
          maximumTrackTintColor={isUnset ? 'transparent' : theme.outline}
          thumbTintColor={isUnset ? 'transparent' : theme.accent}
          onSlidingStart={(startValue) => {
            setDragValue(startValue);
            onSlidingStart?.();
          }}
          onValueChange={(nextValue) => {
            setDragValue((current) => (current === undefined ? undefined : nextValue));
            onChange?.(nextValue);
          }}
          onSlidingComplete={(nextValue) => {
            setDragValue(undefined);
            commitValue(nextValue);
          }}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  unsetTrack: {
    position: 'absolute',
    top: (SIZES.touchTarget - TRACK_HEIGHT) / 2,
    width: '100%',
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  track: { height: SIZES.touchTarget },
});
