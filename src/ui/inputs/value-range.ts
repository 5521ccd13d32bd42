export interface ValueRange {
  min: number;
  max: number;
  step: number;
}

/** The props of each control that sets a number within a range. */
export interface RangeProps {
  label: string;
  value: number;
  range: ValueRange;
  onChange: (value: number) => unknown;
}

export type StepDirection = 1 | -1;

export function clampValue(value: number, { min, max }: Omit<ValueRange, 'step'>): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the next multiple of `range.step` in `direction`, limited to the range. */
export function stepValue(value: number, direction: StepDirection, range: ValueRange): number {
  if (Number.isNaN(value)) return range.min;
  const roundStepCount = direction > 0 ? Math.floor : Math.ceil;
  return clampValue((roundStepCount(value / range.step) + direction) * range.step, range);
}
