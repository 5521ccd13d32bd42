import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { i18n } from '../../i18n/i18n';
import { Row, type RowProps } from '../layout/row';
import { Text } from '../theme/text';
import { SIZES, SPACING } from '../theme/tokens';
import { getAdjustableProps, usePendingValue } from './adjustable-value';
import { IconButton } from './icon-button';
import { stepValue, type RangeProps, type StepDirection } from './value-range';

interface StepperProps extends RowProps, RangeProps {
  formatValue: (value: number) => string;
}

/** A row of a `Section` that steps a number within its range. */
export function Stepper({
  value,
  range,
  onChange,
  formatValue,
  ...rowProps
}: StepperProps): ReactElement {
  const [pendingValue, changeValue] = usePendingValue(value, onChange);
  const valueText = formatValue(pendingValue);
  const adjustableProps = getAdjustableProps(rowProps.label, valueText, (direction) =>
    changeValue(stepValue(pendingValue, direction, range)),
  );
  return (
    <Row {...rowProps}>
      <StepButtons label={rowProps.label} value={pendingValue} range={range} onChange={changeValue}>
        <View {...adjustableProps} style={styles.value}>
          <Text isCentered isTabular>
            {valueText}
          </Text>
        </View>
      </StepButtons>
    </Row>
  );
}

const LONG_PRESS_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** A minus and a plus button around `children`. Each repeats while it is held. */
export function StepButtons({
  children,
  ...stepProps
}: RangeProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.container}>
      <StepButton direction={-1} {...stepProps} />
      {children}
      <StepButton direction={1} {...stepProps} />
    </View>
  );
}

function StepButton({
  direction,
  label,
  value,
  range,
  onChange,
}: RangeProps & { direction: StepDirection }): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const isAtLimit = direction > 0 ? value >= range.max : value <= range.min;
  const applyStep = (): unknown => onChange(stepValue(value, direction, range));
  const repeatStep = useEffectEvent(applyStep);

  useEffect(() => {
    if (!isHeld || isAtLimit) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, isAtLimit]);

  const buttonLabel =
    direction > 0
      ? i18n.t('Increase {label}', { label }, { comment: '{label} names a field' })
      : i18n.t('Decrease {label}', { label }, { comment: '{label} names a field' });
  const longPressGesture = Gesture.LongPress()
    .withTestId(buttonLabel)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(SPACING.xl)
    .runOnJS(true)
    .onStart(() => {
      applyStep();
      setIsHeld(true);
    })
    .onFinalize(() => setIsHeld(false));

  return (
    <GestureDetector gesture={longPressGesture}>
      <View collapsable={false}>
        <IconButton
          icon={direction > 0 ? 'plus' : 'minus'}
          label={buttonLabel}
          variant="tinted"
          size="small"
          isDisabled={isAtLimit}
          onPress={applyStep}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  value: { justifyContent: 'center', minWidth: 64, minHeight: SIZES.touchTarget },
  // With the negative margin, a row lays out the visible circles and not their touch targets.
  container: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
});
