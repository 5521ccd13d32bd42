import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SPACING } from '../theme/tokens';
import { IconButton } from './icon-button';
import { stepValue, type StepDirection, type ValueRange } from './value-range';

const LONG_PRESS_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepProps {
  label: string;
  value: number;
  range: ValueRange;
  onChange: (value: number) => void;
}

/** A minus and a plus button around `children`. Each repeats while it is held. */
export function StepButtons({
  children,
  ...stepProps
}: StepProps & { children: ReactNode }): ReactElement {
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
}: StepProps & { direction: StepDirection }): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const isAtLimit = direction > 0 ? value >= range.max : value <= range.min;
  const applyStep = (): void => onChange(stepValue(value, direction, range));
  const repeatStep = useEffectEvent(applyStep);

  useEffect(() => {
    if (!isHeld || isAtLimit) return;
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld, isAtLimit]);

  const buttonLabel = `${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`;
  const longPress = Gesture.LongPress()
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
    <GestureDetector gesture={longPress}>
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
  // With the negative margin, a row lays out the visible circles and not their touch targets.
  container: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
});
