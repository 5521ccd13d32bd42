import { createSetbackState, measureSetback } from './clock-setback';

test.each([
  ['a decrease of a second is a setback', [-1000], 1000],
  ['consecutive setbacks are summed', [-1000, -4000], 4000],
  ['drift is not summed into a setback', [-999, -1998], 0],
  ['sleep is not a setback', [60_000], 0],
  ['sleep does not cancel an earlier setback', [-5000, 60_000], 5000],
])('%s', (_description, clockOffsetsMs, expectedSetbackMs) => {
  const state = clockOffsetsMs
    .map((clockOffsetMs) => ({ clockOffsetMs, hasUnsavedCommands: false }))
    .reduce(measureSetback, createSetbackState(0));

  expect(state.setbackMs).toBe(expectedSetbackMs);
});

test('ignores a setback that follows an unsaved command', () => {
  const previous = { ...createSetbackState(0), hasUnsavedCommands: true };

  const state = measureSetback(previous, { clockOffsetMs: -5000, hasUnsavedCommands: true });

  expect(state.setbackMs).toBe(0);
});
