import fc from 'fast-check';

import { breathePresetArbitrary } from '../../../test/builders/arbitraries';
import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { getBreatheDurationMs } from '../breath/breath-steps';
import { presetSchema, type BreathePreset, type Preset } from './preset';
import {
  arePresetsEqual,
  convertBreatheLength,
  applyPresetChanges,
  type LengthUnit,
  type PresetChanges,
} from './preset-changes';

describe('the interval of a 20-minute meditation with a bell every 5 minutes', () => {
  test.each<[string, PresetChanges[], number | undefined]>([
    ['shortens with the length', [{ durationMin: 3 }], 3],
    ['grows back with the length', [{ durationMin: 1 }, { durationMin: 4 }], 4],
    [
      'grows back to no more than 5',
      [{ durationMin: 3 }, { durationMin: 1 }, { durationMin: 30 }],
      5,
    ],
    ['is restored when open-ended', [{ durationMin: 1 }, { kind: 'open' }], 5],
    ['keeps a later choice', [{ durationMin: 3 }, { intervalMin: 2 }, { durationMin: 20 }], 2],
    ['stays off', [{ durationMin: 3 }, { intervalMin: undefined }, { durationMin: 20 }], undefined],
  ])('%s', (_description, changeList, expectedMin) => {
    const preset: Preset = buildMeditatePreset({ durationMin: 20, intervalMin: 5 });

    expect(changeList.reduce<Preset>(applyPresetChanges, preset)).toMatchObject({
      intervalMin: expectedMin,
    });
  });
});

describe('convertBreatheLength', () => {
  function convertLength(preset: BreathePreset, unit: LengthUnit): BreathePreset {
    return { ...preset, ...convertBreatheLength(preset, unit) };
  }

  test('converts 5 minutes of 16-second breaths to 19 cycles', () => {
    const preset = buildBreathePreset({ durationMin: 5 });

    expect(convertBreatheLength(preset, 'cycles')).toMatchObject({
      cycles: 19,
      durationMin: undefined,
    });
  });

  test('converts 19 cycles of 16 seconds back to 5 minutes', () => {
    const preset = buildBreathePreset({ durationMin: undefined, cycles: 19 });

    expect(convertBreatheLength(preset, 'minutes')).toMatchObject({
      cycles: undefined,
      durationMin: 5,
    });
  });

  test('returns at least 1 minute', () => {
    const preset = buildBreathePreset({ durationMin: undefined, cycles: 1 });

    expect(convertBreatheLength(preset, 'minutes').durationMin).toBe(1);
  });

  test('converts the longest length at the fastest pattern to a valid count', () => {
    const pattern = { inhale: 0.5, hold1: 0, exhale: 0.5, hold2: 0, accelerates: true };
    const preset = buildBreathePreset({ ...pattern, durationMin: 60 });

    expect(presetSchema.parse(convertLength(preset, 'cycles'))).toMatchObject({ cycles: 4235 });
  });

  test('keeps the duration of any pattern when it converts minutes to breaths', () => {
    fc.assert(
      fc.property(
        breathePresetArbitrary,
        fc.integer({ min: 1, max: 60 }),
        (pattern, durationMin) => {
          const preset = { ...pattern, durationMin };

          expect(getBreatheDurationMs(convertLength(preset, 'cycles'))).toBe(
            getBreatheDurationMs(preset),
          );
        },
      ),
      { seed: 5 },
    );
  });

  test('restores any breath count after a conversion to minutes and back', () => {
    fc.assert(
      fc.property(breathePresetArbitrary, fc.integer({ min: 1, max: 4500 }), (pattern, cycles) => {
        const preset = { ...pattern, durationMin: undefined, cycles };

        expect(convertLength(convertLength(preset, 'minutes'), 'cycles')).toEqual(preset);
      }),
      { seed: 6 },
    );
  });

  test('leaves the preset unedited after switching to breaths and back to minutes', () => {
    const preset = buildBreathePreset({ durationMin: 4 });

    const restoredPreset = convertLength(convertLength(preset, 'cycles'), 'minutes');

    expect(arePresetsEqual(restoredPreset, preset)).toBe(true);
  });

  test('counts the breaths again after the minutes have changed', () => {
    const preset = convertLength(
      buildBreathePreset({ durationMin: undefined, cycles: 5 }),
      'minutes',
    );

    expect(convertBreatheLength({ ...preset, durationMin: 4 }, 'cycles').cycles).toBe(15);
  });
});

test.each([
  { changes: { order: 3, updatedAt: '2026-02-01T00:00:00.000Z' }, expected: true },
  { changes: { longBreakMin: undefined }, expected: true },
  { changes: { longBreakMin: 15 }, expected: false },
  { changes: { workMin: 26 }, expected: false },
])('arePresetsEqual returns $expected after $changes', ({ changes, expected }) => {
  const preset = buildFocusPreset();

  expect(arePresetsEqual(preset, { ...preset, ...changes })).toBe(expected);
});
