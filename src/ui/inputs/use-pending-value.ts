import { startTransition, useOptimistic } from 'react';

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
