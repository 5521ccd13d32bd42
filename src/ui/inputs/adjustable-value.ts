import { startTransition, useOptimistic } from 'react';
import type { ViewProps } from 'react-native';

import type { StepDirection } from './value-range';

/** Makes a view one `adjustable` element, which a screen reader changes with a swipe. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onStep: (direction: StepDirection) => void,
): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/**
 * Shows a changed value at once, until the promise of `onChange` settles. A control then does not
 * jump back during a write, and returns to `value` if the write fails.
 */
export function usePendingValue<Value>(
  value: Value,
  onChange: (value: Value) => unknown,
): [Value, (value: Value) => void] {
  const [pendingValue, setPendingValue] = useOptimistic(value);

  function changeValue(nextValue: Value): void {
    startTransition(async () => {
      setPendingValue(nextValue);
      await onChange(nextValue);
    });
  }

  return [pendingValue, changeValue];
}
