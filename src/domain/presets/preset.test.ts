import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { getFieldErrors } from '../validation/field-errors';
import { BUILT_IN_PRESETS } from './built-in-presets';
import { presetSchema } from './preset';

test.each(BUILT_IN_PRESETS)('accepts the built-in preset $name', (preset) => {
  expect(getFieldErrors(presetSchema, preset)).toEqual({});
});

test.each([
  [{ workMin: 'outOfRange' }, buildFocusPreset({ workMin: 181 })],
  [{ cycles: 'outOfRange' }, buildFocusPreset({ cycles: 0 })],
  [{ breakMin: 'stepMismatch' }, buildFocusPreset({ breakMin: 2.5 })],
  [{ name: 'nameMissing' }, buildFocusPreset({ name: '  ' })],
  [{ name: 'nameTooLong' }, buildFocusPreset({ name: 'n'.repeat(41) })],
  [{ intervalMin: 'intervalTooLong' }, buildMeditatePreset({ durationMin: 10, intervalMin: 11 })],
  [{ inhale: 'outOfRange' }, buildBreathePreset({ inhale: 0 })],
  [{ hold1: 'stepMismatch' }, buildBreathePreset({ hold1: 1.2 })],
  [{ durationMin: 'lengthAmbiguous' }, buildBreathePreset({ durationMin: 2, cycles: 5 })],
])('reports %j', (expectedErrors, preset) => {
  expect(getFieldErrors(presetSchema, preset)).toEqual(expectedErrors);
});

test('accepts a long interval while timed bells replace it and hide its field', () => {
  const preset = buildMeditatePreset({ durationMin: 10, intervalMin: 11, usesTimedBells: true });

  expect(getFieldErrors(presetSchema, preset)).toEqual({});
});
