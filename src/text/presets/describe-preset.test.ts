import { buildFocusPreset } from '../../../test/builders/records';
import { BUILT_IN_PRESETS } from '../../domain/presets/built-in-presets';
import { NO_MIX_ID } from '../../domain/presets/preset';
import { RAIN_MIX } from '../../domain/sound/built-in-mixes';
import { describePreset, describePresetWithSound } from './describe-preset';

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

test.each([
  ['Open-ended · Rain', RAIN_MIX.id],
  ['Open-ended · Sound off', NO_MIX_ID],
  ['Open-ended', undefined],
])('describes a preset with its sound as "%s"', (expectedText, mixId) => {
  expect(describePresetWithSound(buildFocusPreset({ isOpenEnded: true, mixId }), [])).toBe(
    expectedText,
  );
});
