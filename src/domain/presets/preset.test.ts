import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { getFieldErrors } from '../validation/field-schemas';
import { BUILT_IN_PRESETS } from './built-in-presets';
import { presetSchema } from './preset';

test.each(BUILT_IN_PRESETS)('accepts the built-in preset $name', (preset) => {
  expect(getFieldErrors(presetSchema, preset)).toEqual({});
});

test.each([
  [{ workMin: 'Choose a value from 1 to 180' }, buildFocusPreset({ workMin: 181 })],
  [{ cycles: 'Choose a value from 1 to 12' }, buildFocusPreset({ cycles: 0 })],
  [{ breakMin: 'Use a whole number' }, buildFocusPreset({ breakMin: 2.5 })],
  [{ name: 'Enter a name' }, buildFocusPreset({ name: '  ' })],
  [{ name: 'Use at most 40 characters' }, buildFocusPreset({ name: 'n'.repeat(41) })],
  [
    { intervalMin: 'Choose an interval no longer than the sit' },
    buildMeditatePreset({ durationMin: 10, intervalMin: 11 }),
  ],
  [{ inhale: 'Choose a value from 0.5 to 20' }, buildBreathePreset({ inhale: 0 })],
  [{ hold1: 'Use steps of 0.5' }, buildBreathePreset({ hold1: 1.2 })],
  [
    { durationMin: 'Set the length in either minutes or breaths' },
    buildBreathePreset({ durationMin: 2, cycles: 5 }),
  ],
])('reports %j', (expectedErrors, preset) => {
  expect(getFieldErrors(presetSchema, preset)).toEqual(expectedErrors);
});
