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
