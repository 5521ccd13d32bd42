import { BUILT_IN_PRESETS } from '../../domain/presets/built-in-presets';
import { describePreset } from './describe-preset';

test.each([
  ['Pomodoro', '4 × 25 min · 5 min break'],
  ['Interval Sit', '20 min · bell every 5 min'],
  ['Open Sit', 'Open-ended'],
  ['Drift Off', '30 min · drift-off'],
  ['Box', 'In 4, hold 4, out 4, hold 4 · 4 min'],
  ['4-7-8 Relax', 'In 4, hold 7, out 8 · 4 breaths'],
  ['Physiological Sigh', 'In 2 + 1, out 6 · 3 min'],
])('describes %s as "%s"', (presetName, expected) => {
  const preset = BUILT_IN_PRESETS.find(({ name }) => name === presetName)!;

  expect(describePreset(preset)).toBe(expected);
});
